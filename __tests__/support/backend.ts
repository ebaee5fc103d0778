import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import {TEST_PASSWORD} from '../../dev/fakeServer/FakeAccounts';
import {
  callFixture,
  type Account,
  type AccountOptions,
} from '../../dev/stack/fixtures';
import {getTestStack} from '../../dev/stack/testStack';
import {connectToServer} from '../../dev/standIns/connectToServer';
import {OffsetClock} from '../../dev/standIns/OffsetClock';
import type {ServerConnection} from '../../dev/standIns/ServerConnection';

/** Set in the Jest configuration. */
declare const BACKEND: 'fake' | 'django';

export interface ContractAccount extends Account {
  client: AxiosInstance;
  /** `item.id` defaults to a new UUID. */
  sendOutboxItem(item: object): Promise<AxiosResponse>;
}

let fakeServer = createFakeBackend();

function createFakeBackend(): FakeServer | null {
  return BACKEND === 'fake' ? createFakeServer(new OffsetClock()) : null;
}

function getConnection(): ServerConnection {
  return fakeServer?.connection ?? connectToServer(getTestStack().serverUrl);
}

/** Drops the fake server's records, all of which each pull scans. Django keeps its own. */
export function resetFakeBackend(): void {
  fakeServer = createFakeBackend();
}

/**
 * Defines an arrangement step for both backends: `name` is a function in
 * dev/server/fixtures, and `applyToFake` does the same on the fake server.
 */
export function defineFixture<Args extends object, Result>(
  name: string,
  applyToFake: (server: FakeServer, args: Args) => Result,
): (args: Args) => Promise<Result> {
  return async args =>
    fakeServer
      ? applyToFake(fakeServer, args)
      : callFixture<Result>(getTestStack(), name, args);
}

const createSession = defineFixture(
  'accounts.create_user',
  ({accounts}, args: AccountOptions & {password: string}) => {
    const user = accounts.createUser({
      orgId: args.orgId ?? crypto.randomUUID(),
      role: args.role ?? 'field_worker',
      displayName: args.displayName ?? 'Truck 1',
      licenceStatus: args.licenceStatus,
    });
    return {user, token: accounts.issueToken(user.id)};
  },
);

/** The client resolves for every status, so that a test can assert on it. */
function createClient(token?: string): AxiosInstance {
  const connection = getConnection();
  return axios.create({
    baseURL: connection.apiBaseUrl,
    adapter: connection.httpAdapter,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    validateStatus: () => true,
  });
}

/** By default a licensed field worker in a new organisation. */
async function createAccount(
  options: AccountOptions = {},
): Promise<ContractAccount> {
  const session = await createSession({...options, password: TEST_PASSWORD});
  const client = createClient(session.token);
  return {
    ...session,
    email: session.user.email,
    password: TEST_PASSWORD,
    client,
    sendOutboxItem: item =>
      client.post('/sync/outbox', {id: crypto.randomUUID(), ...item}),
  };
}

/** The server under test: the fake one or Django. */
export const backend = {
  get connection() {
    return getConnection();
  },
  createAccount,
  createClient,
};
