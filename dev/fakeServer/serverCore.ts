import type {Clock} from '../../device/Clock';
import {formatIsoTime} from '../../utils/time';
import type {ServerConnection} from '../standIns/ServerConnection';
import {FakeAccounts} from './FakeAccounts';
import {FakeLiveUpdates} from './FakeLiveUpdates';
import {FakeOutbox} from './FakeOutbox';
import {FakeTransport} from './FakeTransport';
import type {Faults} from './Faults';
import type {FakeRequest} from './messages';
import {Router} from './Router';

/** The parts of the fake server that every feature's routes build on. */
export interface ServerCore {
  clock: Clock;
  router: Router;
  accounts: FakeAccounts;
  outbox: FakeOutbox;
  live: FakeLiveUpdates;
  faults: Faults;
  connection: ServerConnection;
  /** The server's time in ISO 8601. */
  getTimestamp(): string;
  /** The requests sent so far whose path starts with `pathPrefix`. */
  getRequests(pathPrefix?: string): FakeRequest[];
}

export function createServerCore(clock: Clock): ServerCore {
  const accounts = new FakeAccounts(clock);
  const router = new Router(accounts);
  const live = new FakeLiveUpdates(accounts);
  const {faults, requests, httpAdapter} = new FakeTransport(router, clock);
  return {
    clock,
    router,
    accounts,
    live,
    faults,
    outbox: new FakeOutbox(),
    connection: {
      apiBaseUrl: 'https://api.vegmeter.test',
      httpAdapter,
      openSocket: live.openSocket,
    },
    getTimestamp: () => formatIsoTime(clock.now()),
    getRequests: (pathPrefix = '') =>
      requests.filter(request => request.path.startsWith(pathPrefix)),
  };
}
