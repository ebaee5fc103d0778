import {clear} from 'idb-keyval';
import {offsetCoordinate} from '../../../models/geometry';
import type {Coordinate} from '../../../models/position';
import type {Services} from '../../../services/createServices';
import {fetchRoadAreas} from '../../../services/roadData/roadDataApi';
import {ObservableValue} from '../../../utils/ObservableValue';
import {SECOND_MS} from '../../../utils/time';
import type {FakePhone} from '../../standIns/FakePhone';
import type {OffsetClock} from '../../standIns/OffsetClock';
import {
  CONTROL_STORAGE_KEY,
  DEFAULT_CONTROL_STATE,
  type ControlChanges,
} from '../controlState';
import {SimulatedVehicle} from '../drive/SimulatedVehicle';
import {waitForDiskWrites} from './IndexedDbDisk';

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

const KMH_PER_MPS = 3.6;

/** What the control panel and Playwright operate, as `window.preview`. */
export class PreviewControls {
  readonly state = new ObservableValue(DEFAULT_CONTROL_STATE);
  readonly vehicle: SimulatedVehicle;
  private lastMovement: Promise<unknown> = Promise.resolve();

  constructor(
    readonly phone: FakePhone,
    readonly services: Services,
    private readonly clock: OffsetClock,
  ) {
    this.vehicle = new SimulatedVehicle((bounds, options) =>
      // Unreadable road data leaves the vehicle without roads.
      services.roads.network
        .findSegmentsInBounds(bounds, options)
        .catch(() => []),
    );
    this.applyState(
      JSON.parse(localStorage.getItem(CONTROL_STORAGE_KEY) ?? '{}'),
    );
    phone.permissions.requests.subscribe(() =>
      this.applyState({permissions: phone.permissions.statuses}),
    );
  }

  /** Emits one fix per second from now on. */
  async startGps(): Promise<void> {
    // The app shows a failed start itself.
    await this.services.start().catch(() => {});
    const {position} = this.state.get();
    if (position) {
      await this.moveTo(position);
    }
    setInterval(() => this.simulateSecond(), SECOND_MS);
  }

  async setState(changes: ControlChanges): Promise<void> {
    // A user leaves the app to change a permission or the clock in the system settings.
    if (changes.permissions || changes.clockOffsetMs !== undefined) {
      this.phone.lifecycle.setForeground(false);
    }
    this.applyState(changes);
    if (changes.languageCode) {
      await this.services.settings.updateSettings({});
    }
    this.emitFix();
  }

  moveTo(coordinate: Coordinate): Promise<void> {
    return this.moveVehicle(() => this.vehicle.moveTo(coordinate));
  }

  /** Rejects if `text` is not a reference on a stored road. */
  async moveToReference(text: string): Promise<void> {
    const {network} = this.services.roads;
    const [result] = await network.resolveReference(
      text,
      this.vehicle.position,
    );
    if (!result) {
      throw new Error(`No stored road has the reference "${text}".`);
    }
    await this.moveTo(result.coordinate);
  }

  /** Drives for `durationS` at once, and moves the clock forward to match. */
  async fastForwardDrive(durationS: number): Promise<void> {
    const {isDriving} = this.state.get();
    for (let second = 0; second < durationS; second++) {
      const clockOffsetMs = this.clock.offsetMs + SECOND_MS;
      this.applyState({clockOffsetMs, isDriving: true});
      await this.simulateSecond();
    }
    this.applyState({isDriving});
  }

  /** Call this before a reload, so that the latest commits survive it. */
  async terminateApp(): Promise<void> {
    this.phone.terminateApp();
    await this.phone.databases.flushToDisk();
    await waitForDiskWrites();
  }

  async restartApp(): Promise<void> {
    await this.terminateApp();
    window.location.reload();
  }

  async reinstallApp(): Promise<void> {
    await this.terminateApp();
    await clear();
    localStorage.removeItem(CONTROL_STORAGE_KEY);
    window.location.reload();
  }

  /** Stores every county without the screens, for tests of other features. */
  async downloadRoadData(): Promise<void> {
    const {api, roads} = this.services;
    const areas = await fetchRoadAreas(api);
    await Promise.all(areas.map(area => roads.data.startDownload(area)));
    const {downloads} = roads.data.state.get();
    if (downloads.length > 0) {
      throw new Error(`Downloads failed: ${JSON.stringify(downloads)}`);
    }
    await this.simulateSecond();
  }

  private simulateSecond(): Promise<void> {
    return this.moveVehicle(async () => {
      if (!this.vehicle.position) {
        await this.vehicle.moveToStart();
      } else if (this.state.get().isDriving) {
        await this.vehicle.driveDistance(this.getSpeedMps());
      }
    });
  }

  /** Movements are serialised, because each one queries the database. */
  private async moveVehicle(move: () => Promise<void>): Promise<void> {
    this.lastMovement = this.lastMovement.then(move, move);
    await this.lastMovement;
    this.applyState({position: this.vehicle.position});
    this.emitFix();
  }

  private getSpeedMps(): number {
    const {isDriving, speedKmh} = this.state.get();
    return isDriving ? speedKmh / KMH_PER_MPS : 0;
  }

  private emitFix(): void {
    const {position, gps, offRoadM, accuracyM, isDriving} = this.state.get();
    if (!position || gps !== 'on' || this.vehicle.isInTunnel()) {
      return;
    }
    const headingDeg = this.vehicle.getHeadingDeg();
    this.phone.emitFix({
      ...offsetCoordinate(position, offRoadM, headingDeg + 90),
      accuracyM,
      speedMps: this.getSpeedMps(),
      headingDeg: isDriving ? headingDeg : null,
    });
  }

  private applyState(changes: ControlChanges): void {
    const {phone} = this;
    const previous = this.state.get();
    const permissions = {...previous.permissions, ...changes.permissions};
    const state = {...previous, ...changes, permissions};
    localStorage.setItem(CONTROL_STORAGE_KEY, JSON.stringify(state));
    this.state.set(state);
    this.clock.offsetMs = state.clockOffsetMs;
    phone.system.languageCodes = [state.languageCode];
    phone.disk.setFull(state.isDiskFull);
    phone.permissions.setStatuses(state.permissions);
    phone.geolocation.setAvailable(state.gps !== 'off');
    phone.network.setOnline(state.isOnline);
    phone.lifecycle.setForeground(state.isForeground);
  }
}
