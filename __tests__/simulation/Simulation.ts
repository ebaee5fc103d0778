import {nodeGraphics} from '../../dev/standIns/nodeGraphics';
import type {ServerConnection} from '../../dev/standIns/ServerConnection';
import type {User} from '../../services/api/types';
import {backend, type ContractAccount} from '../support/backend';
import {ExpectedRecord} from './ExpectedRecord';
import {FaultyNetwork} from './FaultyNetwork';
import {Random} from './Random';
import {listPhoneIds, type RecordKind} from './recordKinds';
import {SimulatedPhone} from './SimulatedPhone';

/** Operations pick among the latest records, so that they meet pending changes and conflicts. */
const RECENT_RECORD_COUNT = 4;

export interface Organisation {
  supervisor: ContractAccount;
  workers: ContractAccount[];
}

async function createOrganisation(): Promise<Organisation> {
  const supervisor = await backend.createAccount({role: 'supervisor'});
  const {orgId} = supervisor.user;
  const workers = [
    await backend.createAccount({orgId}),
    await backend.createAccount({orgId}),
  ];
  return {supervisor, workers};
}

/** The state of one seed. */
export class Simulation {
  readonly random: Random;
  readonly network: FaultyNetwork;
  readonly phones: SimulatedPhone[];
  /** Every record whose save has succeeded, by id. */
  readonly records = new Map<string, ExpectedRecord>();
  private textCount = 0;

  constructor(
    seed: number,
    server: ServerConnection,
    readonly organisations: Organisation[],
  ) {
    this.random = new Random(seed);
    this.network = new FaultyNetwork(server, this.random);
    const [[worker, colleague], [otherWorker, otherColleague]] =
      organisations.map(({workers}) => workers);
    // One user has two phones, and one phone is shared between the organisations.
    this.phones = [
      [worker],
      [worker],
      [colleague, otherColleague],
      [otherWorker],
    ].map(accounts => new SimulatedPhone(this.network, accounts));
  }

  createUniqueText(): string {
    this.textCount += 1;
    return `Text ${this.textCount}`;
  }

  getOrganisation({orgId}: User): Organisation {
    return this.organisations.find(
      ({supervisor}) => supervisor.user.orgId === orgId,
    )!;
  }

  addRecord(
    kind: RecordKind,
    id: string,
    author: User,
    value: unknown,
  ): ExpectedRecord {
    const record = new ExpectedRecord(kind, id, author, value);
    this.records.set(id, record);
    return record;
  }

  /** The undeleted records of the organisation of `user`, oldest first. */
  listRecords(kind: RecordKind, user: User): ExpectedRecord[] {
    return [...this.records.values()].filter(
      record =>
        record.kind === kind &&
        record.author.orgId === user.orgId &&
        !record.isDeleted,
    );
  }

  /** Picks a record that `phone` shows, which may already be deleted elsewhere. */
  async pickRecord(
    phone: SimulatedPhone,
    kind: RecordKind,
    isEligible: (record: ExpectedRecord) => boolean = () => true,
  ): Promise<ExpectedRecord | undefined> {
    const ids = new Set(
      await listPhoneIds(phone.userServices.database, [kind]),
    );
    const records = [...this.records.values()].filter(
      record => ids.has(record.id) && isEligible(record),
    );
    return this.random.pickItem(records.slice(-RECENT_RECORD_COUNT));
  }

  pickOwnRecord(
    phone: SimulatedPhone,
    kind: RecordKind,
  ): Promise<ExpectedRecord | undefined> {
    return this.pickRecord(
      phone,
      kind,
      ({author}) => author.id === phone.user.id,
    );
  }

  async pickProjectId(phone: SimulatedPhone): Promise<string | null> {
    return (await this.pickRecord(phone, 'project'))?.id ?? null;
  }
}

/** Updates `simulation.records` only after its write has succeeded. */
export type Operation = (
  simulation: Simulation,
  phone: SimulatedPhone,
) => Promise<void> | void;

export async function createSimulation(
  seed: number,
  server: ServerConnection,
): Promise<Simulation> {
  // Loading it during an operation would use simulated time, in the first seed only.
  await nodeGraphics.loadSkia();
  return new Simulation(seed, server, [
    await createOrganisation(),
    await createOrganisation(),
  ]);
}
