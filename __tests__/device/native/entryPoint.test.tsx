import {render} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {runBackgroundTask} from '../../../services/runBackgroundTask';

const mockServices = {};
const mockBackgroundLocation = {
  initialize: jest.fn(),
  registerHeadlessTask: jest.fn(),
};

jest.mock('../../../App', () => () => null);
jest.mock('../../../device/native/createNativeDependencies', () => ({
  createNativeDependencies: () => ({
    device: {backgroundLocation: mockBackgroundLocation},
  }),
}));
jest.mock('../../../redux/createStore', () => ({createStore: jest.fn()}));
jest.mock('../../../services/createServices', () => ({
  createServices: () => mockServices,
}));
jest.mock('../../../services/runBackgroundTask', () => ({
  runBackgroundTask: jest.fn(),
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  require('../../../index');
});

test('initializes background location for each new Android activity', () => {
  const Root = registerComponent.mock.calls[0][1]();

  render(<Root />).unmount();
  render(<Root />);

  expect(mockBackgroundLocation.initialize).toHaveBeenCalledTimes(2);
});

test('runs the headless task with the shared services', async () => {
  await mockBackgroundLocation.registerHeadlessTask.mock.lastCall[0]();

  expect(jest.mocked(runBackgroundTask).mock.lastCall?.[0]).toBe(mockServices);
});
