import {
  NORDLAND,
  buildStretchSegments,
  getCyclePathCoordinate,
  getE6Coordinate,
  getStreetCoordinate,
} from '../../../dev/fakeServer/roadFixture';
import {getBoundsAround, offsetCoordinate} from '../../../models/geometry';
import {getMatchedReference} from '../../../models/roadMatching';
import {launchAppWithRoadData, storeRoadData} from '../../support/roadData';

async function createNetwork() {
  return (await launchAppWithRoadData()).services.roads.network;
}

test.each([
  ['EV6 S141D1 m4219', getE6Coordinate(4219, 3)],
  ['EV6 S141D100 m250', getCyclePathCoordinate(250)],
  ['EV6 S141D1 m5900 KD1 m70', getE6Coordinate(5900, 70)],
  ['1841 KV1010 S1D1 m120', getStreetCoordinate(120)],
])('finds %s as the nearest road', async (label, coordinate) => {
  const network = await createNetwork();

  expect(await network.findNearest(coordinate)).toMatchObject({
    reference: {label},
  });
});

test.each([40, 60, 240, 950])(
  'measures %d m to the network',
  async distanceM => {
    const network = await createNetwork();

    const match = await network.findNearest(getE6Coordinate(4000, distanceM));

    expect(match).toEqual({
      status: 'offNetwork',
      distanceM: expect.closeTo(distanceM, 0),
    });
  },
);

test('gives no distance beyond 1 km inside a stored county', async () => {
  const network = await createNetwork();

  const match = await network.findNearest(getE6Coordinate(4000, 1100));

  expect(match).toEqual({status: 'offNetwork', distanceM: null});
});

test('reports no data outside every stored county', async () => {
  const network = await createNetwork();

  expect(await network.findNearest({lat: 69.64, lon: 18.99})).toEqual({
    status: 'noData',
  });
});

test('finds a diagonal road in every grid cell that it crosses', async () => {
  const app = await launchAppWithRoadData();
  const getCoordinate = (metre: number) =>
    offsetCoordinate(getE6Coordinate(0), metre, 50);
  app.server.roads.publishArea({
    ...NORDLAND,
    segments: buildStretchSegments({}, 2000, getCoordinate),
  });
  await storeRoadData(app);
  const metres = Array.from({length: 50}, (_, index) => index * 40);

  const matches = await Promise.all(
    metres.map(metre =>
      app.services.roads.network.findNearest(getCoordinate(metre)),
    ),
  );

  expect(matches.map(match => getMatchedReference(match)?.metre)).toEqual(
    metres,
  );
});

test('keeps main roads when the segments in bounds are truncated', async () => {
  const network = await createNetwork();
  const bounds = getBoundsAround(getE6Coordinate(3000), 3500);

  const segments = await network.findSegmentsInBounds(bounds, {limit: 15});

  expect(
    new Set(
      segments.map(
        ({roadCategory, trafficGroup}) => roadCategory + trafficGroup,
      ),
    ),
  ).toEqual(new Set(['EK', 'RK']));
});

test('filters the segments in bounds by category', async () => {
  const network = await createNetwork();
  const bounds = getBoundsAround(getStreetCoordinate(0), 500);

  const segments = await network.findSegmentsInBounds(bounds, {
    limit: 10,
    categories: ['K'],
  });

  expect(segments).toMatchObject([{roadName: 'Sjøgata'}]);
});

test('a running matcher switches to an updated county', async () => {
  const app = await launchAppWithRoadData();
  const matcher = app.services.roads.network.createMatcher();
  const fix = {
    ...getE6Coordinate(100),
    accuracyM: 4,
    speedMps: 0,
    headingDeg: null,
    recordedAt: 0,
  };
  await matcher.matchFix(fix);
  app.server.roads.publishArea({
    ...NORDLAND,
    segments: buildStretchSegments({section: 142}, 500, getE6Coordinate),
  });

  await storeRoadData(app);

  expect(await matcher.matchFix(fix)).toMatchObject({
    reference: {label: 'EV6 S142D1 m100'},
  });
});
