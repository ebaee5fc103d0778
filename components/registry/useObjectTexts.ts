import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getKindName} from '../../locales/objectTexts';
import {getDistanceM} from '../../models/geometry';
import type {Coordinate} from '../../models/position';
import type {ObjectSummary} from '../../models/registryObject';
import {useFormatter} from '../common/useFormatter';

interface ObjectTexts {
  /** `1,204 objects`. */
  formatCount(count: number): string;
  /** Empty without `origin`. */
  formatDistanceTo(target: Coordinate, origin: Coordinate | null): string;
  /** The road reference or else the kind, and the distance from `origin`. */
  formatLocation(object: ObjectSummary, origin: Coordinate | null): string;
}

export function useObjectTexts(): ObjectTexts {
  const {t, i18n} = useTranslation();
  const formatter = useFormatter();

  return useMemo(() => {
    // A line break must not separate the number from its unit.
    const formatDistanceTo: ObjectTexts['formatDistanceTo'] = (
      target,
      origin,
    ) =>
      origin
        ? formatter
            .formatDistance(getDistanceM(origin, target))
            .replace(' ', '\u00a0')
        : '';
    return {
      formatDistanceTo,
      formatCount: count =>
        t('registry.count', {count, number: formatter.formatNumber(count)}),
      formatLocation: (object, origin) =>
        [
          object.roadRef ?? getKindName(i18n, object.kind),
          formatDistanceTo(object, origin),
        ]
          .filter(Boolean)
          .join(' · '),
    };
  }, [formatter, i18n, t]);
}
