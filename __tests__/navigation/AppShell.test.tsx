import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import * as OptionRowModule from '../../components/common/OptionRow';
import {createServices} from '../../services/createServices';
import {MINUTE_MS} from '../../utils/time';
import {setForeground} from '../support/appEvents';
import {getMapProps} from '../support/mapDriver';
import {actAsync, renderApp} from '../support/renderApp';
import {launchAppWithRoadData} from '../support/roadData';
import type {SignedInApp} from '../support/testApp';
import {driveOnE6, startTrack} from '../support/tracking';
import {pressStop} from '../support/trackingDriver';
import {openTab, pressButton, selectOption} from '../support/userActions';

let app: SignedInApp;

const getRecording = () =>
  app.userServices.tracking.recorder.state.get().recording;

async function openAppearanceSheet() {
  await openTab('Settings');
  await pressButton(/Appearance/);
}

beforeEach(async () => {
  app = await launchAppWithRoadData();
});

describe('after a render error in a sheet', () => {
  let spies: jest.SpyInstance[];

  beforeEach(async () => {
    spies = [
      jest.spyOn(console, 'error').mockReturnValue(),
      jest.spyOn(OptionRowModule, 'default').mockImplementation(() => {
        throw new Error('Render failed');
      }),
    ];
    await startTrack(app);
    await renderApp(app);
    await openAppearanceSheet();
    await screen.findByText('This screen stopped working');
  });

  afterEach(() => spies.forEach(spy => spy.mockRestore()));

  test('the track keeps recording', async () => {
    await actAsync(() => driveOnE6(app, 1000, 1120));

    expect(getRecording()?.track.pointCount).toBeGreaterThan(0);
  });

  test('the track can be stopped', async () => {
    await pressStop();

    expect(getRecording()).toBeNull();
  });

  test('the app returns to the Navigator', async () => {
    await pressButton('Back to start');

    expect(screen.getByRole('tab', {name: 'Navigator'})).toBeSelected();
  });
});

test('a start that failed on a locked keychain is repeated in the background', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockReturnValue();
  const services = createServices(app.phone.launchApp());
  app.phone.lifecycle.setForeground(false);
  app.phone.secureStore.isLocked = true;
  await renderApp({...app, services});
  await actAsync(() => app.clock.advance(MINUTE_MS));
  await screen.findByText('Vegmeter could not start');
  errorSpy.mockRestore();

  app.phone.secureStore.isLocked = false;
  await actAsync(() => app.clock.advance(MINUTE_MS));

  expect(services.session.current.get()?.needsSignIn).toBe(false);
});

describe('the elapsed time of a recording', () => {
  beforeEach(async () => {
    await startTrack(app);
    await renderApp(app);
    await setForeground(app, false);
    await actAsync(() => app.clock.advance(5000));
  });

  test('is not rendered in the background', () => {
    expect(screen.getByText(/00:00:00/)).toBeOnTheScreen();
  });

  test('is current on return to the foreground', async () => {
    await setForeground(app, true);

    expect(screen.getByText(/00:00:05/)).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  const screenReaderMock = jest.mocked(AccessibilityInfo.isScreenReaderEnabled);

  beforeEach(async () => {
    screenReaderMock.mockResolvedValue(true);
    await renderApp(app);
    await openAppearanceSheet();
  });

  afterEach(() => screenReaderMock.mockResolvedValue(false));

  test('a sheet hides the screen behind it', () => {
    expect(screen.queryByRole('tab', {name: 'Settings'})).toBeNull();
  });

  test('the screen is readable again after the sheet closes', async () => {
    await pressButton('Close');

    expect(screen.getByRole('tab', {name: 'Settings'})).toBeOnTheScreen();
  });
});

test('native views follow the appearance setting', async () => {
  await renderApp(app);
  await openAppearanceSheet();

  await selectOption('Dark');

  expect(app.phone.system.colorScheme).toBe('dark');
});

test('the map is told when another tab covers it', async () => {
  await renderApp(app);
  const {isVisible} = getMapProps();

  await openTab('Settings');

  const coveredMap = screen.getByTestId('map', {includeHiddenElements: true});
  expect([isVisible, coveredMap.props.isVisible]).toEqual([true, false]);
});
