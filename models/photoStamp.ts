import {format} from 'date-fns/format';
import {formatCoordinate} from './geometry';
import type {RecordLocation} from './recordLocation';

export interface PhotoStamp {
  reference: string;
  /** ISO 8601 local time with the UTC offset. */
  time: string;
  coordinates: string;
}

/** White on this band has a contrast of at least 10:1, also over snow. */
export const STAMP_COLORS = {band: 'rgba(6, 16, 26, 0.8)', text: '#FFFFFF'};

/** Fractions of the photo's shorter edge, so every orientation looks the same. */
export const STAMP_LAYOUT = {bandHeight: 0.185, margin: 0.04};

/** The sizes are fractions as in `STAMP_LAYOUT`; `baseline` is from the band's top. */
interface StampLine {
  text: string;
  fontSize: number;
  baseline: number;
}

export function getStampLines({
  reference,
  time,
  coordinates,
}: PhotoStamp): StampLine[] {
  return [
    {text: reference, fontSize: 0.066, baseline: 0.088},
    {text: `${time} · ${coordinates}`, fontSize: 0.035, baseline: 0.144},
  ];
}

export function buildPhotoStamp(
  location: RecordLocation | null,
  time: number,
  missingTexts: Omit<PhotoStamp, 'time'>,
): PhotoStamp {
  return {
    reference: location?.roadRef?.label ?? missingTexts.reference,
    time: format(time, "yyyy-MM-dd'T'HH:mm:ssxxx"),
    coordinates: location
      ? formatCoordinate(location)
      : missingTexts.coordinates,
  };
}

export function formatStampText(stamp: PhotoStamp): string {
  return [stamp.reference, stamp.time, stamp.coordinates].join(' · ');
}
