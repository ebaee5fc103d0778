import {buildDateRange, buildRelativeDateRange} from '../../models/dateRange';
import {HOUR_MS} from '../../utils/time';

test('a range covers whole local days in either argument order', () => {
  const range = buildDateRange(
    Date.parse('2027-01-10T09:00+01:00'),
    Date.parse('2027-01-08T23:30+01:00'),
  );

  expect(range).toEqual({
    start: Date.parse('2027-01-08T00:00+01:00'),
    end: Date.parse('2027-01-11T00:00+01:00'),
  });
});

test('the day when daylight saving ends has 25 hours', () => {
  const range = buildRelativeDateRange(Date.parse('2027-10-31T12:00Z'), 0);

  expect(range.end - range.start).toBe(25 * HOUR_MS);
});
