import {findMinimum, groupItems} from '../utils/collections';
import type {Coordinate} from './position';
import type {ReferenceQuery} from './referenceQuery';
import {
  formatRoad,
  isSameStretch,
  type RoadPart,
  type RoadReference,
} from './roadReference';
import {
  buildRoadReference,
  getCoordinateAtMetre,
  type RoadSegment,
} from './roadSegment';

/** Labels are rounded, so a valid one can lie this far outside the metres. */
const ROUNDING_TOLERANCE_M = 0.5;
/** Anchors move a little between data versions; further is another junction. */
const MAX_ANCHOR_OFFSET_M = 50;

export interface OutOfRange {
  requestedMetre: number;
  fromMetre: number;
  toMetre: number;
}

/** With `outOfRange`, the position is that of the nearest existing metre. */
export interface ReferencePosition {
  reference: RoadReference;
  coordinate: Coordinate;
  outOfRange: OutOfRange | null;
}

function getAnchorOffsetM(
  stored: RoadPart | null,
  requested: RoadPart | null,
): number {
  if (!stored || !requested) {
    return stored === requested ? 0 : Infinity;
  }
  return stored.type === requested.type && stored.number === requested.number
    ? Math.abs(stored.anchorMetre - requested.anchorMetre)
    : Infinity;
}

function matchesQuery(segment: RoadSegment, query: ReferenceQuery): boolean {
  return (
    segment.roadCategory === query.roadCategory &&
    segment.roadNumber === query.roadNumber &&
    [null, segment.municipality].includes(query.municipality) &&
    [null, segment.section].includes(query.section) &&
    [null, segment.subsection].includes(query.subsection) &&
    getAnchorOffsetM(segment.part, query.part) <= MAX_ANCHOR_OFFSET_M
  );
}

/** The segments of the best stretch of one road, ordered by metre. */
function selectStretch(
  roadSegments: RoadSegment[],
  {part}: ReferenceQuery,
): RoadSegment[] {
  const sortedSegments = [...roadSegments].sort(
    (first, second) =>
      first.section - second.section ||
      getAnchorOffsetM(first.part, part) -
        getAnchorOffsetM(second.part, part) ||
      first.subsection - second.subsection ||
      first.fromMetre - second.fromMetre,
  );
  return sortedSegments.filter(segment =>
    isSameStretch(segment, sortedSegments[0]),
  );
}

function clampMetre({fromMetre, toMetre}: RoadSegment, metre: number): number {
  return Math.min(Math.max(metre, fromMetre), toMetre);
}

function checkRange(
  segments: RoadSegment[],
  requestedMetre: number,
  nearestMetre: number,
): OutOfRange | null {
  if (Math.abs(requestedMetre - nearestMetre) <= ROUNDING_TOLERANCE_M) {
    return null;
  }
  const isPastEnd = requestedMetre > nearestMetre;
  const maxMetre = Math.max(...segments.map(({toMetre}) => toMetre));
  return {
    requestedMetre: Math.round(requestedMetre),
    fromMetre: Math.round(isPastEnd ? segments[0].fromMetre : nearestMetre),
    toMetre: Math.round(isPastEnd ? nearestMetre : maxMetre),
  };
}

function locateMetre(
  segments: RoadSegment[],
  requestedMetre: number,
): ReferencePosition {
  const segment = findMinimum(segments, candidate =>
    Math.abs(clampMetre(candidate, requestedMetre) - requestedMetre),
  );
  const metre = clampMetre(segment, requestedMetre);
  return {
    reference: buildRoadReference(segment, metre, 0),
    coordinate: getCoordinateAtMetre(segment, metre),
    outOfRange: checkRange(segments, requestedMetre, metre),
  };
}

/**
 * Returns one position per road that `query` can mean. An omitted section,
 * subsection or metre means the lowest one.
 */
export function locateReference(
  segments: RoadSegment[],
  query: ReferenceQuery,
): ReferencePosition[] {
  const matches = segments.filter(segment => matchesQuery(segment, query));
  return [...groupItems(matches, formatRoad).values()].map(roadSegments => {
    const stretchSegments = selectStretch(roadSegments, query);
    const metre = query.metre ?? stretchSegments[0].fromMetre;
    return locateMetre(stretchSegments, metre);
  });
}
