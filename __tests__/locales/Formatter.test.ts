import {FakeClock} from '../../dev/standIns/FakeClock';
import {createTranslator} from '../../locales/createTranslator';
import {Formatter} from '../../locales/Formatter';

const NOW = Date.parse('2027-01-15T12:00+01:00');

function createFormatter(language = 'en') {
  const translator = createTranslator();
  translator.changeLanguage(language);
  return new Formatter(translator, new FakeClock(NOW));
}

test.each([
  [340.4, '340 m'],
  [999.6, '1.0 km'],
  [38_240, '38.2 km'],
  [212_400, '212 km'],
])('a distance of %d m reads %s', (distanceM, expected) => {
  expect(createFormatter().formatDistance(distanceM)).toBe(expected);
});

test('Bokmål uses a decimal comma', () => {
  expect(createFormatter('nb').formatDistance(1300)).toBe('1,3 km');
});

test.each([
  [200, '0.1 MB'],
  [5_140_000, '5.1 MB'],
  [13_200_000, '13 MB'],
  [1_200_000_000, '1.2 GB'],
])('a size of %d bytes reads %s', (sizeBytes, expected) => {
  expect(createFormatter().formatByteSize(sizeBytes)).toBe(expected);
});

test('elapsed time counts past 24 hours', () => {
  expect(createFormatter().formatElapsedTime(90_061_000)).toBe('25:01:01');
});

test('a time is shown in the local time zone', () => {
  const time = Date.parse('2027-01-07T23:12Z');

  expect(createFormatter().formatDateTime(time)).toBe('8 Jan, 00:12');
});

test('a date in another year includes the year', () => {
  expect(createFormatter().formatDate(Date.parse('2026-12-02T12:00Z'))).toBe(
    '2 Dec 2026',
  );
});

test.each([
  ['en', '2027-01-15T00:05+01:00', 'Today'],
  ['en', '2027-01-14T23:55+01:00', 'Yesterday'],
  ['en', '2027-01-08T12:00+01:00', 'Friday 8 January'],
  ['nb', '2027-01-08T12:00+01:00', 'Fredag 8. januar'],
])('the %s heading for %s is %s', (language, time, expected) => {
  expect(createFormatter(language).formatDayHeading(Date.parse(time))).toBe(
    expected,
  );
});
