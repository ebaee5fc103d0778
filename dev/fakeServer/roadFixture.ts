/** A small network: E6 with a cycle path, Rv80, a junction and two streets. */
import {offsetCoordinate} from '../../models/geometry';
import {encodePath} from '../../models/path';
import type {Coordinate} from '../../models/position';
import {formatLabel} from '../../models/roadReference';
import type {Schemas} from '../../services/api/types';

type Segment = Schemas['RoadSegment'];

export interface AreaFixture {
  areaCode: string;
  name: string;
  municipalities: Schemas['Municipality'][];
  segments: Segment[];
}

const FAUSKE = {number: 1841, name: 'Fauske'};
const BODO = {number: 1804, name: 'Bodø'};
const TROMSO = {number: 5501, name: 'Tromsø'};
const MAX_SEGMENT_LENGTH_M = 500;

/** `EV6 S141D1`, metre 0 to 6000, runs north. */
export function getE6Coordinate(metre: number, eastM = 0): Coordinate {
  const onRoad = offsetCoordinate({lat: 67.25, lon: 15.39}, metre, 0);
  return offsetCoordinate(onRoad, eastM, 90);
}

/** `EV6 S141D100`, metre 0 to 1000, runs 9 m east of E6 from its metre 2000. */
export function getCyclePathCoordinate(metre: number): Coordinate {
  return getE6Coordinate(2000 + metre, 9);
}

/** `RV80 S1D1`, metre 0 to 5000, runs west from the start of E6. */
export function getRv80Coordinate(metre: number): Coordinate {
  return getE6Coordinate(0, -metre);
}

/** `1841 KV1010 S1D1`, metre 0 to 400, runs west from metre 5500 of E6. */
export function getStreetCoordinate(metre: number): Coordinate {
  return getE6Coordinate(5500, -metre);
}

export function buildStretchSegments(
  attributes: Partial<Segment>,
  lengthM: number,
  getCoordinate: (metre: number) => Coordinate,
): Segment[] {
  const segments: Segment[] = [];
  for (
    let fromMetre = 0;
    fromMetre < lengthM;
    fromMetre += MAX_SEGMENT_LENGTH_M
  ) {
    const toMetre = Math.min(fromMetre + MAX_SEGMENT_LENGTH_M, lengthM);
    const segment: Omit<Segment, 'id'> = {
      roadCategory: 'E',
      roadNumber: 6,
      section: 1,
      subsection: 1,
      part: null,
      municipality: FAUSKE.number,
      roadName: '',
      trafficGroup: 'K',
      isTunnel: false,
      fromMetre,
      toMetre,
      geometry: encodePath([getCoordinate(fromMetre), getCoordinate(toMetre)]),
      ...attributes,
    };
    segments.push({...segment, id: formatLabel(segment, fromMetre)});
  }
  return segments;
}

export const NORDLAND: AreaFixture = {
  areaCode: '18',
  name: 'Nordland',
  municipalities: [BODO, FAUSKE],
  segments: [
    ...buildStretchSegments(
      {section: 141, roadName: 'Follaveien'},
      6000,
      getE6Coordinate,
    ),
    ...buildStretchSegments(
      {section: 141, subsection: 100, trafficGroup: 'G'},
      1000,
      getCyclePathCoordinate,
    ),
    ...buildStretchSegments(
      {section: 141, part: {type: 'KD', number: 1, anchorMetre: 5900}},
      100,
      metre => getE6Coordinate(5900, metre),
    ),
    ...buildStretchSegments(
      {roadCategory: 'R', roadNumber: 80, roadName: 'Bodøveien'},
      5000,
      getRv80Coordinate,
    ),
    ...buildStretchSegments(
      {roadCategory: 'K', roadNumber: 1010, roadName: 'Sjøgata'},
      400,
      getStreetCoordinate,
    ),
    ...buildStretchSegments(
      {
        roadCategory: 'K',
        roadNumber: 1010,
        roadName: 'Sjøgata',
        municipality: BODO.number,
      },
      300,
      metre => offsetCoordinate({lat: 67.283, lon: 14.38}, metre, 45),
    ),
  ],
};

export const TROMS: AreaFixture = {
  areaCode: '55',
  name: 'Troms',
  municipalities: [TROMSO],
  segments: buildStretchSegments(
    {roadNumber: 8, roadName: 'Tromsøysundvegen', municipality: TROMSO.number},
    2000,
    metre => offsetCoordinate({lat: 69.64, lon: 18.99}, metre, 0),
  ),
};
