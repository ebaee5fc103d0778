import {setTimeout as sleep} from 'node:timers/promises';
import type {Login} from '../../dev/stack/fixtures';
import {getTestStack} from '../../dev/stack/testStack';
import {launchNodeApp, type NodeApp} from '../../dev/standIns/launchNodeApp';
import {terminateAfterTest} from './testPhone';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export async function launchAppOnServer(login: Login): Promise<NodeApp> {
  const app = await launchNodeApp(getTestStack().serverUrl, login);
  terminateAfterTest(app.phone);
  return app;
}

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
