import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import type {Fix} from '../../models/position';
import {getLastFix, type PositionState} from '../../models/positionState';
import {useServices} from './ServicesContext';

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

/** The last fix when the screen opened. Later fixes do not change it. */
export function useInitialFix(): Fix | null {
  const {position} = useServices().roads;
  const [fix] = useState(() => getLastFix(position.getState()));
  return fix;
}

/** Keeps GPS running without rendering on each fix. */
export function useKeepGpsOn(): void {
  const {position} = useServices().roads;
  useEffect(() => position.subscribe(() => {}), [position]);
}
