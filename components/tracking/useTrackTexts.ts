import {isSameMinute} from 'date-fns/isSameMinute';
import {useTranslation} from 'react-i18next';
import {KMH_PER_MPS, type TrackSetup} from '../../models/track';
import {useFormatter} from '../common/useFormatter';

interface TrackTexts {
  /** `Ploughing · Truck 12`. */
  formatWork(setup: TrackSetup): string;
  /** `21:04–21:13`, or `21:04` within one minute. */
  formatTimeSpan(start: number, end: number): string;
  /** `35 km/h`. */
  formatSpeed(speedMps: number): string;
  /** `01:12:40 · 38.2 km`. */
  formatProgress(elapsedMs: number, distanceM: number): string;
}

export function useTrackTexts(): TrackTexts {
  const {t} = useTranslation();
  const formatter = useFormatter();

  return {
    formatWork: ({activity, vehicleName}) =>
      [t(`tracking.activities.${activity}`), vehicleName]
        .filter(Boolean)
        .join(' · '),
    formatTimeSpan: (start, end) =>
      isSameMinute(start, end)
        ? formatter.formatTime(start)
        : `${formatter.formatTime(start)}–${formatter.formatTime(end)}`,
    formatSpeed: speedMps =>
      `${formatter.formatNumber(speedMps * KMH_PER_MPS)} ${t('tracking.live.speedUnit')}`,
    formatProgress: (elapsedMs, distanceM) =>
      `${formatter.formatElapsedTime(elapsedMs)} · ${formatter.formatDistance(distanceM)}`,
  };
}
