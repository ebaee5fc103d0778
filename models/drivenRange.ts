/** Reduces points to the reference ranges driven. server/tracks/ranges.py has the same rules. */
import {MINUTE_MS} from '../utils/time';
import {getDistanceM} from './geometry';
import {parseLabel} from './referenceQuery';
import {formatStretch, isSameStretch} from './roadReference';
import {isGap, type TrackPoint} from './track';

/** Shorter ranges, such as the arms of a junction, are left out of lists. */
const MIN_LISTED_RANGE_M = 30;
/** A shorter movement against the direction of a range is GPS noise or a manoeuvre. */
const U_TURN_DISTANCE_M = 30;
/** A longer standstill ends a range, so that a time within a range can be interpolated. */
const MAX_STANDSTILL_MS = 2 * MINUTE_MS;
/** Metres that change by more than a step explains have wrapped around, as in a roundabout. */
const MAX_METRES_PER_STEP_METRE = 2;
const METRE_TOLERANCE = 20;

/** Uninterrupted travel in one direction. */
export interface DrivenRange {
  /** The result of `formatStretch`. */
  stretchLabel: string;
  fromMetre: number;
  /** Lower than `fromMetre` for travel against the metres. */
  toMetre: number;
  startedAt: number;
  endedAt: number;
  firstSeq: number;
  lastSeq: number;
  /** Neither a gap nor a point without a reference separates it from the previous range. */
  isConnected: boolean;
}

type MetreRange = Pick<DrivenRange, 'stretchLabel' | 'fromMetre' | 'toMetre'>;

export function getRangeLengthM({fromMetre, toMetre}: MetreRange): number {
  return Math.abs(toMetre - fromMetre);
}

export function isListedRange(range: DrivenRange): boolean {
  return getRangeLengthM(range) >= MIN_LISTED_RANGE_M;
}

export function formatDrivenRange(range: MetreRange): string {
  return `${range.stretchLabel} m${range.fromMetre}–${range.toMetre}`;
}

function continueRange(
  current: DrivenRange,
  metre: number,
  previous: TrackPoint,
  {seq, recordedAt}: TrackPoint,
): DrivenRange[] {
  const {fromMetre, toMetre, endedAt} = current;
  const lengthM = getRangeLengthM(current);
  const reversedM = (toMetre - metre) * Math.sign(toMetre - fromMetre);
  const isUTurn = Math.min(reversedM, lengthM) > U_TURN_DISTANCE_M;
  if (!isUTurn && Math.abs(metre - fromMetre) <= lengthM) {
    return [{...current, lastSeq: seq}];
  }

  const extended = {
    ...current,
    toMetre: metre,
    endedAt: recordedAt,
    lastSeq: seq,
  };
  const hasLongStandstill = previous.recordedAt - endedAt > MAX_STANDSTILL_MS;
  if (!isUTurn && !hasLongStandstill) {
    return [extended];
  }
  const startedAt = hasLongStandstill ? previous.recordedAt : endedAt;
  return [
    current,
    {
      ...extended,
      fromMetre: toMetre,
      startedAt,
      firstSeq: seq,
      isConnected: true,
    },
  ];
}

/** Adds `point`, which follows `previous`, to `ranges` in place. Only the last range can change. */
export function addToRanges(
  ranges: DrivenRange[],
  previous: TrackPoint | undefined,
  point: TrackPoint,
): void {
  const reference = parseLabel(point.roadRef ?? '');
  if (!reference) {
    return;
  }
  const {metre} = reference;
  const previousReference =
    previous && !isGap(previous, point) && parseLabel(previous.roadRef ?? '');
  if (
    previousReference &&
    isSameStretch(previousReference, reference) &&
    Math.abs(metre - previousReference.metre) <=
      MAX_METRES_PER_STEP_METRE * getDistanceM(previous, point) +
        METRE_TOLERANCE
  ) {
    const current = ranges[ranges.length - 1];
    ranges.splice(-1, 1, ...continueRange(current, metre, previous, point));
    return;
  }
  ranges.push({
    stretchLabel: formatStretch(reference),
    fromMetre: metre,
    toMetre: metre,
    startedAt: point.recordedAt,
    endedAt: point.recordedAt,
    firstSeq: point.seq,
    lastSeq: point.seq,
    isConnected: !!previousReference,
  });
}
