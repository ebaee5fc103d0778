import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {getTileAt} from '../../../models/mapTile';
import {
  loadStoredMap,
  MAX_ROAD_POLYLINE_COUNT,
} from '../../../services/map/loadStoredMap';
import {getTilePath} from '../../../services/map/tileFiles';
import {buildSegment} from '../../support/roadBuilders';
import {launchApp, type TestApp} from '../../support/testApp';

const TILE = getTileAt(getE6Coordinate(250), 16);

function loadLightMap({services}: TestApp, segments = [buildSegment()]) {
  const network = {findSegmentsInBounds: async () => segments};
  return loadStoredMap({cache: services.map.cache, network}, 'light', {
    northWest: TILE,
    southEast: TILE,
  });
}

test('draws no road over a cached tile', async () => {
  const app = await launchApp();
  await app.phone.fileSystem.writeBase64(getTilePath('light', TILE), 'AAAA');

  expect(await loadLightMap(app)).toBeNull();
});

test('draws roads where only the other theme has a tile', async () => {
  const app = await launchApp();
  await app.phone.fileSystem.writeBase64(getTilePath('dark', TILE), 'AAAA');

  expect((await loadLightMap(app))?.roads).toHaveLength(1);
});

test('keeps the main road when a town exceeds the overlay limit', async () => {
  const streets = Array.from({length: 1000}, (_, index) =>
    buildSegment({id: `street-${index}`, roadCategory: 'K'}),
  );

  const storedMap = await loadLightMap(await launchApp(), [
    ...streets,
    buildSegment(),
  ]);

  expect(storedMap?.roads).toHaveLength(MAX_ROAD_POLYLINE_COUNT / 2);
  expect(storedMap?.roads[0].roadClass).toBe('main');
});
