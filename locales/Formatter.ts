import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {enGB} from 'date-fns/locale/en-GB';
import {nb} from 'date-fns/locale/nb';
import type {i18n as Translator} from 'i18next';
import type {Clock} from '../device/Clock';

const FORMATS = {
  en: {tag: 'en-GB', locale: enGB, shortDate: 'd MMM', longDate: 'EEEE d MMMM'},
  nb: {tag: 'nb-NO', locale: nb, shortDate: 'd. MMM', longDate: 'EEEE d. MMMM'},
};

const DAY_KEY_BY_OFFSET = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as [number, `common.${'yesterday' | 'today' | 'tomorrow'}`][]);

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Hermes builds a formatter of the operating system for each instance, which is slow. */
function getNumberFormat(
  tag: string,
  fractionDigits: number,
): Intl.NumberFormat {
  const key = `${tag}:${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(tag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

/** Formats numbers and epoch milliseconds in the app's language and local time. */
export class Formatter {
  constructor(
    private readonly translator: Translator,
    private readonly clock: Clock,
  ) {}

  formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(this.formats.tag, fractionDigits).format(value);
  }

  /** `340 m`, `1.3 km` or `212 km`. */
  formatDistance(distanceM: number): string {
    if (Math.round(distanceM) < 1000) {
      return `${Math.round(distanceM)} m`;
    }
    return `${this.formatNumber(distanceM / 1000, distanceM < 100_000 ? 1 : 0)} km`;
  }

  /** `5.1 MB`, `13 MB` or `1.2 GB`; at least `0.1 MB`. */
  formatByteSize(sizeBytes: number): string {
    const sizeMb = Math.max(sizeBytes / 1e6, 0.1);
    if (sizeMb >= 1000) {
      return `${this.formatNumber(sizeMb / 1000, 1)} GB`;
    }
    return `${this.formatNumber(sizeMb, sizeMb < 10 ? 1 : 0)} MB`;
  }

  /** `01:12:40`; the hours go past 24. */
  formatElapsedTime(elapsedMs: number): string {
    const totalS = Math.max(0, Math.floor(elapsedMs / 1000));
    return [
      Math.floor(totalS / 3600),
      Math.floor(totalS / 60) % 60,
      totalS % 60,
    ]
      .map(part => String(part).padStart(2, '0'))
      .join(':');
  }

  /** `09:32`. */
  formatTime(time: number): string {
    return format(time, 'HH:mm');
  }

  /** `8 Jan`, with the year unless it is the current one. */
  formatDate(time: number): string {
    return this.formatDatePattern(time, this.formats.shortDate);
  }

  /** `Friday 15 January`, with the year unless it is the current one. */
  formatLongDate(time: number): string {
    return this.formatDatePattern(time, this.formats.longDate);
  }

  /** `8 Jan, 09:12`. */
  formatDateTime(time: number): string {
    return `${this.formatDate(time)}, ${this.formatTime(time)}`;
  }

  /** A list heading: `Today`, `Yesterday`, `Tomorrow` or the long date. */
  formatDayHeading(time: number): string {
    const key = DAY_KEY_BY_OFFSET.get(
      differenceInCalendarDays(time, this.clock.now()),
    );
    const heading = key ? this.translator.t(key) : this.formatLongDate(time);
    return heading[0].toUpperCase() + heading.slice(1);
  }

  private get formats(): (typeof FORMATS)['en'] {
    return this.translator.language === 'nb' ? FORMATS.nb : FORMATS.en;
  }

  private formatDatePattern(time: number, pattern: string): string {
    const yearPattern = isSameYear(time, this.clock.now()) ? '' : ' yyyy';
    return format(time, pattern + yearPattern, {locale: this.formats.locale});
  }
}
