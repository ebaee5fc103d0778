import mapStyle from '../assets/mapStyle.json';
import {getDistanceM} from './geometry';
import type {Path} from './path';
import type {RoadCategory} from './roadReference';
import type {RoadSegment} from './roadSegment';

type RoadClass = keyof typeof mapStyle.roads;

/** Consecutive stored segments that look the same, as one line. */
export interface MapRoad {
  id: string;
  roadClass: RoadClass;
  isTunnel: boolean;
  name: string;
  path: Path;
}

/** In drawing order. */
export const ROAD_CLASSES = Object.keys(mapStyle.roads) as RoadClass[];

const CLASSES_BY_CATEGORY: Record<RoadCategory, RoadClass> = {
  E: 'main',
  R: 'main',
  F: 'county',
  K: 'local',
  P: 'private',
  S: 'private',
};

export function getRoadClass(segment: RoadSegment): RoadClass {
  if (segment.trafficGroup === 'G') {
    return 'path';
  }
  if (segment.part?.type === 'SD') {
    return 'private';
  }
  const roadClass = CLASSES_BY_CATEGORY[segment.roadCategory];
  return roadClass === 'main' && segment.part ? 'ramp' : roadClass;
}

export function getRoadWidthDp(roadClass: RoadClass, zoom: number): number {
  const stops = mapStyle.roads[roadClass].widthsByZoom;
  const upperIndex = stops.findIndex(([stopZoom]) => stopZoom >= zoom);
  if (upperIndex <= 0) {
    return stops[upperIndex === 0 ? 0 : stops.length - 1][1];
  }
  const [lowerZoom, lowerWidth] = stops[upperIndex - 1];
  const [upperZoom, upperWidth] = stops[upperIndex];
  const fraction = (zoom - lowerZoom) / (upperZoom - lowerZoom);
  return lowerWidth + fraction * (upperWidth - lowerWidth);
}

function getJoinKey(road: MapRoad, vertexIndex: number): string {
  const {lat, lon} = road.path[vertexIndex];
  return [road.roadClass, road.isTunnel, road.name, lat, lon].join();
}

/** Each line is a native view, so fewer and longer lines are cheaper. */
export function joinSegments(segments: readonly RoadSegment[]): MapRoad[] {
  const roads: MapRoad[] = [];
  const roadsByEnd = new Map<string, MapRoad>();
  const orderedSegments = [...segments].sort(
    (first, second) =>
      first.roadNumber - second.roadNumber ||
      first.subsection - second.subsection ||
      first.section - second.section ||
      first.fromMetre - second.fromMetre,
  );
  for (const segment of orderedSegments) {
    const piece: MapRoad = {
      id: `${segment.dataVersion}/${segment.id}`,
      roadClass: getRoadClass(segment),
      isTunnel: segment.isTunnel,
      name:
        segment.part || segment.trafficGroup === 'G' ? '' : segment.roadName,
      path: [...segment.path],
    };
    const startKey = getJoinKey(piece, 0);
    const previous = roadsByEnd.get(startKey);
    if (previous) {
      roadsByEnd.delete(startKey);
      previous.path.push(...piece.path.slice(1));
    } else {
      roads.push(piece);
    }
    const road = previous ?? piece;
    roadsByEnd.set(getJoinKey(road, road.path.length - 1), road);
  }
  return roads;
}

/** The highest class first, and within a class the longest chord. */
export function sortByImportance(roads: readonly MapRoad[]): MapRoad[] {
  return roads
    .map(road => ({
      road,
      rank: ROAD_CLASSES.indexOf(road.roadClass),
      chordLengthM: getDistanceM(road.path[0], road.path[road.path.length - 1]),
    }))
    .sort(
      (first, second) =>
        second.rank - first.rank || second.chordLengthM - first.chordLengthM,
    )
    .map(({road}) => road);
}
