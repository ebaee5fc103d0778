import {SECOND_MS} from '../utils/time';
import {type DrivenRange, isListedRange} from './drivenRange';
import type {TrackLeg} from './trackLeg';

const MAX_SPEED_INTERVAL_COUNT = 120;
const MIN_SPEED_INTERVAL_MS = 5 * SECOND_MS;

/** What Track Detail draws, at a size that does not depend on the point count alone. */
export interface TrackDetail {
  legs: TrackLeg[];
  ranges: DrivenRange[];
  /** The mean speed per equal interval of the duration; null without points. */
  speedsMps: (number | null)[];
}

export type TimelineEntry = DrivenRange | TrackLeg;

export function getSpeedIntervalCount(durationMs: number): number {
  return Math.min(
    MAX_SPEED_INTERVAL_COUNT,
    Math.floor(durationMs / MIN_SPEED_INTERVAL_MS),
  );
}

/** Gives each interval without points the speed of the one before it. */
export function fillMissingSpeeds(speeds: (number | null)[]): number[] {
  let lastSpeed = speeds.find(speed => speed !== null) ?? 0;
  return speeds.map(speed => {
    lastSpeed = speed ?? lastSpeed;
    return lastSpeed;
  });
}

/** The ranges and the gaps in order of time. */
export function buildTimeline({legs, ranges}: TrackDetail): TimelineEntry[] {
  return [
    ...ranges.filter(isListedRange),
    ...legs.filter(leg => leg.isGap),
  ].sort((first, second) => first.startedAt - second.startedAt);
}
