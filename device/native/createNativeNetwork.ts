import NetInfo from '@react-native-community/netinfo';
import {ObservableValue} from '../../utils/ObservableValue';
import type {Network} from '../Network';

export function createNativeNetwork(): Network {
  const isOnline = new ObservableValue(true);
  // The default reachability check polls a Google server on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) =>
    isOnline.set(isConnected ?? true),
  );
  return {isOnline: isOnline.get, subscribe: isOnline.subscribe};
}
