import {useTranslation} from 'react-i18next';
import type {RoadMatch} from '../../models/roadMatching';

/** Returns a function that gives a match's label, or why it has none. */
export function useMatchText(): (match: RoadMatch) => string {
  const {t} = useTranslation();
  return match =>
    match.status === 'matched'
      ? match.reference.label
      : t(`navigator.${match.status}.title`);
}
