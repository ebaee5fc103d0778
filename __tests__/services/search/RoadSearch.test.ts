import {
  getE6Coordinate,
  getRv80Coordinate,
} from '../../../dev/fakeServer/roadFixture';
import {getDistanceM} from '../../../models/geometry';
import type {Coordinate} from '../../../models/position';
import {launchAppWithRoadData} from '../../support/roadData';

const BODO = {lat: 67.28, lon: 14.38};

async function searchRoads(text: string, origin: Coordinate | null = null) {
  const {services} = await launchAppWithRoadData();
  return services.roads.search.searchRoads({text, origin});
}

test.each([
  ['ev6s141d1m4200', 'EV6 S141D1 m4200'],
  ['E6, section 141, metre 4200', 'EV6 S141D1 m4200'],
  ['E6 141 4200', 'EV6 S141D1 m4200'],
  ['EV6 S141D1 m5900 KD1 m7', 'EV6 S141D1 m5900 KD1 m7'],
  ['Rv 80', 'RV80'],
  ['1841 KV1010', '1841 KV1010'],
  ['BODOVEGEN', 'Bodøveien'],
  ['folla', 'Follaveien'],
])('"%s" finds %s', async (text, label) => {
  expect(await searchRoads(text)).toMatchObject([{label}]);
});

test('a reference resolves to its position', async () => {
  const [result] = await searchRoads('E6 S141 D1 m4200');

  expect(getDistanceM(result, getE6Coordinate(4200))).toBeLessThan(0.5);
});

test('a road resolves to its point nearest to the origin', async () => {
  const [result] = await searchRoads('Rv80', getE6Coordinate(800, -3400));

  expect(getDistanceM(result, getRv80Coordinate(3400))).toBeLessThan(5);
});

test('a metre beyond the section reports the range', async () => {
  const [result] = await searchRoads('E6 S141 m7000');

  expect(result.outOfRange).toEqual({
    requestedMetre: 7000,
    fromMetre: 0,
    toMetre: 6000,
  });
});

test.each(['KV1010', 'KV1010 S1D1 m50', 'sjøgata'])(
  '"%s" lists each municipality, nearest first',
  async text => {
    const results = await searchRoads(text, BODO);

    expect(results.map(result => result.municipalityName)).toEqual([
      'Bodø',
      'Fauske',
    ]);
  },
);

test('a municipality after a road name narrows the search', async () => {
  const results = await searchRoads('sjøgata fauske', BODO);

  expect(results).toMatchObject([{municipalityName: 'Fauske'}]);
});

test.each(['%', '_', "'; DROP TABLE road_segments", '🚜', 'E6 S9 m1', 'Fv17'])(
  '"%s" finds nothing',
  async text => {
    expect(await searchRoads(text)).toEqual([]);
  },
);
