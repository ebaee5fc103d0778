import {radiansToDegrees} from '@turf/helpers';
import {isInBounds} from './geometry';
import {
  getWorldDistance,
  getWorldSizeDp,
  projectCoordinate,
  unprojectPoint,
} from './mapCamera';
import type {MapRoad} from './mapRoads';
import type {BoundingBox, Coordinate} from './position';

export interface StreetLabel {
  name: string;
  coordinate: Coordinate;
  /** Clockwise, from -90 to 90, so that the text is never upside down. */
  rotationDeg: number;
  widthDp: number;
}

const MAX_STREET_LABEL_COUNT = 24;
/** More than the average glyph, because text cannot be measured here. */
const GLYPH_WIDTH_DP = 7;
const LABEL_PADDING_DP = 8;
/** The lowest ratio of chord to length at which a road counts as straight. */
const MIN_STRAIGHTNESS = 0.99;

/** A label for each straight run of `road` that is as long as its name. */
function listCandidates({name, path}: MapRoad, zoom: number): StreetLabel[] {
  const widthDp = name.length * GLYPH_WIDTH_DP + LABEL_PADDING_DP;
  const minLength = widthDp / getWorldSizeDp(zoom);
  const points = path.map(projectCoordinate);
  const candidates: StreetLabel[] = [];
  points.forEach((start, startIndex) => {
    let endIndex = startIndex;
    let length = 0;
    while (length < minLength && endIndex < points.length - 1) {
      length += getWorldDistance(points[endIndex], points[endIndex + 1]);
      endIndex += 1;
    }
    const end = points[endIndex];
    if (
      length >= minLength &&
      getWorldDistance(start, end) >= length * MIN_STRAIGHTNESS
    ) {
      const slope = (end.y - start.y) / (end.x - start.x);
      candidates.push({
        name,
        widthDp,
        coordinate: unprojectPoint({
          x: (start.x + end.x) / 2,
          y: (start.y + end.y) / 2,
        }),
        rotationDeg: radiansToDegrees(Math.atan(slope)),
      });
    }
  });
  return candidates;
}

function canOverlap(
  first: StreetLabel,
  second: StreetLabel,
  zoom: number,
): boolean {
  const distance = getWorldDistance(
    projectCoordinate(first.coordinate),
    projectCoordinate(second.coordinate),
  );
  return distance * getWorldSizeDp(zoom) < (first.widthDp + second.widthDp) / 2;
}

/** At most one label per name; an earlier road has priority. */
export function placeStreetLabels(
  roads: readonly MapRoad[],
  areas: readonly BoundingBox[],
  zoom: number,
): StreetLabel[] {
  const labels: StreetLabel[] = [];
  for (const road of roads) {
    if (labels.length === MAX_STREET_LABEL_COUNT) {
      break;
    }
    if (road.name && labels.every(({name}) => name !== road.name)) {
      const candidates = listCandidates(road, zoom).filter(
        candidate =>
          areas.some(bounds => isInBounds(candidate.coordinate, bounds)) &&
          !labels.some(label => canOverlap(label, candidate, zoom)),
      );
      if (candidates.length > 0) {
        labels.push(candidates[Math.floor(candidates.length / 2)]);
      }
    }
  }
  return labels;
}
