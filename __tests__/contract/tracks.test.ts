import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import type {Schemas} from '../../services/api/types';
import {formatIsoTime, SECOND_MS} from '../../utils/time';
import {backend} from '../support/backend';
import {TRACK_SETUP} from '../support/tracking';

type Batch = Schemas['TrackBatchRequest'];

const getTime = (timeS: number) =>
  formatIsoTime(Date.parse('2027-01-05T20:00Z') + timeS * SECOND_MS);

// 50 m, a gap of 650 m, and 50 m.
const POINTS = [0, 5, 70, 75].map((timeS, seq) => ({
  ...getE6Coordinate(10 * timeS),
  seq,
  accuracyM: 4,
  speedMps: 10,
  recordedAt: getTime(timeS),
  roadRef: `EV6 S141D1 m${10 * timeS}`,
}));

function buildBatch(overrides?: Partial<Batch>): Batch {
  return {
    ...TRACK_SETUP,
    id: crypto.randomUUID(),
    projectId: null,
    roadDataVersions: [],
    startedAt: getTime(0),
    stoppedAt: getTime(80),
    finalPointCount: POINTS.length,
    points: POINTS,
    ...overrides,
  };
}

async function uploadTrack(overrides?: Partial<Batch>) {
  const driver = await backend.createAccount();
  const batch = buildBatch(overrides);
  return {
    ...driver,
    batch,
    response: await driver.client.post('/tracks', batch),
  };
}

test('a repeated batch answers with the totals of its points', async () => {
  const {client, batch} = await uploadTrack();

  const {data} = await client.post('/tracks', batch);

  expect(data).toMatchObject({
    id: batch.id,
    state: 'synced',
    pointCount: 4,
    distanceM: expect.closeTo(750, 0),
    gapCount: 1,
    gapDistanceM: expect.closeTo(650, 0),
    maxSpeedMps: 10,
  });
});

test('pointCount is the first missing seq', async () => {
  const {response} = await uploadTrack({points: [POINTS[0], POINTS[2]]});

  expect(response.data).toMatchObject({state: 'stopped', pointCount: 1});
});

test('a batch of 1,001 points is refused', async () => {
  const {response} = await uploadTrack({points: Array(1001).fill(POINTS[0])});

  expect([response.status, response.data.code]).toEqual([
    400,
    'validation_error',
  ]);
});

test('a revoked licence allows the upload', async () => {
  const {client} = await backend.createAccount({licenceStatus: 'revoked'});

  expect((await client.post('/tracks', buildBatch())).status).toBe(200);
});

test('the detail has legs, ranges and speeds', async () => {
  const {client, batch} = await uploadTrack();

  const {data} = await client.get(`/tracks/${batch.id}`);

  expect(data).toMatchObject({
    legs: [{isGap: false}, {isGap: true}, {isGap: false}],
    ranges: [
      {stretchLabel: 'EV6 S141D1', fromMetre: 0, toMetre: 50},
      {stretchLabel: 'EV6 S141D1', fromMetre: 700, toMetre: 750},
    ],
    speedsMps: [10, 10, ...Array(12).fill(null), 10, 10],
  });
});

test.each([
  ['field_worker', 0, 404],
  ['supervisor', 1, 200],
  ['client', 0, 404],
] as const)(
  'another %s pulls %i tracks and gets %i for the detail',
  async (role, expectedCount, expectedStatus) => {
    const {user, batch} = await uploadTrack();
    const {client} = await backend.createAccount({orgId: user.orgId, role});

    expect((await client.get('/tracks')).data.items).toHaveLength(
      expectedCount,
    );
    expect((await client.get(`/tracks/${batch.id}`)).status).toBe(
      expectedStatus,
    );
  },
);

test('a newer track interrupts one that is recording', async () => {
  const {client, batch} = await uploadTrack({
    stoppedAt: null,
    finalPointCount: null,
  });

  await client.post('/tracks', buildBatch({startedAt: getTime(1)}));

  expect((await client.get('/tracks')).data.items).toContainEqual(
    expect.objectContaining({id: batch.id, state: 'interrupted'}),
  );
});

test('a deleted track stays deleted after a late batch', async () => {
  const {client, batch, sendOutboxItem} = await uploadTrack();
  await sendOutboxItem({
    entity: 'track',
    entityId: batch.id,
    op: 'delete',
    payload: {},
  });

  const {data} = await client.post('/tracks', batch);

  expect(data).toMatchObject({id: batch.id, deleted: true});
});
