import type {ServerConnection} from '../../dev/standIns/ServerConnection';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../utils/time';
import {backend} from '../support/backend';
import {
  assertConvergence,
  assertEmptyOutbox,
  assertNoOrphanFiles,
  assertServerRecords,
} from './invariants';
import {runRandomOperation} from './operations/runRandomOperation';
import type {SimulatedPhone} from './SimulatedPhone';
import {createSimulation, type Simulation} from './Simulation';

const OPERATION_COUNT = 300;
const OUTAGE_DURATION_MS = 3 * DAY_MS;
/** More than the longest retry delay and the pull that follows it. */
const DRAIN_TIMEOUT_MS = 40 * MINUTE_MS;

/** Consecutive seeds from SIMULATION_SEED. SIMULATION_SEED_COUNT replaces `defaultCount`. */
export function listSeeds(defaultCount: number): number[] {
  const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
  const length = Number(process.env.SIMULATION_SEED_COUNT ?? defaultCount);
  return Array.from({length}, (_, index) => firstSeed + index);
}

/** Signs in every user of every phone in turn. */
async function forEachSession(
  {phones}: Simulation,
  visit: (phone: SimulatedPhone) => Promise<void>,
): Promise<void> {
  for (const phone of phones) {
    for (let index = 0; index < phone.accounts.length; index++) {
      await phone.openApp();
      await visit(phone);
      await phone.runAction(() => phone.signOut());
    }
  }
}

/** A suspended app runs no timers, so days pass quickly. Each return is one attempt. */
function suspendApps(
  {network: {clock}, phones}: Simulation,
  durationMs: number,
): void {
  phones.forEach(phone => phone.lifecycle.setForeground(false));
  clock.setTime(clock.now() + durationMs);
  phones.forEach(phone => phone.lifecycle.setForeground(true));
}

async function runOperations(simulation: Simulation): Promise<void> {
  const {network, phones, random} = simulation;
  const outageIndex = random.getInteger(0, OPERATION_COUNT - 1);
  network.hasFaults = true;
  for (let index = 0; index < OPERATION_COUNT; index++) {
    if (index === outageIndex) {
      network.outageEndsAt = network.clock.now() + OUTAGE_DURATION_MS;
    }
    await runRandomOperation(simulation, random.pickItem(phones)!);
    if (network.hasOutage()) {
      suspendApps(simulation, 5 * HOUR_MS);
    }
    await network.advanceTime(random.getInteger(1, 10) * SECOND_MS);
  }
}

async function removeFaults({network, phones}: Simulation): Promise<void> {
  await network.removeFaults();
  for (const phone of phones) {
    phone.scheduleKill(Infinity);
    phone.disk.setFull(false);
    phone.network.setOnline(true);
  }
}

/** Only time passes: nobody presses Retry or Sync now. */
async function waitForUploads(
  {network}: Simulation,
  phone: SimulatedPhone,
): Promise<void> {
  const {database} = phone.userServices;
  const deadline = network.clock.now() + DRAIN_TIMEOUT_MS;
  while (
    network.clock.now() < deadline &&
    (await database.query('SELECT 1 FROM outbox LIMIT 1')).length > 0
  ) {
    await network.advanceTime(MINUTE_MS);
  }
}

async function assertRecovery(simulation: Simulation): Promise<void> {
  await forEachSession(simulation, async phone => {
    await phone.stopTrack();
    await waitForUploads(simulation, phone);
    await assertEmptyOutbox(phone);
  });

  for (const organisation of simulation.organisations) {
    await assertServerRecords(simulation, organisation);
  }
  await forEachSession(simulation, async phone => {
    await assertConvergence(simulation, phone);
    assertNoOrphanFiles(simulation, phone);
  });
}

/** Rejects if an invariant is violated. On the fake server, a seed always gives the same run. */
export async function runSimulation(
  seed: number,
  server: ServerConnection = backend.connection,
): Promise<void> {
  const simulation = await createSimulation(seed, server);
  try {
    await runOperations(simulation);
    await removeFaults(simulation);
    await assertRecovery(simulation);
  } finally {
    for (const phone of simulation.phones) {
      phone.terminateApp();
      phone.databases.closeConnections();
    }
  }
}
