import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {LIMITS} from '../../../models/limits';
import {setForeground} from '../../support/appEvents';
import {getMapProps} from '../../support/mapDriver';
import {actAsync, renderApp} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import {restartApp} from '../../support/testApp';
import {driveOnE6, recordTrack, startTrack} from '../../support/tracking';
import {pressStop, renderTrackingTab} from '../../support/trackingDriver';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../support/userActions';

async function launchRecordingApp() {
  const app = await launchAppWithRoadData();
  await startTrack(app);
  await driveOnE6(app, 0, 240);
  return app;
}

describe('before Start', () => {
  test('one tap repeats the last choices, also after a restart', async () => {
    const app = await launchAppWithRoadData();
    const choices = {
      name: 'Rv80 west',
      activity: 'salting',
      vehicleName: 'Truck 7',
    } as const;
    await recordTrack(app, choices);
    await renderTrackingTab(await restartApp(app));

    await pressButton('Start');

    expect(app.server.tracks.listRecords()[1]).toMatchObject({
      ...choices,
      state: 'recording',
    });
  });

  test('an earlier stretch can be picked, with another activity and vehicle', async () => {
    const app = await launchAppWithRoadData();
    await recordTrack(app, {name: 'Rv80 west'});
    await recordTrack(app, {name: 'E6 north'});
    await renderTrackingTab(app);

    await pressButton(/E6 north/);
    await pressButton('Pick a stretch');
    await selectOption(/Rv80 west/);
    await selectOption('Sanding');
    await enterText('Vehicle', ' Tractor 2 ');
    await pressButton('Save');

    expect(await screen.findByText('Rv80 west')).toBeVisible();
    expect(screen.getByText('Sanding · Tractor 2')).toBeVisible();
  });

  test('a stretch without a name does not start', async () => {
    const app = await renderTrackingTab();

    await pressButton('Start');
    await pressButton('Start tracking');

    expect(
      screen.getByText('Enter a name of at most 80 characters.'),
    ).toBeOnTheScreen();
    expect(app.phone.backgroundLocation.isStarted()).toBe(false);
  });

  test('closing the stretch form asks before it drops a typed name', async () => {
    await renderTrackingTab();
    await pressButton('Start');
    await enterText('Stretch name', 'Rv80 west');

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue('Rv80 west')).toBeOnTheScreen();
  });

  test('each missing permission is shown with its request', async () => {
    const app = await launchAppWithRoadData();
    app.phone.permissions.setStatuses({
      preciseLocation: 'requestable',
      backgroundLocation: 'requestable',
    });
    await renderTrackingTab(app);

    await pressButton(/Location is approximate/);
    await pressButton(/Background location is off/);

    expect(app.phone.permissions.requestedNames).toEqual([
      'preciseLocation',
      'backgroundLocation',
    ]);
  });

  test('a battery restriction is checked again after its settings', async () => {
    const app = await launchAppWithRoadData();
    const {backgroundLocation} = app.phone;
    backgroundLocation.hasBatteryRestriction = true;
    await renderTrackingTab(app);

    await pressButton(/Battery use is restricted/);
    await setForeground(app, false);
    backgroundLocation.hasBatteryRestriction = false;
    await setForeground(app, true);

    expect(backgroundLocation.batterySettingsOpenCount).toBe(1);
    expect(screen.queryByText('Battery use is restricted')).toBeNull();
  });

  test('a track that stopped at the point limit is explained', async () => {
    const app = await launchAppWithRoadData();
    const limit = jest.replaceProperty<Record<string, number>, string>(
      LIMITS,
      'pointsPerTrack',
      15,
    );
    await recordTrack(app);

    await renderTrackingTab(app);

    expect(
      await screen.findByText(/stopped at the limit of 15 points/),
    ).toBeVisible();
    limit.restore();
  });
});

describe('while recording', () => {
  test('the figures follow the drive', async () => {
    const app = await renderTrackingTab(await launchRecordingApp());

    await actAsync(() => driveOnE6(app, 252, 300));

    expect(screen.getByText('00:00:26')).toBeVisible();
    expect(screen.getByLabelText('0.3 km')).toBeVisible();
    expect(screen.getByLabelText('43 km/h')).toBeVisible();
    expect(screen.getByLabelText('25 points')).toBeVisible();
  });

  test('Stop asks first', async () => {
    const app = await renderTrackingTab(await launchRecordingApp());

    await pressButton('Stop');
    await pressButton('Keep recording');

    expect(app.phone.backgroundLocation.isStarted()).toBe(true);
  });

  test('the Navigator draws the line, and its indicator opens the tab', async () => {
    await renderApp(await launchRecordingApp());
    const line = getMapProps().polylines.find(({id}) => id === 'track-open');
    expect(line?.coordinates.at(-1)).toMatchObject(getE6Coordinate(240));

    await pressButton('00:00:21 · 240 m');

    expect(screen.getByRole('button', {name: 'Stop'})).toBeVisible();
  });

  describe('without background location', () => {
    const initialWindow = Dimensions.get('window');

    async function renderForegroundRecording() {
      const app = await launchRecordingApp();
      app.phone.permissions.setStatuses({backgroundLocation: 'blocked'});
      return renderTrackingTab(app);
    }

    afterEach(() => actAsync(() => Dimensions.set({window: initialWindow})));

    test('it records, with a warning', async () => {
      const app = await renderForegroundRecording();

      await actAsync(() => driveOnE6(app, 252, 252));

      expect(screen.getByLabelText('21 points')).toBeVisible();
      expect(screen.getByText('Records only with the app open.')).toBeVisible();
    });

    test('another tab keeps the screen on', async () => {
      const app = await renderForegroundRecording();

      await openTab('Settings');

      expect(app.phone.system.isKeptAwake).toBe(true);
    });

    test('with enlarged text, the warning is one line that opens the rest', async () => {
      Dimensions.set({
        window: {width: 390, height: 844, scale: 3, fontScale: 1.3},
      });
      await renderForegroundRecording();
      expect(screen.queryByText('Records only with the app open.')).toBeNull();

      await pressButton(/Background location is off/);

      expect(
        screen.getByText('Records only with the app open.'),
      ).toBeOnTheScreen();
    });
  });

  test('Stop stays in reach after the location permission is revoked', async () => {
    const app = await launchRecordingApp();
    app.phone.permissions.setStatuses({location: 'blocked'});

    await renderTrackingTab(app);

    expect(screen.getByText('Location is not allowed')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Stop'})).toBeVisible();
  });

  test('a full disk is reported until the waiting fixes are stored', async () => {
    const app = await renderTrackingTab(await launchRecordingApp());
    app.phone.disk.setFull(true);
    await actAsync(() => driveOnE6(app, 252, 264));

    app.phone.disk.setFull(false);
    await pressButton(/Points cannot be saved/);

    expect(screen.queryByText('Points cannot be saved')).toBeNull();
    expect(screen.getByLabelText('22 points')).toBeVisible();
  });

  test('the Licence Blocked screen stops and uploads the track', async () => {
    const app = await launchRecordingApp();
    app.server.accounts.setLicence(app.user.id, {status: 'revoked'});
    await app.userServices.licence.checkLicence();
    await renderApp(app);

    await pressStop();

    expect(app.server.tracks.listRecords()).toMatchObject([
      {state: 'synced', pointCount: 20},
    ]);
  });

  test('sign-out stops and uploads the track', async () => {
    const app = await renderTrackingTab(await launchRecordingApp());

    await openTab('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
    expect(app.server.tracks.listRecords()).toMatchObject([
      {state: 'synced', pointCount: 20},
    ]);
  });
});
