import {AppState} from 'react-native';
import {createNativeLifecycle} from '../../../device/native/createNativeLifecycle';

test('starts in the background in a headless launch', () => {
  AppState.currentState = 'background';

  expect(createNativeLifecycle().isForeground()).toBe(false);
});

test.each([
  ['inactive', true],
  ['background', false],
] as const)('maps the state %s to isForeground %s', (state, expected) => {
  AppState.currentState = 'active';
  const lifecycle = createNativeLifecycle();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(lifecycle.isForeground()).toBe(expected);
});
