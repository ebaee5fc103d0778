import {
  evaluateLicence,
  isLicenceCheckDue,
  type LicenceAccess,
  type LicenceCheck,
} from '../../models/licence';
import {EventEmitter, type Unsubscribe} from '../../utils/EventEmitter';
import {ObservableValue} from '../../utils/ObservableValue';
import {MINUTE_MS} from '../../utils/time';
import type {AppContext} from '../contexts';
import {Timer} from '../Timer';
import {fetchLicenceCheck, saveLicenceCheck} from './licenceChecks';

const EVALUATION_INTERVAL_MS = MINUTE_MS;

export interface LicenceState {
  check: LicenceCheck | null;
  access: LicenceAccess;
}

/** Keeps one user's licence state current as time passes and checks succeed. */
export class LicenceMonitor {
  readonly state: ObservableValue<LicenceState>;
  /** The licence no longer blocks the app. */
  readonly unblocked = new EventEmitter();
  private readonly timer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private activeCheck: Promise<void> | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly userId: string,
    storedCheck: LicenceCheck | null,
  ) {
    this.state = new ObservableValue(this.buildState(storedCheck));
    this.timer = new Timer(context.device.clock, () => this.evaluateAccess());
  }

  start(): void {
    const {api, device} = this.context;
    this.subscriptions = [
      device.network.subscribe(() => this.evaluateAccess()),
      device.lifecycle.subscribe(() => this.evaluateAccess()),
      api.errors.subscribe(error => {
        if (error.code === 'licence_required') {
          this.checkInBackground();
        }
      }),
    ];
    this.evaluateAccess();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.timer.cancel();
  }

  isBlocked(): boolean {
    return this.state.get().access.state === 'blocked';
  }

  checkLicence(): Promise<void> {
    this.activeCheck ??= this.refreshCheck().finally(() => {
      this.activeCheck = null;
    });
    return this.activeCheck;
  }

  private async refreshCheck(): Promise<void> {
    const check = await fetchLicenceCheck(this.context);
    this.updateState(check);
    await saveLicenceCheck(this.context, this.userId, check);
  }

  private evaluateAccess(): void {
    const {api, device} = this.context;
    const {check} = this.state.get();
    this.updateState(check);
    this.timer.start(EVALUATION_INTERVAL_MS);
    const canCheck = api.token !== null && device.network.isOnline();
    if (canCheck && isLicenceCheckDue(check, device.clock.now())) {
      this.checkInBackground();
    }
  }

  checkInBackground(): void {
    // A failed check changes nothing, and the next evaluation tries again.
    this.checkLicence().catch(() => {});
  }

  private updateState(check: LicenceCheck | null): void {
    const wasBlocked = this.isBlocked();
    this.state.set(this.buildState(check));
    if (wasBlocked && !this.isBlocked()) {
      this.unblocked.emit();
    }
  }

  private buildState(check: LicenceCheck | null): LicenceState {
    return {
      check,
      access: evaluateLicence(check, this.context.device.clock.now()),
    };
  }
}
