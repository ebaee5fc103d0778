import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {createFakeCameraView} from '../../dev/standIns/FakeCameraView';
import {flushPromises} from '../../dev/standIns/FakeClock';
import FakeDatePicker from '../../dev/standIns/FakeDatePicker';
import FakeMapView from '../../dev/standIns/FakeMapView';
import SvgGradient from '../../dev/standIns/SvgGradient';
import SvgLineChart from '../../dev/standIns/SvgLineChart';
import {createStore, type AppStore} from '../../redux/createStore';
import {
  launchApp,
  restartApp,
  type TestApp,
  type TestEnvironment,
} from './testApp';

const FRAME_MS = 16;
/** The store notifies React once per frame, and one query can mount the next. */
const SETTLING_FRAME_COUNT = 3;

// The timers of animations and lists then run only inside act().
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: [
      'setImmediate',
      'nextTick',
      'queueMicrotask',
      'Date',
      'performance',
    ],
  });
});

/** Runs `action` and lets the services and the screen react to it. */
export async function actAsync(
  action: () => unknown = () => {},
): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  for (let frame = 0; frame < SETTLING_FRAME_COUNT; frame++) {
    await act(async () => {
      jest.advanceTimersByTime(FRAME_MS);
      await flushPromises();
    });
  }
}

/** Renders the whole app on the services of `app`, by default a fresh install. */
export async function renderApp<Launched extends TestApp = TestApp>(
  app?: Launched,
): Promise<Launched & {store: AppStore}> {
  const launchedApp = app ?? ((await launchApp()) as Launched);
  const {services, phone} = launchedApp;
  const store = createStore(services);
  const components = {
    CameraView: createFakeCameraView(phone.fileSystem),
    DatePicker: FakeDatePicker,
    Gradient: SvgGradient,
    LineChart: SvgLineChart,
    MapView: FakeMapView,
  };
  const dependencies = {device: services.device, components};
  render(<App dependencies={dependencies} services={services} store={store} />);
  await actAsync();
  return {...launchedApp, store};
}

/** Kills the rendered app without notice, and renders its next launch. */
export async function renderRestartedApp(app: TestEnvironment) {
  app.phone.terminateApp();
  screen.unmount();
  return renderApp(await restartApp(app));
}
