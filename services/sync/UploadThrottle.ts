import type {Clock} from '../../device/Clock';
import {getRetryDelayMs} from '../../models/outbox';
import type {ApiError} from '../api/ApiError';

const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

/**
 * Pauses all uploads on `Retry-After` and on consecutive failures, so that a
 * long outbox is not sent item by item to a server that is down.
 */
export class UploadThrottle {
  private failureCount = 0;
  private pause = {startsAt: 0, endsAt: 0};

  constructor(private readonly clock: Clock) {}

  getRemainingPauseMs(): number {
    const now = this.clock.now();
    const isPaused = this.pause.startsAt <= now && now < this.pause.endsAt;
    return isPaused ? this.pause.endsAt - now : 0;
  }

  recordOutcome(error: ApiError | null): void {
    if (!error || error.isRejection) {
      this.reset();
      return;
    }
    this.failureCount += 1;
    if (
      error.retryAfterMs ||
      this.failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT
    ) {
      const now = this.clock.now();
      this.failureCount = 0;
      this.pause = {
        startsAt: now,
        endsAt: now + getRetryDelayMs(1, error.retryAfterMs),
      };
    }
  }

  reset(): void {
    this.failureCount = 0;
    this.pause = {startsAt: 0, endsAt: 0};
  }
}
