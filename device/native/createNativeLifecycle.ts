import {AppState} from 'react-native';
import type {AppStateStatus} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';
import {ObservableFlag} from './ObservableFlag';

/** iOS reports `inactive` while a system dialog covers a visible app. */
function isVisible(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createNativeLifecycle(): AppLifecycle {
  const foregroundFlag = new ObservableFlag(isVisible(AppState.currentState));
  AppState.addEventListener('change', state =>
    foregroundFlag.setValue(isVisible(state)),
  );
  return {
    isForeground: foregroundFlag.getValue,
    subscribe: foregroundFlag.subscribe,
  };
}
