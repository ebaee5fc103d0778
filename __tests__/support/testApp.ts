import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import {
  TEST_PASSWORD,
  type UserOptions,
} from '../../dev/fakeServer/FakeAccounts';
import {FakeClock, flushPromises} from '../../dev/standIns/FakeClock';
import type {FakePhone, FixInput} from '../../dev/standIns/FakePhone';
import type {User} from '../../services/api/types';
import {createServices, type Services} from '../../services/createServices';
import type {UserServices} from '../../services/createUserServices';
import {SECOND_MS} from '../../utils/time';
import {createTestPhone} from './testPhone';

/** Everything around the app: it is the same before and after a restart. */
export interface TestEnvironment {
  clock: FakeClock;
  server: FakeServer;
  phone: FakePhone;
  user: User;
}

export interface TestApp extends TestEnvironment {
  services: Services;
}

export interface SignedInApp extends TestApp {
  userServices: UserServices;
}

/** A new phone, and a fake server with one account. */
export function createEnvironment(userOptions?: UserOptions): TestEnvironment {
  const clock = new FakeClock();
  const server = createFakeServer(clock);
  const user = server.accounts.createUser(userOptions);
  return addPhone({clock, server, user});
}

/** Another phone on the same server and clock. */
export function addPhone({
  clock,
  server,
  user,
}: Omit<TestEnvironment, 'phone'>): TestEnvironment {
  const phone = createTestPhone(clock, server.connection);
  return {clock, server, user, phone};
}

/** Starts the services without React, and kills a previous run on the phone. */
export async function launchApp(
  {clock, server, phone, user}: TestEnvironment = createEnvironment(),
): Promise<TestApp> {
  const services = createServices(phone.launchApp());
  await services.start();
  await flushPromises();
  return {clock, server, phone, user, services};
}

/** Resolves after the first sync. */
export async function signIn(app: TestApp): Promise<SignedInApp> {
  await app.services.session.signIn(app.user.email, TEST_PASSWORD);
  await flushPromises();
  return {...app, userServices: app.services.getUserServices()};
}

export async function launchSignedInApp(
  environment?: TestEnvironment,
): Promise<SignedInApp> {
  return signIn(await launchApp(environment));
}

/** Signs in a new user of the same organisation on another phone. */
export function launchColleague(
  app: TestEnvironment,
  options?: UserOptions,
): Promise<SignedInApp> {
  const {orgId} = app.user;
  const user = app.server.accounts.createUser({orgId, ...options});
  return launchSignedInApp(addPhone({...app, user}));
}

/** Kills a signed-in app without notice, and starts it again. */
export async function restartApp(app: TestEnvironment): Promise<SignedInApp> {
  const restarted = await launchApp(app);
  return {...restarted, userServices: restarted.services.getUserServices()};
}

/** Advances the clock by `intervalMs` before each fix. */
export async function emitFixes(
  {clock, phone}: TestEnvironment,
  fixes: FixInput[],
  intervalMs = SECOND_MS,
): Promise<void> {
  for (const fix of fixes) {
    await clock.advance(intervalMs);
    phone.emitFix(fix);
  }
  await flushPromises();
}
