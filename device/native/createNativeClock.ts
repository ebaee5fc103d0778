import type {BackgroundLocation} from '../BackgroundLocation';
import type {Clock} from '../Clock';

/**
 * Android suspends JavaScript timers in the background but still delivers
 * native events, so each background fix also runs the timeouts that are due.
 */
export function createNativeClock(
  backgroundLocation: Pick<BackgroundLocation, 'subscribe'>,
): Clock {
  return {
    now: () => Date.now(),

    setTimeout(callback, delayMs) {
      const dueAt = Date.now() + delayMs;
      const timerId = setTimeout(runCallback, delayMs);
      const unsubscribe = backgroundLocation.subscribe(() => {
        if (Date.now() >= dueAt) {
          runCallback();
        }
      });
      let isPending = true;

      function cancelTimeout(): void {
        isPending = false;
        clearTimeout(timerId);
        unsubscribe();
      }

      function runCallback(): void {
        if (isPending) {
          cancelTimeout();
          callback();
        }
      }

      return cancelTimeout;
    },
  };
}
