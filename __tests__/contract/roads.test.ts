import type {AxiosInstance} from 'axios';
import {getDistanceM} from '../../models/geometry';
import {decodePath, isInsideRing} from '../../models/path';
import type {Coordinate} from '../../models/position';
import {formatLabel} from '../../models/roadReference';
import {
  decodeSegment,
  getCoordinateAtMetre,
  type RoadSegment,
} from '../../models/roadSegment';
import type {Schemas} from '../../services/api/types';
import {backend} from '../support/backend';

let client: AxiosInstance;
let area: Schemas['RoadArea'];
let segment: RoadSegment;

function getPage(page: number, version = area.version) {
  return client.get<Schemas['SegmentPage']>(
    `/roaddata/areas/${area.areaCode}/segments`,
    {params: {page, version}},
  );
}

async function findFirstResult(text: string) {
  return (await client.get('/search', {params: {q: text}})).data.results[0];
}

function getRoute(from: Coordinate, to: Coordinate) {
  return client.get('/route', {
    params: {
      fromLat: from.lat,
      fromLon: from.lon,
      toLat: to.lat,
      toLon: to.lon,
    },
  });
}

beforeAll(async () => {
  ({client} = await backend.createAccount());
  [area] = (await client.get('/roaddata/areas')).data;
  const mainRoadSegment = (await getPage(1)).data.segments.find(
    ({roadCategory, trafficGroup, part, fromMetre, toMetre}) =>
      roadCategory === 'E' &&
      trafficGroup === 'K' &&
      !part &&
      toMetre - fromMetre > 50,
  );
  segment = decodeSegment(mainRoadSegment!, area.version);
});

test('the pages of an area hold segmentCount segments', async () => {
  const pages = await Promise.all(
    Array.from({length: area.pageCount}, (_, index) => getPage(index + 1)),
  );

  expect(pages.flatMap(({data}) => data.segments)).toHaveLength(
    area.segmentCount,
  );
});

test('the coverage of an area contains its roads', () => {
  const rings = area.coverage.map(decodePath);

  expect(rings.some(ring => isInsideRing(ring, segment.path[0]))).toBe(true);
});

test('a page after the last one is not found', async () => {
  expect((await getPage(area.pageCount + 1)).status).toBe(404);
});

test('an unknown version is gone', async () => {
  expect(await getPage(1, 'ffffffffffffffff')).toMatchObject({
    status: 410,
    data: {code: 'version_gone'},
  });
});

test('a reference resolves to the same position as on the phone', async () => {
  const metre = Math.round(segment.fromMetre) + 25;
  const label = formatLabel(segment, metre);

  const result = await findFirstResult(label);

  expect(result).toMatchObject({kind: 'reference', label, outOfRange: null});
  expect(
    getDistanceM(result, getCoordinateAtMetre(segment, metre)),
  ).toBeLessThan(1);
});

test('a metre beyond the section reports the range', async () => {
  const result = await findFirstResult(formatLabel(segment, 99_999));

  expect(result.outOfRange).toMatchObject({
    requestedMetre: 99_999,
    fromMetre: 0,
  });
});

test('a route ends at its destination', async () => {
  const destination = segment.path.at(-1)!;

  const {data} = await getRoute(segment.path[0], destination);

  expect(
    getDistanceM(decodePath(data.geometry).at(-1)!, destination),
  ).toBeLessThan(1);
});

test('a route to its own origin is still a line', async () => {
  const {data} = await getRoute(segment.path[0], segment.path[0]);

  expect(decodePath(data.geometry).length).toBeGreaterThanOrEqual(2);
});

test('a destination far from every road is refused', async () => {
  const response = await getRoute(segment.path[0], {lat: 66, lon: 5});

  expect(response).toMatchObject({
    status: 404,
    data: {code: 'destination_off_network'},
  });
});
