import {useIsFocused} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import type {PositionState} from '../../models/positionState';
import {useServices} from '../common/ServicesContext';

/** Keeps GPS running, and renders on each fix, while the screen is focused. */
export function usePosition(): PositionState {
  const {position} = useServices().roads;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      isFocused ? position.subscribe(onChange) : () => {},
    [isFocused, position],
  );
  return useSyncExternalStore(subscribe, position.getState);
}
