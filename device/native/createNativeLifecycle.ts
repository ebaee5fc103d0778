import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';
import {ObservableValue} from '../../utils/ObservableValue';
import type {AppLifecycle} from '../AppLifecycle';

/** iOS reports `inactive` while a system dialog covers a visible app. */
function isVisible(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createNativeLifecycle(): AppLifecycle {
  const isForeground = new ObservableValue(isVisible(AppState.currentState));
  AppState.addEventListener('change', state =>
    isForeground.set(isVisible(state)),
  );
  return {
    isForeground: isForeground.get,
    subscribe: isForeground.subscribe,
  };
}
