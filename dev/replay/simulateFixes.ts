/** Seeded GPS recordings whose true distance is known. */
import {bearingToAzimuth} from '@turf/helpers';
import seedrandom from 'seedrandom';
import {getBearingDeg, offsetCoordinate} from '../../models/geometry';
import type {Coordinate, Fix} from '../../models/position';
import {SECOND_MS} from '../../utils/time';

const ORIGIN = {lat: 67.25, lon: 15.4};

export interface Phase {
  durationS: number;
  speedMps: number;
  /** False in a tunnel. */
  hasSignal?: boolean;
}

export interface SimulationOptions {
  seed?: number;
  /** The standard deviation of the position error on each axis. */
  driftM?: number;
  /** Between the errors of consecutive seconds: 0 is white noise. */
  correlation?: number;
  /** The standard deviation of the reported speed; null reports none. */
  speedNoiseMps?: number | null;
  /** The standard deviation of the reported heading; null reports none. */
  headingNoiseDeg?: number | null;
  accuracyM?: number;
  /** The true position after `distanceM`. The default is a straight line. */
  getCoordinate?(distanceM: number): Coordinate;
}

/** One fix per second, from time 0. */
export function simulateFixes(
  phases: Phase[],
  {
    seed = 1,
    driftM = 3,
    correlation = 0.9,
    speedNoiseMps = 0.3,
    headingNoiseDeg = null,
    accuracyM = 5,
    getCoordinate = distanceM => offsetCoordinate(ORIGIN, distanceM, 30),
  }: SimulationOptions = {},
): Fix[] {
  const getRandom = seedrandom(String(seed));
  const getGaussian = (): number =>
    Math.sqrt(-2 * Math.log(1 - getRandom())) *
    Math.cos(2 * Math.PI * getRandom());
  const advanceError = (errorM: number): number =>
    correlation * errorM +
    Math.sqrt(1 - correlation ** 2) * driftM * getGaussian();
  let errorsM = [driftM * getGaussian(), driftM * getGaussian()];
  let distanceM = 0;

  return phases
    .flatMap(phase => Array<Phase>(phase.durationS).fill(phase))
    .flatMap(({speedMps, hasSignal = true}, second) => {
      errorsM = errorsM.map(advanceError);
      const coordinate = getCoordinate(distanceM);
      const northShifted = offsetCoordinate(coordinate, errorsM[0], 0);
      const bearingDeg = getBearingDeg(
        getCoordinate(distanceM - 1),
        coordinate,
      );
      distanceM += speedMps;
      const fix = {
        ...offsetCoordinate(northShifted, errorsM[1], 90),
        accuracyM,
        speedMps:
          speedNoiseMps === null
            ? null
            : Math.abs(speedMps + speedNoiseMps * getGaussian()),
        headingDeg:
          headingNoiseDeg === null
            ? null
            : bearingToAzimuth(bearingDeg + headingNoiseDeg * getGaussian()),
        recordedAt: second * SECOND_MS,
      };
      return hasSignal ? [fix] : [];
    });
}
