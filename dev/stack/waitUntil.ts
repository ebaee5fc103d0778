import {setTimeout as sleep} from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Still false after ${WAIT_TIMEOUT_MS} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
