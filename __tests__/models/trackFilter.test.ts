import fc from 'fast-check';
import {simulateFixes} from '../../dev/replay/simulateFixes';
import {getDistanceM, offsetCoordinate} from '../../models/geometry';
import type {Fix} from '../../models/position';
import {createTrackFilter, filterFixes} from '../../models/trackFilter';
import {SECOND_MS} from '../../utils/time';

const ORIGIN = {lat: 67, lon: 15};

function buildFix(
  timeS: number,
  northM: number,
  overrides?: Partial<Fix>,
): Fix {
  return {
    ...offsetCoordinate(ORIGIN, northM, 0),
    accuracyM: 5,
    speedMps: null,
    headingDeg: null,
    recordedAt: timeS * SECOND_MS,
    ...overrides,
  };
}

/** One fix per second from `fromS` to `toS`, at `speedMps` from the origin at time 0. */
function buildDrive(fromS: number, toS: number, speedMps: number): Fix[] {
  return Array.from({length: toS - fromS + 1}, (_, index) =>
    buildFix(fromS + index, (fromS + index) * speedMps),
  );
}

function listPoints(fixes: Fix[], intervalS = 5): Fix[] {
  return filterFixes(createTrackFilter(0), fixes, {intervalS, isFinal: true})
    .points;
}

const listTimesS = (points: Fix[]) =>
  points.map(({recordedAt}) => recordedAt / SECOND_MS);
const listMetres = (points: Fix[]) =>
  points.map(point => Math.round(getDistanceM(ORIGIN, point)));

describe('5 s or 10 m', () => {
  test('keeps a point every 10 m while driving', () => {
    const points = listPoints(buildDrive(0, 10, 5.5));

    expect(listMetres(points)).toEqual([0, 22, 33, 44, 55]);
  });

  test('keeps a moving point by time when that comes first', () => {
    const points = listPoints(buildDrive(0, 13, 3), 2);

    expect(listMetres(points).slice(-3)).toEqual([27, 33, 39]);
  });

  test.each([
    [2, 31],
    [5, 13],
    [30, 3],
  ])(
    'a minute parked at an interval of %i s has %i points',
    (intervalS, expectedCount) => {
      expect(listPoints(buildDrive(0, 60, 0), intervalS)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('standstill', () => {
  test('a timed point keeps the previous coordinates', () => {
    const points = listPoints([
      ...buildDrive(0, 4, 0),
      buildFix(5, 12),
      buildFix(10, -14),
    ]);

    expect(listMetres(points)).toEqual([0, 0, 0]);
  });

  test('one fix 45 m off adds no movement', () => {
    const points = listPoints([
      ...buildDrive(0, 9, 0),
      buildFix(10, 45),
      ...buildDrive(11, 15, 0),
    ]);

    expect(listMetres(points)).toEqual([0, 0, 0, 0]);
  });

  test('drift within a poor accuracy adds no movement', () => {
    const fixes = [0, 30, 60, 60, 60, 60].map((northM, timeS) =>
      buildFix(timeS, northM, {accuracyM: 40}),
    );

    expect(listMetres(listPoints(fixes))).toEqual([0, 0]);
  });
});

describe('at Stop', () => {
  test('the unfinished step of slow work becomes a point', () => {
    const points = listPoints(buildDrive(0, 38, 1));

    expect(listMetres(points).at(-1)).toBe(38);
  });

  test('the final point is later than a timed point from the same fix', () => {
    const points = listPoints(buildDrive(0, 39, 1));

    expect(listTimesS(points).slice(-2)).toEqual([39, 40]);
  });

  test.each([
    ['drift within the accuracy', 154],
    ['a spike', 195],
  ])('%s adds no movement', (_name, northM) => {
    const parkedFixes = [11, 16, 21].map(timeS => buildFix(timeS, 150));

    const points = listPoints([
      ...buildDrive(0, 10, 15),
      ...parkedFixes,
      buildFix(22, northM),
    ]);

    expect(listMetres(points).at(-1)).toBe(150);
  });
});

describe('invalid fixes', () => {
  const DRIVE = buildDrive(0, 10, 15);

  test.each<[string, Partial<Fix>]>([
    ['accuracyM over 50', {accuracyM: 51}],
    ['a negative accuracyM', {accuracyM: -1}],
    ['NaN as accuracyM', {accuracyM: NaN}],
    ['NaN as lat', {lat: NaN}],
    ['NaN as recordedAt', {recordedAt: NaN}],
    ['the position 0,0', {lat: 0, lon: 0}],
    ['a time before Start', {recordedAt: -1}],
  ])('drops a fix with %s', (_name, overrides) => {
    expect(listPoints([buildFix(1, 0, overrides)])).toEqual([]);
  });

  test('keeps a fix with accuracyM of 50', () => {
    expect(listPoints([buildFix(1, 0, {accuracyM: 50})])).toHaveLength(1);
  });

  test('drops a repeated timestamp', () => {
    expect(listPoints([...DRIVE, buildFix(10, 170)])).toEqual(
      listPoints(DRIVE),
    );
  });

  test.each([
    [199, 11],
    [201, 10],
  ])(
    'after a jump at %i km/h, the last point is at %i s',
    (speedKmh, expectedS) => {
      const points = listPoints([...DRIVE, buildFix(11, 150 + speedKmh / 3.6)]);

      expect(listTimesS(points).at(-1)).toBe(expectedS);
    },
  );

  test.each([NaN, -1, 300, null])(
    'derives the speed when %p is reported',
    speedMps => {
      const points = listPoints([...DRIVE, buildFix(11, 165, {speedMps})]);

      expect(points.at(-1)?.speedMps).toBeCloseTo(15);
    },
  );
});

describe('outliers', () => {
  test.each([1, 4])('drops %i first fixes that are 50 km off', outlierCount => {
    const outliers = Array.from({length: outlierCount}, (_, timeS) =>
      buildFix(timeS, 50_000),
    );
    const drive = buildDrive(outlierCount, 20, 15);

    expect(listPoints([...outliers, ...drive])).toEqual(listPoints(drive));
  });

  test('keeps a valid first fix that an outlier follows', () => {
    const points = listPoints([
      buildFix(0, 0),
      buildFix(1, 50_000),
      ...buildDrive(2, 6, 15),
    ]);

    expect(listMetres(points)).toEqual([0, 45, 60, 75, 90]);
  });

  test('drops an outlier after a tunnel, although its speed is plausible', () => {
    const [before, after] = [buildDrive(0, 10, 15), buildDrive(301, 310, 15)];

    const points = listPoints([...before, buildFix(300, 9000), ...after]);

    expect(points).toEqual(listPoints([...before, ...after]));
  });

  test('a fix dated in the future does not block later fixes', () => {
    const points = listPoints([
      ...buildDrive(0, 10, 15),
      buildFix(9999, 160),
      ...buildDrive(11, 20, 15),
    ]);

    expect(points).toEqual(listPoints(buildDrive(0, 20, 15)));
  });

  test('keeps every fix of a drive with one fix per 30 s', () => {
    const fixes = buildDrive(0, 360, 15).filter((_, index) => index % 30 === 0);

    expect(listMetres(listPoints(fixes))).toEqual(listMetres(fixes));
  });
});

test('a stored state and repeated fixes give the same points', () => {
  const fixes = simulateFixes([
    {durationS: 20, speedMps: 11},
    {durationS: 70, speedMps: 11, hasSignal: false},
    {durationS: 20, speedMps: 11},
    {durationS: 20, speedMps: 0},
  ]);

  fc.assert(
    fc.property(fc.nat(fixes.length), splitIndex => {
      const first = filterFixes(
        createTrackFilter(0),
        fixes.slice(0, splitIndex),
        {intervalS: 5},
      );
      const storedState = JSON.parse(JSON.stringify(first.state));
      const second = filterFixes(storedState, fixes, {
        intervalS: 5,
        isFinal: true,
      });

      expect([...first.points, ...second.points]).toEqual(listPoints(fixes));
    }),
    {seed: 1},
  );
});
