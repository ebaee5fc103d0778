import {useEffect, useEffectEvent, useState} from 'react';
import {type PositionState, STALE_FIX_AGE_MS} from '../../models/positionState';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import {useServices} from '../common/ServicesContext';

/**
 * Passes on a fix that arrives within `STALE_FIX_AGE_MS`, because GPS needs a
 * moment to start. A later one can be far away, as after a tunnel. Returns
 * whether it is still waiting.
 */
export function useEarlyFix(
  isNeeded: boolean,
  onFix: (location: RecordLocation) => void,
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
    const handlePosition = (state: PositionState) => {
      const location = getFreshLocation(state);
      if (state.status === 'unavailable' || clock.now() >= deadline) {
        setHasEnded(true);
      } else if (location) {
        handleFix(location);
      }
    };
    const cancelTimeout = clock.setTimeout(
      () => setHasEnded(true),
      STALE_FIX_AGE_MS,
    );
    const unsubscribe = position.subscribe(handlePosition);
    handlePosition(position.getState());
    return () => {
      cancelTimeout();
      unsubscribe();
    };
  }, [clock, isWaiting, position]);

  return isWaiting;
}
