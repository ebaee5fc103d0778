import type {Device} from '../../device/Dependencies';
import type {Fix} from '../../models/position';
import type {Unsubscribe} from '../../utils/EventEmitter';
import {SECOND_MS} from '../../utils/time';
import {Timer} from '../Timer';

const MIN_FIX_INTERVAL_MS = SECOND_MS;

interface FixListeners {
  /** `measuredAt` is on the device clock, which can differ from GPS time. */
  onFix(fix: Fix, measuredAt: number): Promise<void>;
  onUnavailable(): void;
}

/**
 * Passes on the latest fix at most once per second, and never before the
 * previous `onFix` has settled.
 */
export function watchFixes(
  {clock, geolocation}: Pick<Device, 'clock' | 'geolocation'>,
  {onFix, onUnavailable}: FixListeners,
): Unsubscribe {
  const intervalTimer = new Timer(clock, deliverPendingFix);
  let pending: {fix: Fix; measuredAt: number} | null = null;
  let deliveredFix: Fix | null = null;
  let isDelivering = false;

  // Waiting for the timer alone would add its lateness to every 1 Hz fix.
  function isDue({recordedAt}: Fix): boolean {
    return (
      !intervalTimer.isActive ||
      recordedAt - (deliveredFix?.recordedAt ?? 0) >= MIN_FIX_INTERVAL_MS
    );
  }

  async function deliverPendingFix(): Promise<void> {
    if (!pending || isDelivering || !isDue(pending.fix)) {
      return;
    }
    const {fix, measuredAt} = pending;
    pending = null;
    deliveredFix = fix;
    intervalTimer.start(MIN_FIX_INTERVAL_MS);
    isDelivering = true;
    await onFix(fix, measuredAt).finally(() => {
      isDelivering = false;
    });
    deliverPendingFix();
  }

  function receiveFix(fix: Fix): void {
    // The first fix of a watch can be an old one from the system's cache.
    const measuredAt = deliveredFix
      ? clock.now()
      : Math.min(fix.recordedAt, clock.now());
    pending = {fix, measuredAt};
    deliverPendingFix();
  }

  const stopWatch = geolocation.watchPosition(receiveFix, () => {
    pending = null;
    onUnavailable();
  });
  return () => {
    pending = null;
    intervalTimer.cancel();
    stopWatch();
  };
}
