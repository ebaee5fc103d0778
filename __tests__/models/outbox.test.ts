import {getRetryDelayMs} from '../../models/outbox';
import {getFailureReason} from '../../models/uploadFailure';

test.each([
  [1, 30_000],
  [2, 120_000],
  [3, 600_000],
  [4, 1_800_000],
  [9, 1_800_000],
])('failed attempt %d is retried after %d ms', (attemptCount, expected) => {
  expect(getRetryDelayMs(attemptCount)).toBe(expected);
});

test('Retry-After replaces the backoff', () => {
  expect(getRetryDelayMs(3, 5000)).toBe(5000);
});

test('Retry-After is limited to 30 minutes', () => {
  expect(getRetryDelayMs(1, 86_400_000)).toBe(1_800_000);
});

test.each([
  ['exhausted', 'network', 'unreachable'],
  ['exhausted', 'http_503', 'unreachable'],
  ['exhausted', 'unreadable', 'unreadable'],
  ['rejected', 'not_owner', 'forbidden'],
  ['rejected', 'not_found', 'notFound'],
  ['rejected', 'http_413', 'tooLarge'],
  ['rejected', 'validation_error', 'invalid'],
] as const)(
  'state %s with error %s has the reason %s',
  (state, lastError, expected) => {
    expect(getFailureReason({state, lastError})).toBe(expected);
  },
);
