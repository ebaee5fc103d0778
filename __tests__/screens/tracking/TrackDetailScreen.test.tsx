import {screen} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../utils/time';
import {setOnline} from '../../support/appEvents';
import {getMapProps} from '../../support/mapDriver';
import {
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {addPhone, type SignedInApp} from '../../support/testApp';
import {
  driveOnE6,
  recordTrack,
  startTrack,
  stopTrack,
} from '../../support/tracking';
import {renderTrackingTab} from '../../support/trackingDriver';
import {pressButton, selectOption} from '../../support/userActions';

async function openTrack(app: SignedInApp): Promise<void> {
  await renderTrackingTab(app);
  await pressButton('History');
  await pressButton(/E6 north/);
  await screen.findByLabelText('Start of track');
}

test('the date filter includes a night that ends on the chosen day', async () => {
  const app = await launchAppWithRoadData();
  const now = app.clock.now();
  await recordTrack(app, {name: 'Day before'});
  app.clock.setTime(now + 12 * HOUR_MS);
  await startTrack(app, {name: 'Night shift'});
  app.clock.setTime(now + DAY_MS);
  await stopTrack(app);
  await renderTrackingTab(app);

  await pressButton('History');
  await pressButton(/Any date/);
  await selectOption('Today');

  expect(await screen.findByText('1 track · 0 m')).toBeVisible();
  expect(screen.getByText('Night shift')).toBeVisible();
  expect(screen.queryByText('Day before')).toBeNull();
});

test('a tunnel is dashed, listed between the stretches and reported on its own', async () => {
  const app = await launchAppWithRoadData();
  await startTrack(app);
  await driveOnE6(app, 0, 240);
  await app.clock.advance(2 * MINUTE_MS);
  await driveOnE6(app, 1740, 1980);
  await stopTrack(app);

  await openTrack(app);

  expect(
    getMapProps().polylines.filter(line => line.dashPatternDp),
  ).toHaveLength(1);
  expect(
    screen.getAllByText(/^EV6|^No GPS signal/).map(text => text.props.children),
  ).toEqual(['EV6 S141D1 m0–240', 'No GPS signal', 'EV6 S141D1 m1740–1980']);
  expect(screen.getByText(/^1.5 km without GPS signal/)).toBeVisible();
});

test('only the registrations made while recording are on the map', async () => {
  const app = await launchAppWithRoadData();
  await createRegistration(app);
  await app.clock.advance(MINUTE_MS);
  await startTrack(app);
  await driveOnE6(app, 0, 240);
  const registrationId = await createRegistration(app);
  await stopTrack(app);

  await openTrack(app);

  const markerIds = getMapProps().markers.map(({id}) => id);
  expect(markerIds.sort()).toEqual([
    registrationId,
    'track-end',
    'track-start',
  ]);
});

test('a change of project made offline is pending until it is sent', async () => {
  const app = await launchAppWithRoadData();
  await recordTrack(app);
  const projectId = await createProject(app, {name: 'Winter contract'});
  app.phone.network.setOnline(false);
  await openTrack(app);

  await pressButton(/No project/);
  await selectOption(/Winter contract/);
  expect(await screen.findByText('Pending')).toBeVisible();
  await setOnline(app, true);

  expect(await screen.findByText('Synced')).toBeVisible();
  expect(app.server.tracks.listRecords()).toMatchObject([{projectId}]);
});

test('a deleted track leaves the history and the server', async () => {
  const app = await launchAppWithRoadData();
  await recordTrack(app);
  await openTrack(app);

  await pressButton('Delete track');
  await pressButton('Delete track');

  expect(await screen.findByText('No tracks yet')).toBeVisible();
  expect(app.server.tracks.listRecords()).toMatchObject([{deleted: true}]);
});

describe('a supervisor', () => {
  async function renderSupervisorApp(): Promise<SignedInApp> {
    const app = await launchAppWithRoadData();
    await recordTrack(app);
    const user = app.server.accounts.createUser({
      role: 'supervisor',
      orgId: app.user.orgId,
    });
    return renderTrackingTab(
      await launchAppWithRoadData(addPhone({...app, user})),
    );
  }

  test('reads tracks and can neither start nor change one', async () => {
    await renderSupervisorApp();
    expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();

    await pressButton(/E6 north/);

    expect(await screen.findByText('EV6 S141D1 m0–240')).toBeVisible();
    expect(
      screen.queryByRole('button', {name: /Delete track|No project/}),
    ).toBeNull();
  });

  test('sees the figures offline, and the map when the connection returns', async () => {
    const {phone} = await renderSupervisorApp();
    await actAsync(() => phone.network.setOnline(false));
    await pressButton(/E6 north/);
    expect(await screen.findByText('The map needs a connection')).toBeVisible();
    expect(screen.getByLabelText('Distance: 240 m')).toBeVisible();

    await actAsync(() => phone.network.setOnline(true));

    expect(await screen.findByLabelText('Start of track')).toBeVisible();
  });
});
