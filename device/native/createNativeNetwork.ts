import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../Network';
import {ObservableFlag} from './ObservableFlag';

export function createNativeNetwork(): Network {
  const onlineFlag = new ObservableFlag(true);
  // The default reachability check polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) =>
    onlineFlag.setValue(isConnected ?? true),
  );
  return {isOnline: onlineFlag.getValue, subscribe: onlineFlag.subscribe};
}
