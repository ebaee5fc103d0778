import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {getBoundsAround} from '../../models/geometry';
import {
  getRoadClass,
  getRoadWidthDp,
  joinSegments,
} from '../../models/mapRoads';
import {placeStreetLabels} from '../../models/mapStreetLabels';
import type {RoadSegment} from '../../models/roadSegment';
import classCases from '../cases/mapRoadClasses.json';
import {buildSegment} from '../support/roadBuilders';

function buildPiece(fromMetre: number, overrides?: Partial<RoadSegment>) {
  const path = [getE6Coordinate(fromMetre), getE6Coordinate(fromMetre + 200)];
  return buildSegment({id: String(fromMetre), fromMetre, path, ...overrides});
}

function placeLabels(segments: RoadSegment[]) {
  return placeStreetLabels(
    joinSegments(segments),
    [getBoundsAround(getE6Coordinate(0), 2000)],
    16,
  );
}

test.each(classCases)(
  'class of $roadCategory $partType $trafficGroup agrees with the server',
  ({partType, expected, ...fields}) => {
    const part = partType && {type: partType, number: 1, anchorMetre: 0};

    expect(getRoadClass(buildSegment({...fields, part} as RoadSegment))).toBe(
      expected,
    );
  },
);

test('a width is interpolated between zooms and clamped outside them', () => {
  expect([0, 15, 25].map(zoom => getRoadWidthDp('main', zoom))).toEqual([
    0.7, 10, 40,
  ]);
});

test('consecutive segments become one line in any order', () => {
  const roads = joinSegments([400, 0, 200].map(metre => buildPiece(metre)));

  expect(roads.map(road => road.path)).toEqual([
    [0, 200, 400, 600].map(metre => getE6Coordinate(metre)),
  ]);
});

test('a tunnel is a line of its own', () => {
  const roads = joinSegments([
    buildPiece(0),
    buildPiece(200, {isTunnel: true}),
  ]);

  expect(roads.map(road => road.isTunnel)).toEqual([false, true]);
});

test('the name of a westward street is not upside down', () => {
  const [label] = placeLabels([
    buildPiece(0, {path: [getE6Coordinate(0, 200), getE6Coordinate(0)]}),
  ]);

  expect(label.rotationDeg).toBeCloseTo(0, 0);
});

test('of two crossing names only the first is placed', () => {
  const path = [getE6Coordinate(100, -100), getE6Coordinate(100, 100)];

  const labels = placeLabels([
    buildPiece(0),
    buildPiece(1, {path, roadName: 'Sjøgata'}),
  ]);

  expect(labels.map(({name}) => name)).toEqual(['Follaveien']);
});

test('a street without a straight run gets no name', () => {
  const path = [
    getE6Coordinate(0),
    getE6Coordinate(50),
    getE6Coordinate(50, 50),
  ];

  expect(placeLabels([buildPiece(0, {path})])).toEqual([]);
});
