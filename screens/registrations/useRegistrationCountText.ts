import {useTranslation} from 'react-i18next';
import type {RegistrationFilter} from '../../models/registration';
import {useRegistrationCountQuery} from '../../redux/queries/registrationQueries';

/** Counting further would make a list slower to open as it grows. */
const MAX_COUNT = 200;

export function useRegistrationCountText(
  filter: RegistrationFilter,
): string | undefined {
  const {t} = useTranslation();
  const {data: count} = useRegistrationCountQuery({
    ...filter,
    limit: MAX_COUNT + 1,
  });
  if (count === undefined) {
    return undefined;
  }
  return count > MAX_COUNT
    ? t('registrations.countOverLimit', {limit: MAX_COUNT})
    : t('registrations.count', {count});
}
