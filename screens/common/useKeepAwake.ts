import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from './ServicesContext';

// During a transition, one screen can release after the next has acquired.
let holderCount = 0;

/** Keeps the display on while the enclosing screen is focused. */
export function useKeepAwake(isEnabled = true): void {
  const {system} = useServices().device;
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      holderCount++;
      system.setKeepAwake(true);
      return () => {
        holderCount--;
        system.setKeepAwake(holderCount > 0);
      };
    }, [isEnabled, system]),
  );
}
