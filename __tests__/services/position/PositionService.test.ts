import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import {getFreshFix, getFreshReference} from '../../../models/positionState';
import {failRoadReads, launchAppWithRoadData} from '../../support/roadData';
import {emitFixes} from '../../support/testApp';

async function startWatching() {
  const app = await launchAppWithRoadData();
  const {position} = app.services.roads;
  const listener = jest.fn();
  const unsubscribe = position.subscribe(listener);
  listener.mockClear();
  return {...app, position, listener, unsubscribe};
}

test('subscribers share one GPS watch', async () => {
  const {phone, position} = await startWatching();

  position.subscribe(() => {});

  expect(phone.geolocation.getWatcherCount()).toBe(1);
});

test('GPS stops with the last subscriber', async () => {
  const {phone, unsubscribe} = await startWatching();

  unsubscribe();

  expect(phone.geolocation.getWatcherCount()).toBe(0);
});

test('GPS stops in the background', async () => {
  const {phone} = await startWatching();

  phone.lifecycle.setForeground(false);

  expect(phone.geolocation.getWatcherCount()).toBe(0);
});

test('matches the latest of 5 Hz fixes once per second', async () => {
  const app = await startWatching();
  const fixes = Array.from({length: 10}, (_, index) =>
    getE6Coordinate(100 + index),
  );

  await emitFixes(app, fixes, 200);
  await app.clock.advance(1000);

  const metres = app.listener.mock.calls.map(
    ([state]) => getFreshReference(state)?.metre,
  );
  expect(metres).toEqual([100, 104, 109]);
});

test('a fix is fresh until it is 10 s old', async () => {
  const app = await startWatching();
  await emitFixes(app, [getE6Coordinate(100)]);

  await app.clock.advance(9999);

  expect(getFreshReference(app.position.getState())?.label).toBe(
    'EV6 S141D1 m100',
  );
});

test('reports the age of a stale fix each second', async () => {
  const app = await startWatching();
  await emitFixes(app, [getE6Coordinate(100)]);
  app.listener.mockClear();

  await app.clock.advance(11_000);

  expect(app.listener.mock.calls).toMatchObject([
    [{status: 'stale', ageS: 10}],
    [{status: 'stale', ageS: 11}],
  ]);
});

test('a fix goes stale while no timer runs', async () => {
  const app = await startWatching();
  await emitFixes(app, [getE6Coordinate(100)]);
  app.unsubscribe();

  await app.clock.advance(60_000);

  expect(getFreshReference(app.position.getState())).toBeNull();
});

test('an old fix from the system cache is stale', async () => {
  const app = await startWatching();

  await emitFixes(
    app,
    [{...getE6Coordinate(100), recordedAt: app.clock.now() - 120_000}],
    0,
  );

  expect(app.position.getState()).toMatchObject({status: 'stale', ageS: 120});
});

test('fixes are fresh when the device clock is ahead of GPS time', async () => {
  const app = await startWatching();
  const gpsTime = app.clock.now() - 120_000;

  await emitFixes(
    app,
    [0, 1000].map(offsetMs => ({
      ...getE6Coordinate(100),
      recordedAt: gpsTime + offsetMs,
    })),
  );

  expect(app.position.getState().status).toBe('fresh');
});

test('recovers when location services are switched on again', async () => {
  const app = await startWatching();

  app.phone.geolocation.setAvailable(false);
  await flushPromises();
  app.phone.geolocation.setAvailable(true);
  await emitFixes(app, [getE6Coordinate(100)]);

  expect(app.listener.mock.calls).toMatchObject([
    [{status: 'unavailable'}],
    [{status: 'fresh'}],
  ]);
});

test('keeps the coordinates when the road data cannot be read', async () => {
  const app = await startWatching();
  failRoadReads(app);

  await emitFixes(app, [getE6Coordinate(100)]);

  expect(getFreshFix(app.position.getState())).toMatchObject(
    getE6Coordinate(100),
  );
});
