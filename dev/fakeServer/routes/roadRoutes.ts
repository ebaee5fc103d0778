import {FakeRoadData} from '../FakeRoadData';
import {NORDLAND, TROMS} from '../roadFixture';
import type {ServerCore} from '../serverCore';
import {findRoute} from './findRoute';
import {searchRoads} from './searchRoads';

export interface RoadState {
  roads: FakeRoadData;
}

export function addRoadRoutes({router, getTimestamp}: ServerCore): RoadState {
  const roads = new FakeRoadData(getTimestamp);
  roads.publishArea(NORDLAND);
  roads.publishArea(TROMS);

  router.get('/roaddata/areas', () => roads.listAreas());
  router.get('/roaddata/areas/{code}/segments', ({params, query}) =>
    roads.getPage(params.code, Number(query.page ?? 1), query.version),
  );
  router.get('/search', ({query: {q, lat, lon}}) => ({
    results: searchRoads(roads, {
      text: q ?? '',
      origin: lat ? {lat: Number(lat), lon: Number(lon)} : null,
    }),
  }));
  router.get('/route', ({query}) =>
    findRoute(
      roads.listSegments(),
      {lat: Number(query.fromLat), lon: Number(query.fromLon)},
      {lat: Number(query.toLat), lon: Number(query.toLon)},
    ),
  );
  return {roads};
}
