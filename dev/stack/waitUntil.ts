import {setTimeout as sleep} from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
