/** Converts the API's nullable ISO 8601 time to epoch milliseconds. */
export function parseOptionalTime(isoTime: string | null): number | null {
  return isoTime === null ? null : Date.parse(isoTime);
}
