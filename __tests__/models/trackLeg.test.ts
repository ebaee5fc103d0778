import fc from 'fast-check';
import {getPathLengthM} from '../../models/path';
import type {TrackPoint} from '../../models/track';
import {
  addToShape,
  buildLegLines,
  closeLeg,
  isRoundTrip,
  type TrackLeg,
} from '../../models/trackLeg';
import {SECOND_MS} from '../../utils/time';

function buildPoint(
  seq: number,
  timeS: number,
  northIndex: number,
  eastIndex = 0,
): TrackPoint {
  return {
    seq,
    lat: 67 + northIndex / 1000,
    lon: 15 + eastIndex / 1000,
    recordedAt: timeS * SECOND_MS,
    accuracyM: 5,
    speedMps: null,
    roadRef: null,
  };
}

function buildLegs(points: TrackPoint[]): TrackLeg[] {
  return closeLeg(points.reduce(addToShape, {legs: [], openPoints: []})).legs;
}

test('a gap is a dashed line between the points around it', () => {
  const points = [0, 1, 100, 101].map((timeS, seq) =>
    buildPoint(seq, timeS, seq),
  );

  const lines = buildLegLines(buildLegs(points));

  expect(lines.map(line => line.isDashed)).toEqual([false, true, false]);
  expect(lines[1].coordinates).toEqual([
    {lat: 67.001, lon: 15},
    {lat: 67.002, lon: 15},
  ]);
});

test('a straight drive of many legs is one simplified line', () => {
  const points = Array.from({length: 1000}, (_, seq) =>
    buildPoint(seq, seq, seq),
  );

  const lines = buildLegLines(buildLegs(points));

  expect(lines).toHaveLength(1);
  expect(lines[0].coordinates.length).toBeLessThan(20);
});

test('a drive out and back keeps its turning point', () => {
  const points = [0, 0, 1, 2, 2, 1, 0].map((northIndex, seq) =>
    buildPoint(seq, seq, northIndex),
  );

  const [line] = buildLegLines(buildLegs(points));

  expect(line.coordinates).toContainEqual({lat: 67.002, lon: 15});
});

test('the legs add up to the distance, also with repeated positions', () => {
  const positions = fc.array(fc.tuple(fc.nat(1), fc.nat(1)), {maxLength: 8});

  fc.assert(
    fc.property(positions, indexes => {
      const points = indexes.map((position, seq) =>
        buildPoint(seq, seq, ...position),
      );

      const distanceM = buildLegs(points).reduce(
        (sum, leg) => sum + leg.distanceM,
        0,
      );

      expect(distanceM).toBeCloseTo(getPathLengthM(points));
    }),
    {seed: 1, numRuns: 300},
  );
});

test.each([
  ['returns to its start', [0, 5, 0.5], true],
  ['ends elsewhere', [0, 5, 2], false],
  ['never leaves its start', [0, 0.5, 0], false],
])('isRoundTrip of a track that %s', (_name, northIndexes, expected) => {
  const points = northIndexes.map((northIndex, seq) =>
    buildPoint(seq, seq, northIndex),
  );

  expect(isRoundTrip(points)).toBe(expected);
});
