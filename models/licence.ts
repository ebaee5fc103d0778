import {DAY_MS} from '../utils/time';

const CHECK_INTERVAL_MS = DAY_MS;
const OFFLINE_WINDOW_MS = 7 * DAY_MS;
const WARNING_PERIOD_MS = 2 * DAY_MS;

/** The last successful licence check. Times are epoch milliseconds. */
export interface LicenceCheck {
  status: 'active' | 'expired' | 'revoked' | 'missing';
  reason: string;
  validUntil: number | null;
  /** By the device's clock, which the offline window is measured on. */
  checkedAt: number;
}

type BlockCause = 'expired' | 'revoked' | 'missing' | 'checkRequired';

export type LicenceAccess =
  | {state: 'allowed'}
  | {state: 'warning'; cause: 'expired' | 'checkRequired'; blocksAt: number}
  | {state: 'blocked'; cause: BlockCause};

export function evaluateLicence(
  check: LicenceCheck | null,
  now: number,
): LicenceAccess {
  if (check && check.status !== 'active') {
    return {state: 'blocked', cause: check.status};
  }
  if (!check || now < check.checkedAt) {
    return {state: 'blocked', cause: 'checkRequired'};
  }
  const windowEndsAt = check.checkedAt + OFFLINE_WINDOW_MS;
  const blocksAt = Math.min(windowEndsAt, check.validUntil ?? Infinity);
  const cause = blocksAt < windowEndsAt ? 'expired' : 'checkRequired';
  if (now >= blocksAt) {
    return {state: 'blocked', cause};
  }
  if (now >= blocksAt - WARNING_PERIOD_MS) {
    return {state: 'warning', cause, blocksAt};
  }
  return {state: 'allowed'};
}

export function isLicenceCheckDue(
  check: LicenceCheck | null,
  now: number,
): boolean {
  if (!check || now < check.checkedAt) {
    return true;
  }
  // The licence may have been renewed since the check that gave `validUntil`.
  const validUntil = check.validUntil ?? Infinity;
  const hasExpiredSinceCheck =
    check.checkedAt < validUntil && validUntil <= now;
  return hasExpiredSinceCheck || now - check.checkedAt >= CHECK_INTERVAL_MS;
}
