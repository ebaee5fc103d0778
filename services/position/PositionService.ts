import type {Device} from '../../device/Dependencies';
import type {Fix} from '../../models/position';
import {
  STALE_FIX_AGE_MS,
  applyFixAge,
  type PositionState,
} from '../../models/positionState';
import {EventEmitter, type Unsubscribe} from '../../utils/EventEmitter';
import {SECOND_MS} from '../../utils/time';
import type {RoadMatcher} from '../roadData/RoadMatcher';
import type {RoadNetwork} from '../roadData/RoadNetwork';
import {Timer} from '../Timer';
import {watchFixes} from './watchFixes';

type PositionDevice = Pick<Device, 'clock' | 'geolocation' | 'lifecycle'>;

/**
 * The current position and its road reference. GPS runs while the service has
 * a subscriber and the app is in the foreground.
 */
export class PositionService {
  private readonly emitter = new EventEmitter<PositionState>();
  private readonly ageTimer: Timer;
  private state: PositionState = {status: 'waiting'};
  private measuredAt = 0;
  private matcher: RoadMatcher;
  private subscriberCount = 0;
  private stopWatch: Unsubscribe | null = null;

  constructor(
    private readonly device: PositionDevice,
    private readonly network: RoadNetwork,
  ) {
    this.matcher = network.createMatcher();
    this.ageTimer = new Timer(device.clock, () => this.setState(this.state));
    device.lifecycle.subscribe(() => this.updateWatch());
  }

  /** The age is read from the clock, because timers stop in the background. */
  getState = (): PositionState => {
    this.state = applyFixAge(this.state, this.getAgeMs());
    return this.state;
  };

  subscribe = (listener: (state: PositionState) => void): Unsubscribe => {
    const unsubscribe = this.emitter.subscribe(listener);
    this.subscriberCount++;
    this.updateWatch();
    return () => {
      unsubscribe();
      this.subscriberCount--;
      this.updateWatch();
    };
  };

  /** A clock that was set back must not keep an old fix fresh. */
  private getAgeMs(): number {
    return Math.abs(this.device.clock.now() - this.measuredAt);
  }

  private updateWatch(): void {
    if (this.subscriberCount === 0 || !this.device.lifecycle.isForeground()) {
      this.stopWatch?.();
      this.stopWatch = null;
      this.ageTimer.cancel();
    } else if (!this.stopWatch) {
      this.startWatch();
    }
  }

  private startWatch(): void {
    const state = this.getState();
    if (state.status !== 'fresh') {
      this.matcher = this.network.createMatcher();
    }
    this.stopWatch = watchFixes(this.device, {
      onFix: (fix, measuredAt) => this.matchFix(fix, measuredAt),
      onUnavailable: () => this.setState({status: 'unavailable'}),
    });
    this.setState(state.status === 'unavailable' ? {status: 'waiting'} : state);
  }

  private async matchFix(fix: Fix, measuredAt: number): Promise<void> {
    const match = await this.matcher.matchFix(fix);
    this.measuredAt = measuredAt;
    this.setState({status: 'fresh', fix, match, ageS: 0});
  }

  private setState(nextState: PositionState): void {
    this.state = nextState;
    const state = this.getState();
    if (this.stopWatch && state.status === 'fresh') {
      this.ageTimer.start(STALE_FIX_AGE_MS - this.getAgeMs());
    } else if (this.stopWatch && state.status === 'stale') {
      this.ageTimer.start(SECOND_MS);
    }
    this.emitter.emit(state);
  }
}
