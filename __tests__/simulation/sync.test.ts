import type {ServerConnection} from '../../dev/standIns/ServerConnection';
import {backend, resetFakeBackend} from '../support/backend';
import {listSeeds, runSimulation} from './runSimulation';

// axios formats a stack trace for each failed request, which is slow under Jest.
const {stackTraceLimit} = Error;
beforeAll(() => {
  Error.stackTraceLimit = 0;
});
afterAll(() => {
  Error.stackTraceLimit = stackTraceLimit;
});

beforeEach(resetFakeBackend);

/** Each delivery of an outbox item gets a new id, so the server recognises no repeat. */
const serverWithoutIdempotency: ServerConnection = {
  ...backend.connection,
  httpAdapter(config) {
    const data =
      config.url === '/sync/outbox'
        ? JSON.stringify({...JSON.parse(config.data), id: crypto.randomUUID()})
        : config.data;
    return backend.connection.httpAdapter({...config, data});
  },
};

test.each(listSeeds(20))('the sync invariants hold for seed %d', seed =>
  runSimulation(seed),
);

test('the simulation finds an overwritten edit when idempotency is removed', async () => {
  const runSeeds = async () => {
    for (let seed = 1; seed <= 20; seed++) {
      await runSimulation(seed, serverWithoutIdempotency);
    }
  };

  await expect(runSeeds()).rejects.toThrow('alteredRows');
});
