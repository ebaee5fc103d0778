import {replayTrack} from '../../dev/replay/replayTrack';
import {type Phase, simulateFixes} from '../../dev/replay/simulateFixes';

const WORK_SPEED_MPS = 4 / 3.6;

describe.each([
  {seed: 101, correlation: 0.9, speedNoiseMps: 0.3},
  {seed: 102, correlation: 0.9, speedNoiseMps: null},
  {seed: 103, correlation: 0.98, speedNoiseMps: 2},
])(
  '3 m drift with correlation=$correlation, speedNoiseMps=$speedNoiseMps',
  options => {
    const replayPhases = (phases: Phase[]) =>
      replayTrack(simulateFixes(phases, options));

    function getRelativeError(phases: Phase[]): number {
      const expectedM = phases.reduce(
        (sum, phase) => sum + phase.durationS * phase.speedMps,
        0,
      );
      return Math.abs(replayPhases(phases).distanceM / expectedM - 1);
    }

    test('an hour parked adds under 50 m', () => {
      expect(
        replayPhases([{durationS: 3600, speedMps: 0}]).distanceM,
      ).toBeLessThan(50);
    });

    test.each([170, 180, 190, 600])(
      '%i s of work at 4 km/h counts within 10%%',
      durationS => {
        expect(
          getRelativeError([{durationS, speedMps: WORK_SPEED_MPS}]),
        ).toBeLessThan(0.1);
      },
    );

    test('work at 4 km/h counts after a long stop', () => {
      const phases = [
        {durationS: 1800, speedMps: 0},
        {durationS: 600, speedMps: WORK_SPEED_MPS},
      ];

      expect(getRelativeError(phases)).toBeLessThan(0.1);
    });

    test('a drive with a stop every 600 m is within 2%', () => {
      const cycle = [
        {durationS: 60, speedMps: 10},
        {durationS: 45, speedMps: 0},
      ];

      expect(getRelativeError(Array(10).fill(cycle).flat())).toBeLessThan(0.02);
    });

    describe('a tunnel', () => {
      const road = {durationS: 100, speedMps: 20};
      const phases = [road, {...road, hasSignal: false}, road];

      test('is one gap of its own length', () => {
        const {gapCount, gapDistanceM} = replayPhases(phases);

        expect(gapCount).toBe(1);
        expect(gapDistanceM).toBeCloseTo(2020, -2);
      });

      test('gets no points', () => {
        expect(replayPhases(phases).pointCount).toBeLessThanOrEqual(200);
      });

      test('counts in the distance', () => {
        expect(replayPhases(phases).distanceM).toBeCloseTo(5980, -2);
      });
    });
  },
);
