import type {Fix} from '../../models/position';

/** The fields that both location libraries report. */
interface NativePosition {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    speed?: number | null;
    heading?: number | null;
  };
  /** Epoch milliseconds or ISO 8601. */
  timestamp: number | string;
}

/** The libraries report an unknown speed or heading as -1. */
function parseMeasurement(value?: number | null): number | null {
  return typeof value === 'number' && value >= 0 ? value : null;
}

export function convertToFix({coords, timestamp}: NativePosition): Fix {
  const speedMps = parseMeasurement(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps,
    // Android reports a heading of 0 for a stationary device.
    headingDeg: speedMps === 0 ? null : parseMeasurement(coords.heading),
    recordedAt: new Date(timestamp).getTime(),
  };
}
