import {
  evaluateLicence,
  isLicenceCheckDue,
  type LicenceCheck,
} from '../../models/licence';
import {DAY_MS, HOUR_MS} from '../../utils/time';

const CHECKED_AT = Date.UTC(2027, 0, 8);

function buildCheck(fields?: Partial<LicenceCheck>): LicenceCheck {
  return {
    status: 'active',
    reason: '',
    validUntil: null,
    checkedAt: CHECKED_AT,
    ...fields,
  };
}

describe('evaluateLicence', () => {
  test('allows use until day 5', () => {
    const access = evaluateLicence(buildCheck(), CHECKED_AT + 5 * DAY_MS - 1);

    expect(access).toEqual({state: 'allowed'});
  });

  test('warns from day 5 with the time of the block', () => {
    const access = evaluateLicence(buildCheck(), CHECKED_AT + 5 * DAY_MS);

    expect(access).toEqual({
      state: 'warning',
      cause: 'checkRequired',
      blocksAt: CHECKED_AT + 7 * DAY_MS,
    });
  });

  test('blocks 7 days after the last check', () => {
    const access = evaluateLicence(buildCheck(), CHECKED_AT + 7 * DAY_MS);

    expect(access).toEqual({state: 'blocked', cause: 'checkRequired'});
  });

  test('blocks at validUntil when it is inside the offline window', () => {
    const validUntil = CHECKED_AT + 3 * DAY_MS;

    const access = evaluateLicence(buildCheck({validUntil}), validUntil);

    expect(access).toEqual({state: 'blocked', cause: 'expired'});
  });

  test('requires a check when the clock is before the last check', () => {
    const access = evaluateLicence(buildCheck(), CHECKED_AT - 1);

    expect(access).toEqual({state: 'blocked', cause: 'checkRequired'});
  });

  test('requires a check when none is stored', () => {
    expect(evaluateLicence(null, CHECKED_AT)).toEqual({
      state: 'blocked',
      cause: 'checkRequired',
    });
  });

  test.each(['expired', 'revoked', 'missing'] as const)(
    'blocks with status %s',
    status => {
      const access = evaluateLicence(buildCheck({status}), CHECKED_AT);

      expect(access).toEqual({state: 'blocked', cause: status});
    },
  );
});

describe('isLicenceCheckDue', () => {
  test.each([
    [DAY_MS - 1, false],
    [DAY_MS, true],
    [-1, true],
  ])('%d ms after a check is %s', (elapsedMs, expected) => {
    expect(isLicenceCheckDue(buildCheck(), CHECKED_AT + elapsedMs)).toBe(
      expected,
    );
  });

  test('is true when validUntil has passed since the check', () => {
    const validUntil = CHECKED_AT + HOUR_MS;

    expect(isLicenceCheckDue(buildCheck({validUntil}), validUntil)).toBe(true);
  });

  test('is false when the check already reported the expiry', () => {
    const check = buildCheck({status: 'expired', validUntil: CHECKED_AT - 1});

    expect(isLicenceCheckDue(check, CHECKED_AT + HOUR_MS)).toBe(false);
  });
});
