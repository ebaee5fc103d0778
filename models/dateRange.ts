import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';

/** Epoch milliseconds; `start` is inclusive and `end` is exclusive. */
export interface DateRange {
  start: number;
  end: number;
}

/** Covers the whole local days of two times, given in either order. */
export function buildDateRange(
  firstTime: number,
  secondTime: number,
): DateRange {
  return {
    start: startOfDay(Math.min(firstTime, secondTime)).getTime(),
    end: addDays(startOfDay(Math.max(firstTime, secondTime)), 1).getTime(),
  };
}

/** Covers the days from today to `dayOffset` days later, or earlier if negative. */
export function buildRelativeDateRange(
  now: number,
  dayOffset: number,
): DateRange {
  return buildDateRange(now, addDays(now, dayOffset).getTime());
}
