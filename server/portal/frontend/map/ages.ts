const UNITS = [
  {unit: 'day', durationS: 86_400},
  {unit: 'hour', durationS: 3600},
  {unit: 'minute', durationS: 60},
] as const;
const SECOND = {unit: 'second', durationS: 1} as const;
const STALE_AGE_S = 5 * 60;

let clockOffsetMs = 0;

/** Makes ages independent of the computer's clock. */
export function setServerTime(time: string): void {
  clockOffsetMs = Date.parse(time) - Date.now();
}

/** Writes the age of `element.dateTime` in the page's language: "2 min ago". */
export function renderAge(element: HTMLTimeElement): void {
  const ageMs = Date.now() + clockOffsetMs - Date.parse(element.dateTime);
  const ageS = Math.max(ageMs / 1000, 1);
  const {unit, durationS} =
    UNITS.find(item => ageS >= item.durationS) ?? SECOND;
  const formatter = new Intl.RelativeTimeFormat(document.documentElement.lang, {
    style: 'short',
  });
  element.textContent = formatter.format(-Math.floor(ageS / durationS), unit);
  element.classList.toggle('is-stale', ageS >= STALE_AGE_S);
}
