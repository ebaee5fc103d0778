import {lightFormat} from 'date-fns/lightFormat';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Converts epoch milliseconds to the API's ISO 8601 UTC form. */
export function formatIsoTime(time: number): string {
  return new Date(time).toISOString();
}

/** Converts the API's nullable ISO 8601 time to epoch milliseconds. */
export function parseOptionalTime(isoTime: string | null): number | null {
  return isoTime === null ? null : Date.parse(isoTime);
}

/** The local day of `time` as `YYYY-MM-DD`. */
export function formatIsoDate(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}
