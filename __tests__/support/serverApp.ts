import {setTimeout as sleep} from 'node:timers/promises';
import type {Login} from '../../dev/stack/fixtures';
import type {FakePhone} from '../../dev/standIns/FakePhone';
import {OffsetClock} from '../../dev/standIns/OffsetClock';
import {createServices, type Services} from '../../services/createServices';
import type {UserServices} from '../../services/createUserServices';
import {backend} from './backend';
import {createTestPhone} from './testPhone';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

export interface ServerApp {
  clock: OffsetClock;
  phone: FakePhone;
  services: Services;
  userServices: UserServices;
}

/** Signs in on a new phone that runs in real time against the real server. */
export async function launchAppOnServer(login: Login): Promise<ServerApp> {
  const clock = new OffsetClock();
  const phone = createTestPhone(clock, backend.connection);
  const services = createServices(phone.launchApp());
  await services.start();
  await services.session.signIn(login.email, login.password);
  return {clock, phone, services, userServices: services.getUserServices()};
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
