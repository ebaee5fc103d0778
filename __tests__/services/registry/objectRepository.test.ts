import fc from 'fast-check';
import en from '../../../locales/en/registry';
import nb from '../../../locales/nb/registry';
import {
  getDistanceM,
  isInBounds,
  offsetCoordinate,
} from '../../../models/geometry';
import {getRegion} from '../../../models/mapCamera';
import {OBJECT_KINDS, type ObjectFilter} from '../../../models/registryObject';
import serverKinds from '../../../server/registry/object_kinds.json';
import {listRegistryClusters} from '../../../services/database/repositories/objectClusterRepository';
import {listObjects} from '../../../services/database/repositories/objectRepository';
import {searchStoredData} from '../../../services/search/searchStoredData';
import {launchSignedInApp, type SignedInApp} from '../../support/testApp';
import {createCulvert} from '../../support/workOrders';

const CENTER = {lat: 67.25, lon: 15.4};

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
});

async function listNames(filter: ObjectFilter) {
  await app.userServices.sync.syncNow();
  return (
    await listObjects(app.userServices.database, filter, {
      origin: null,
      limit: 50,
    })
  ).map(object => object.name);
}

/** Dense near `CENTER` and sparse up to 10 km from it. */
function sampleCoordinates(numRuns: number, seed: number) {
  const offset = fc.noBias(
    fc.tuple(fc.integer({min: 0, max: 1000}), fc.integer({min: 0, max: 359})),
  );
  return fc
    .sample(offset, {numRuns, seed})
    .map(([step, bearingDeg]) =>
      offsetCoordinate(CENTER, step ** 2 / 100, bearingDeg),
    );
}

async function storeScatteredObjects() {
  const objects = sampleCoordinates(400, 1).map((coordinate, index) =>
    createCulvert(app, index, {
      ...coordinate,
      kind: index % 4 ? 'culvert' : 'manhole',
    }),
  );
  await app.userServices.sync.syncNow();
  return objects;
}

test("the kinds and their names equal the server's", () => {
  expect(serverKinds).toMatchObject(
    OBJECT_KINDS.map(key => ({
      key,
      nameEn: en.kinds[key],
      nameNb: nb.kinds[key],
    })),
  );
});

test.each([
  ['', ['Culvert 4219', 'Sjøvegen 100%']],
  ['CULV 42', ['Culvert 4219']],
  ['stikkrenne', ['Culvert 4219']],
  ['ev6 s141d1 m42', ['Culvert 4219']],
  ['77001', ['Culvert 4219']],
  ['sjoveien', ['Sjøvegen 100%']],
  ['grit', ['Sjøvegen 100%']],
  ['219', []],
  ['culvert grit', []],
  ['%', []],
  ["' OR 1 --", []],
])('a search for "%s" finds %j', async (text, expectedNames) => {
  createCulvert(app, 100, {
    name: 'Sjøvegen 100%',
    kind: 'Grit bin',
    roadRef: null,
  });
  createCulvert(app, 4219, {externalId: '77001'});

  expect(await listNames({text})).toEqual(expectedNames);
});

test.each([
  ['', ['Inlet']],
  ['inlet', ['Inlet']],
  ['outlet', []],
])(
  'after a pulled rename and deletion, a search for "%s" finds %j',
  async (text, expectedNames) => {
    const [renamed, deleted] = [1, 2].map(metre =>
      createCulvert(app, metre, {name: 'Outlet'}),
    );
    await app.userServices.sync.syncNow();

    app.server.objects.patchRecord(renamed.id, {name: 'Inlet'});
    app.server.supervisor.deleteObject({objectId: deleted.id});

    expect(await listNames({text})).toEqual(expectedNames);
  },
);

test('a search with over 2,000 matches starts with the nearest one', async () => {
  const culverts = Array.from({length: 2100}, (_, metre) =>
    createCulvert(app, metre),
  );
  const manhole = createCulvert(app, 2200, {name: 'Trap', kind: 'manhole'});
  await app.userServices.sync.syncNow();

  const objects = await listObjects(
    app.userServices.database,
    {text: 'culvert'},
    {origin: manhole, limit: 1},
  );

  expect(objects).toMatchObject([{id: culverts[2099].id}]);
});

test("the Navigator's offline search finds objects", async () => {
  const {id, lat, lon} = createCulvert(app, 4219);
  await app.userServices.sync.syncNow();

  const results = await searchStoredData(app.userServices, {
    text: 'culvert 42',
    origin: null,
  });

  expect(results).toMatchObject([
    {
      kind: 'object',
      id,
      lat,
      lon,
      label: 'Culvert 4219',
      detail: 'EV6 S141D1 m4219',
    },
  ]);
});

test.each([0, 20_000, 100_000])(
  '%i m from the registry, the nearest objects are those of an exhaustive search',
  async offsetM => {
    const manholes = (await storeScatteredObjects()).filter(
      ({kind}) => kind === 'manhole',
    );
    const origins = sampleCoordinates(40, 2).map((coordinate, index) =>
      offsetCoordinate(coordinate, offsetM, 9 * index),
    );

    for (const origin of origins) {
      const nearest = await listObjects(
        app.userServices.database,
        {kind: 'manhole'},
        {origin, limit: 5},
      );

      const expectedM = manholes
        .map(object => getDistanceM(origin, object))
        .sort((first, second) => first - second);
      expect(
        nearest.map(
          (object, index) =>
            (getDistanceM(origin, object) + 1) / (expectedM[index] + 1),
        ),
      ).toEqual(Array(5).fill(expect.closeTo(1, 2)));
    }
  },
);

test.each([4, 8.5, 10])(
  'at zoom %d, the clusters on a tablet count each object of a kind once',
  async zoom => {
    await storeScatteredObjects();
    const region = getRegion(
      {center: CENTER, zoom},
      {width: 1366, height: 1024},
    );

    const clusters = await listRegistryClusters(
      app.userServices.database,
      region,
      'manhole',
    );

    expect(
      clusters.reduce((sum, cluster) => sum + cluster.objectCount, 0),
    ).toBe(100);
  },
);

test.each([13, 16, 19])(
  'at zoom %d, the clusters cover the objects in view and omit distant ones',
  async zoom => {
    const objects = await storeScatteredObjects();
    const getView = (marginDp: number) =>
      getRegion(
        {center: CENTER, zoom},
        {width: 390 + 2 * marginDp, height: 700 + 2 * marginDp},
      );
    const countObjectsInView = (marginDp: number) =>
      objects.filter(object => isInBounds(object, getView(marginDp).bounds))
        .length;

    const clusters = await listRegistryClusters(
      app.userServices.database,
      getView(0),
      null,
    );

    const objectCount = clusters.reduce(
      (sum, cluster) => sum + cluster.objectCount,
      0,
    );
    expect(objectCount).toBeGreaterThanOrEqual(countObjectsInView(0));
    expect(objectCount).toBeLessThanOrEqual(countObjectsInView(64));
  },
);
