import {FakePhone} from '../../dev/standIns/FakePhone';
import {nodeGraphics} from '../../dev/standIns/nodeGraphics';
import {StorageFullError} from '../../device/StorageFullError';
import {ApiError} from '../../services/api/ApiError';
import type {User} from '../../services/api/types';
import {createServices, type Services} from '../../services/createServices';
import type {UserServices} from '../../services/createUserServices';
import {SECOND_MS} from '../../utils/time';
import type {ContractAccount} from '../support/backend';
import type {ExpectedRecord} from './ExpectedRecord';
import type {FaultyNetwork} from './FaultyNetwork';

/** A phone that runs the production services. Its `accounts` use it in turn. */
export class SimulatedPhone extends FakePhone {
  /** The track that the vehicle's fixes belong to. */
  activeTrack: {
    record: ExpectedRecord;
    startedAt: number;
    fixCount: number;
  } | null = null;
  /** Null while the app is not running. */
  private services: Services | null = null;
  private accountIndex = 0;
  private statementCountUntilKill = Infinity;

  constructor(
    private readonly link: FaultyNetwork,
    readonly accounts: ContractAccount[],
  ) {
    super({clock: link.clock, connection: link, graphics: nodeGraphics});
    this.databases.statements.subscribe(() => {
      this.statementCountUntilKill -= 1;
      if (this.statementCountUntilKill === 0) {
        this.terminateApp();
        throw new Error('The process was killed during a transaction');
      }
    });
  }

  get user(): User {
    return this.accounts[this.accountIndex].user;
  }

  get userServices(): UserServices {
    return this.services!.getUserServices();
  }

  /** Whether the app runs and has a user, whose token may have been refused. */
  hasSession(): boolean {
    return !!this.services?.session.current.get();
  }

  /** Tries to start the app and to sign in, as far as either is needed. */
  openApp(): Promise<void> {
    const {email, password} = this.accounts[this.accountIndex];
    const services = (this.services ??= createServices(this.launchApp()));
    return this.runAction(async () => {
      await services.start();
      if (services.session.current.get()?.needsSignIn ?? true) {
        await services.session.signIn(email, password);
      }
    });
  }

  /** The next `openApp` signs in the next account. */
  async signOut(): Promise<void> {
    await this.stopTrack();
    // A scheduled kill can end the app while the track stops.
    if (this.services) {
      this.accountIndex = (this.accountIndex + 1) % this.accounts.length;
      await this.services.session.signOut();
    }
  }

  stopTrack(): Promise<void> {
    this.activeTrack = null;
    return this.userServices.tracking.recorder.stopTrack();
  }

  override terminateApp(): void {
    super.terminateApp();
    this.services = null;
    this.scheduleKill(Infinity);
  }

  /** Kills the app at its `statementCount`th SQL statement from now, which rolls back. */
  scheduleKill(statementCount: number): void {
    this.statementCountUntilKill = statementCount;
  }

  /**
   * Advances time until `action` ends or the app is killed. As in the app, a full
   * disk or a failed request only ends the action. Any other error is thrown.
   */
  async runAction(action: () => Promise<unknown>): Promise<void> {
    const results: PromiseSettledResult<unknown>[] = [];
    Promise.allSettled([action()]).then(settled => results.push(...settled));
    await this.link.advanceTime(0);
    while (results.length === 0 && this.services) {
      await this.link.advanceTime(SECOND_MS);
    }
    const error = results[0]?.status === 'rejected' && results[0].reason;
    if (
      error &&
      !(error instanceof StorageFullError || error instanceof ApiError)
    ) {
      throw error;
    }
  }
}
