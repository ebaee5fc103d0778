import {useEffect, useEffectEvent, useState} from 'react';
import {
  isLowAccuracy,
  type PositionState,
  STALE_FIX_AGE_MS,
} from '../../models/positionState';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import {useServices} from '../common/ServicesContext';

/**
 * Passes on a fix that arrives within `STALE_FIX_AGE_MS`, because GPS needs a
 * moment to start. A later one can be far away, as after a tunnel. A fix of low
 * accuracy is used only if no better one follows. Returns whether it is waiting.
 */
export function useEarlyFix(
  isNeeded: boolean,
  onFix: (location: RecordLocation) => Promise<void>,
): boolean {
  const {clock} = useServices().device;
  const {position} = useServices().roads;
  const [hasEnded, setHasEnded] = useState(false);
  const isWaiting = isNeeded && !hasEnded;
  const handleFix = useEffectEvent(onFix);

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    // The timeout alone is not enough, because timers stop in the background.
    const deadline = clock.now() + STALE_FIX_AGE_MS;
    let coarseLocation: RecordLocation | null = null;
    const endWait = async () => {
      if (coarseLocation) {
        await handleFix(coarseLocation);
      }
      setHasEnded(true);
    };
    const handlePosition = (state: PositionState) => {
      const location = getFreshLocation(state);
      if (state.status === 'unavailable' || clock.now() >= deadline) {
        endWait();
      } else if (state.status === 'fresh' && isLowAccuracy(state.fix)) {
        coarseLocation = location;
      } else if (location) {
        handleFix(location);
      }
    };
    const cancelTimeout = clock.setTimeout(endWait, STALE_FIX_AGE_MS);
    const unsubscribe = position.subscribe(handlePosition);
    handlePosition(position.getState());
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [clock, isWaiting, position]);

  return isWaiting;
}
