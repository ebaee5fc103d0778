import {screen} from '@testing-library/react-native';
import {getMapProps} from '../../support/mapDriver';
import {createProject} from '../../support/registrationBuilders';
import {actAsync} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {restartApp} from '../../support/testApp';
import {driveOnE6, recordTrack, startTrack} from '../../support/tracking';
import {renderTrackingTab} from '../../support/trackingDriver';
import {pressButton, selectOption} from '../../support/userActions';

async function launchAppWithRoute(directionRule: 'each' | 'either' = 'either') {
  const app = await launchAppWithRoadData();
  const projectId = await createProject(app);
  const route = app.server.createMaintenanceRoute(app.user.orgId, {
    projectId,
    directionRule,
  });
  await app.userServices.sync.syncNow();
  return {app, route};
}

async function renderOfflineDrive(toMetre: number, directionRule?: 'each') {
  const {app, route} = await launchAppWithRoute(directionRule);
  app.phone.network.setOnline(false);
  await startTrack(app, {maintenanceRouteId: route.id});
  await driveOnE6(app, 0, toMetre);
  return renderTrackingTab(await restartApp(app));
}

async function pickRoute() {
  await pressButton('Start');
  await pressButton('Pick a stretch');
  await selectOption(/Route 1/);
}

test('a picked route gives the track its name, activity and project', async () => {
  const {app, route} = await launchAppWithRoute();
  await renderTrackingTab(app);

  await pickRoute();
  await pressButton('Start tracking');

  expect(app.server.tracks.listRecords()).toMatchObject([
    {
      name: 'Route 1',
      activity: 'salting',
      maintenanceRouteId: route.id,
      projectId: route.projectId,
    },
  ]);
});

test('the form warns of an activity that the route does not count', async () => {
  await renderTrackingTab((await launchAppWithRoute()).app);
  await pickRoute();

  await selectOption('Transport');

  expect(
    await screen.findByText('Only “Salting” counts towards this route.'),
  ).toBeVisible();
});

test('a deleted route is no longer offered, even after it was driven', async () => {
  const {app, route} = await launchAppWithRoute();
  await recordTrack(app, {name: route.name, maintenanceRouteId: route.id});
  await recordTrack(app, {name: 'E6 north'});
  app.server.maintenanceRoutes.patchRecord(route.id, {deleted: true});
  await app.userServices.sync.syncNow();
  await renderTrackingTab(app);

  await pressButton(/E6 north/);
  await pressButton('Pick a stretch');

  expect(screen.queryByRole('radio', {name: /Route 1/})).toBeNull();
});

test('the map follows what is covered and what is left, offline and after a restart', async () => {
  const app = await renderOfflineDrive(120);

  await actAsync(() => driveOnE6(app, 132, 240));

  expect(await screen.findByText('41% · 350 m left')).toBeVisible();
  expect(getMapProps().polylines.map(({id}) => id)).toEqual(
    expect.arrayContaining(['covered-0', 'remaining-250']),
  );
});

test('Stop names each missed stretch and its direction', async () => {
  await renderOfflineDrive(240, 'each');

  await pressButton('Stop');

  expect(await screen.findByText('EV6 S141D1 m250–600')).toBeOnTheScreen();
  expect(screen.getByText('EV6 S141D1 m0–250')).toBeOnTheScreen();
  expect(
    screen.getByText('250 m · Not driven against the metres'),
  ).toBeOnTheScreen();
});

test('Stop confirms a route that is wholly covered', async () => {
  await renderOfflineDrive(588);

  await pressButton('Stop');

  expect(
    await screen.findByText('This track covers the whole route.'),
  ).toBeOnTheScreen();
});
