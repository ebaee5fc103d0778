import {createNativeClock} from '../../../device/native/createNativeClock';
import {EventEmitter} from '../../../utils/EventEmitter';

function scheduleTimeout(delayMs: number) {
  const fixEvents = new EventEmitter();
  const callback = jest.fn();
  const cancelTimeout = createNativeClock(fixEvents).setTimeout(
    callback,
    delayMs,
  );
  /** Advances the time with timers suspended, as in Android's background. */
  const emitFixAfter = (elapsedMs: number) => {
    jest.setSystemTime(Date.now() + elapsedMs);
    fixEvents.emit();
  };
  return {callback, cancelTimeout, emitFixAfter};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs a timeout from the JavaScript timer', () => {
  const {callback} = scheduleTimeout(30_000);

  jest.advanceTimersByTime(30_000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test.each([
  [29_999, 0],
  [30_000, 1],
])(
  'a background fix after %i ms runs a 30 s timeout %i times',
  (elapsedMs, expectedCount) => {
    const {callback, emitFixAfter} = scheduleTimeout(30_000);

    emitFixAfter(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(expectedCount);
  },
);

test('does not repeat a timeout when timers resume', () => {
  const {callback, emitFixAfter} = scheduleTimeout(30_000);
  emitFixAfter(30_000);

  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('never runs a cancelled timeout', () => {
  const {callback, cancelTimeout, emitFixAfter} = scheduleTimeout(30_000);

  cancelTimeout();
  emitFixAfter(30_000);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
