import {useTranslation} from 'react-i18next';

/** Returns a function that formats whole minutes as `5 min` or `1 h 20 min`. */
export function useMinutesText(): (totalMinutes: number) => string {
  const {t} = useTranslation();
  return totalMinutes => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return t(hours > 0 ? 'navigator.hoursAndMinutes' : 'navigator.minutes', {
      hours,
      minutes,
    });
  };
}
