import {decodePath, interpolatePath, type Path} from './path';
import type {Coordinate} from './position';
import {formatLabel, type RoadReference, type Stretch} from './roadReference';

/** `K` is for vehicles; `G` is for pedestrians and cyclists. */
export type TrafficGroup = 'K' | 'G';

interface SegmentAttributes extends Stretch {
  municipality: number;
  fromMetre: number;
  toMetre: number;
  roadName: string;
  trafficGroup: TrafficGroup;
  isTunnel: boolean;
}

/** A segment as it is transferred and stored. */
export interface EncodedSegment extends SegmentAttributes {
  id: string;
  geometry: string;
}

export interface RoadSegment extends SegmentAttributes {
  id: string;
  /** Runs from `fromMetre` to `toMetre`. */
  path: Path;
  dataVersion: string;
}

export function decodeSegment(
  segment: EncodedSegment,
  dataVersion: string,
): RoadSegment {
  return {...segment, path: decodePath(segment.geometry), dataVersion};
}

/**
 * The metre span of a segment differs from its drawn length, so metres are
 * scaled along the path instead of measured.
 */
export function getMetreAtFraction(
  {fromMetre, toMetre}: RoadSegment,
  fraction: number,
): number {
  return fromMetre + fraction * (toMetre - fromMetre);
}

/** `metre` must be within the segment's metre interval. */
export function getCoordinateAtMetre(
  {fromMetre, toMetre, path}: RoadSegment,
  metre: number,
): Coordinate {
  return interpolatePath(
    path,
    (metre - fromMetre) / (toMetre - fromMetre || 1),
  );
}

export function buildRoadReference(
  segment: RoadSegment,
  metre: number,
  distanceM: number,
): RoadReference {
  return {
    municipality: segment.municipality,
    roadCategory: segment.roadCategory,
    roadNumber: segment.roadNumber,
    section: segment.section,
    subsection: segment.subsection,
    part: segment.part,
    metre: Math.round(metre),
    label: formatLabel(segment, metre),
    roadName: segment.roadName,
    distanceM: Math.round(distanceM * 10) / 10,
    dataVersion: segment.dataVersion,
  };
}
