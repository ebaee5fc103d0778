import {useEffect, useState} from 'react';
import {useDependencies} from './DependenciesContext';

/** Returns epoch milliseconds and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const {clock} = useDependencies().device;
  const [tickCount, setTickCount] = useState(0);

  useEffect(
    () => clock.setTimeout(() => setTickCount(tickCount + 1), intervalMs),
    [clock, intervalMs, tickCount],
  );

  return clock.now();
}
