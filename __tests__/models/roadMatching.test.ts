import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {matchNearest} from '../../models/roadMatching';
import {buildSegment} from '../support/roadBuilders';

test('scales the metre when the metre span differs from the drawn length', () => {
  const segment = buildSegment({fromMetre: 1000, toMetre: 1520});

  const match = matchNearest([segment], getE6Coordinate(250));

  expect(match).toMatchObject({reference: {label: 'EV6 S141D1 m1260'}});
});

test('rounds a half metre up', () => {
  const segment = buildSegment({fromMetre: 12.5});

  const match = matchNearest([segment], getE6Coordinate(-1));

  expect(match).toMatchObject({reference: {metre: 13}});
});

test('measures the metre along a bent path', () => {
  const path = [
    getE6Coordinate(0),
    getE6Coordinate(300),
    getE6Coordinate(300, 200),
  ];

  const match = matchNearest([buildSegment({path})], getE6Coordinate(305, 50));

  expect(match).toMatchObject({reference: {metre: 350, distanceM: 5}});
});

test('gives a segment without length its first metre', () => {
  const path = [getE6Coordinate(0), getE6Coordinate(0)];

  const match = matchNearest(
    [buildSegment({path, fromMetre: 7, toMetre: 7})],
    getE6Coordinate(3),
  );

  expect(match).toMatchObject({reference: {metre: 7}});
});

test.each([
  [29.5, 'matched'],
  [30.5, 'offNetwork'],
])('a position %d m from the road is %s', (distanceM, status) => {
  const match = matchNearest([buildSegment()], getE6Coordinate(100, distanceM));

  expect(match.status).toBe(status);
});

test('a reference holds its data version and no segment id', () => {
  const match = matchNearest([buildSegment()], getE6Coordinate(100, 2));

  expect(match).toHaveProperty('reference', {
    label: 'EV6 S141D1 m100',
    municipality: 1841,
    roadCategory: 'E',
    roadNumber: 6,
    section: 141,
    subsection: 1,
    part: null,
    metre: 100,
    roadName: 'Follaveien',
    distanceM: 2,
    dataVersion: 'test-version',
  });
});
