import type {TFunction} from 'i18next';
import type {MapMarker} from '../../models/mapOverlay';
import type {Coordinate} from '../../models/position';

const APPEARANCE_BY_KIND = {
  start: {icon: 'play', tone: 'success'},
  end: {icon: 'flag-checkered', tone: 'info'},
  roundTrip: {icon: 'replay', tone: 'success'},
  latest: {icon: 'truck', tone: 'error'},
} as const;

export function buildTrackMarker(
  t: TFunction,
  kind: keyof typeof APPEARANCE_BY_KIND,
  coordinate: Coordinate,
): MapMarker {
  return {
    id: `track-${kind}`,
    coordinate,
    label: t(`tracking.detail.${kind}Marker`),
    ...APPEARANCE_BY_KIND[kind],
  };
}
