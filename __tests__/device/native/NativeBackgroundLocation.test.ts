import {AppState} from 'react-native';
import {requestNotifications} from 'react-native-permissions';
import {NativeBackgroundLocation} from '../../../device/native/NativeBackgroundLocation';
import type {PermissionStatus} from '../../../models/permission';
import {setPlatform} from './setPlatform';

jest.mock('react-native-permissions', () => ({
  requestNotifications: jest.fn(),
}));
jest.mock('react-native-background-geolocation', () => ({
  ActivityType: {OtherNavigation: 4},
  DesiredAccuracy: {High: -1},
  LocationFilterPolicy: {PassThrough: 0},
  LogLevel: {Off: 0},
  ready: jest.fn(async () => ({})),
  setConfig: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  changePace: jest.fn(),
  onLocation: jest.fn(),
  getLocations: jest.fn(),
  destroyLocation: jest.fn(),
  registerHeadlessTask: jest.fn(),
  deviceSettings: {
    isIgnoringBatteryOptimizations: async () => false,
    showIgnoreBatteryOptimizations: async () => ({action: 'battery'}),
    show: jest.fn(),
  },
}));

const library = jest.requireMock('react-native-background-geolocation');
const NOTIFICATION = {title: 'Sporing pågår', text: 'Rv80'};

function createAdapter(status: PermissionStatus = 'granted') {
  return new NativeBackgroundLocation({checkPermission: async () => status});
}

async function getStartConfig(status?: PermissionStatus) {
  await createAdapter(status).start(NOTIFICATION);
  return library.setConfig.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

test('records every fix unfiltered', async () => {
  expect(await getStartConfig()).toMatchObject({
    geolocation: {
      distanceFilter: 0,
      locationUpdateInterval: 1000,
      allowIdenticalLocations: true,
      filter: {policy: library.LocationFilterPolicy.PassThrough},
    },
  });
});

test('keeps recording while the vehicle is stationary', async () => {
  expect(await getStartConfig()).toMatchObject({
    geolocation: {pausesLocationUpdatesAutomatically: false},
    activity: {disableStopDetection: true},
  });
});

test('keeps recording and buffering after termination and reboot', async () => {
  expect(await getStartConfig()).toMatchObject({
    app: {stopOnTerminate: false, startOnBoot: true, enableHeadless: true},
    persistence: {maxDaysToPersist: 365},
  });
});

test('shows the given notification texts', async () => {
  expect((await getStartConfig()).app.notification).toMatchObject(NOTIFICATION);
});

test.each([
  ['granted', 'Always'],
  ['blocked', 'WhenInUse'],
] as const)(
  'with background location %s, requires %s',
  async (status, expected) => {
    const config = await getStartConfig(status);

    expect(config.geolocation.locationAuthorizationRequest).toBe(expected);
  },
);

test('calls ready once per launch, without a reset', async () => {
  const adapter = createAdapter();

  adapter.initialize();
  await adapter.start(NOTIFICATION);
  await adapter.stop();

  expect(library.ready.mock.calls).toEqual([[{reset: false}]]);
});

test('switches to the moving state after start', async () => {
  await createAdapter().start(NOTIFICATION);

  expect(library.changePace).toHaveBeenCalledWith(true);
  expect(library.changePace.mock.invocationCallOrder[0]).toBeGreaterThan(
    library.start.mock.invocationCallOrder[0],
  );
});

test.each([
  ['android', 'active', 1],
  ['android', 'background', 0],
  ['ios', 'active', 0],
] as const)(
  'on %s in the %s state, requests notifications %i times',
  async (platform, state, expectedCount) => {
    setPlatform(platform);
    AppState.currentState = state;

    await createAdapter().start(NOTIFICATION);

    expect(requestNotifications).toHaveBeenCalledTimes(expectedCount);
  },
);

test('reads at most maxCount fixes, with their ids', async () => {
  library.getLocations.mockResolvedValue([
    {uuid: 'a', coords: {}, timestamp: 0},
  ]);

  const fixes = await createAdapter().readFixes(100);

  expect(library.getLocations).toHaveBeenCalledWith({limit: 100});
  expect(fixes.map(fix => fix.id)).toEqual(['a']);
});

test('deletes only the named fixes', async () => {
  await createAdapter().deleteFixes(['a', 'b']);

  expect(library.destroyLocation.mock.calls).toEqual([['a'], ['b']]);
});

test('notifies subscribers of a fix', () => {
  const listener = jest.fn();
  createAdapter().subscribe(listener);

  library.onLocation.mock.lastCall[0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a headless fix notifies subscribers and then awaits the task', async () => {
  const adapter = createAdapter();
  const events: string[] = [];
  adapter.subscribe(() => events.push('fix'));
  adapter.registerHeadlessTask(async () => {
    await new Promise(resolve => setImmediate(resolve));
    events.push('task');
  });

  await library.registerHeadlessTask.mock.lastCall[0]({name: 'location'});

  expect(events).toEqual(['fix', 'task']);
});

test.each([
  ['android', true],
  ['ios', false],
] as const)(
  'reports the default battery restriction on %s as %s',
  async (platform, expected) => {
    setPlatform(platform);

    expect(await createAdapter().isBatteryRestricted()).toBe(expected);
  },
);

test('opens the battery optimisation settings', async () => {
  await createAdapter().openBatterySettings();

  expect(library.deviceSettings.show).toHaveBeenCalledWith({action: 'battery'});
});
