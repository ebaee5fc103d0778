import {useCallback, useSyncExternalStore} from 'react';
import {useDependencies} from './DependenciesContext';

export function useIsForeground(): boolean {
  const {lifecycle} = useDependencies().device;
  return useSyncExternalStore(
    useCallback(listener => lifecycle.subscribe(listener), [lifecycle]),
    () => lifecycle.isForeground(),
  );
}
