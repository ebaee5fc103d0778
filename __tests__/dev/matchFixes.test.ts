import {
  getE6Coordinate,
  getStreetCoordinate,
} from '../../dev/fakeServer/roadFixture';
import {matchFixes} from '../../dev/replay/matchFixes';
import type {Coordinate} from '../../models/position';
import {launchAppWithRoadData} from '../support/roadData';

async function matchCoordinates(
  coordinates: Coordinate[],
  speedMps: number | null,
) {
  const {services} = await launchAppWithRoadData();
  const fixes = coordinates.map(coordinate => ({
    ...coordinate,
    speedMps,
    accuracyM: 5,
    headingDeg: null,
    recordedAt: 0,
  }));
  return matchFixes(services.roads.network, fixes);
}

test('omits the municipality', async () => {
  expect(await matchCoordinates([getStreetCoordinate(120)], null)).toEqual([
    'KV1010 S1D1 m120',
  ]);
});

test.each([
  [11, 'EV6 S141D1 m2111'],
  [null, 'EV6 S141D100 m111'],
])(
  'with speedMps %s, drift towards the cycle path gives %s',
  async (speedMps, expected) => {
    const labels = await matchCoordinates(
      [getE6Coordinate(2100), getE6Coordinate(2111, 7)],
      speedMps,
    );

    expect(labels[1]).toBe(expected);
  },
);

test('gives an empty label off the network and for an invalid position', async () => {
  const labels = await matchCoordinates(
    [getE6Coordinate(900, 60), {lat: NaN, lon: NaN}, {lat: 90, lon: 0}],
    11,
  );

  expect(labels).toEqual(['', '', '']);
});
