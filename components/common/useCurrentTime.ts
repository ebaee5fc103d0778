import {useEffect, useState} from 'react';
import {useDependencies} from './DependenciesContext';
import {useIsForeground} from './useIsForeground';

/**
 * Returns epoch milliseconds and renders again every `intervalMs`, except in
 * the background, where a recording keeps timers running for hours.
 */
export function useCurrentTime(intervalMs: number): number {
  const {clock} = useDependencies().device;
  const isForeground = useIsForeground();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (isForeground) {
      return clock.setTimeout(() => setTickCount(tickCount + 1), intervalMs);
    }
  }, [clock, intervalMs, isForeground, tickCount]);

  return clock.now();
}
