import type {Page} from '@playwright/test';
import type {Coordinate} from '../../models/position';
import {resolveLogin, type DemoAccountKey} from '../demoLogins';
import {
  CONTROL_STORAGE_KEY,
  type ControlChanges,
} from '../preview/controlState';
import type {Login} from '../stack/fixtures';
import {getTestStack} from '../stack/testStack';
import {buildPermissionStatuses} from '../standIns/FakePermissions';

/** Operates the app's preview and its simulated surroundings. */
export class PreviewDriver {
  constructor(readonly page: Page) {}

  /** Opens a fresh install. Permissions are granted unless `state` sets them. */
  async open(state: ControlChanges = {}): Promise<void> {
    const permissions = {
      ...buildPermissionStatuses('granted'),
      ...state.permissions,
    };
    await this.page.addInitScript(
      ([key, value]) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [CONTROL_STORAGE_KEY, JSON.stringify({...state, permissions})],
    );
    await this.loadPage();
  }

  /** Opens the app, signs in and stores the road data, without using the screens. */
  async openSignedIn(
    login: DemoAccountKey | Login = 'fieldWorker',
    state?: ControlChanges,
  ): Promise<void> {
    await this.open(state);
    await this.signIn(login);
    await this.page.evaluate(() => window.preview.downloadRoadData());
    await this.restart();
  }

  signIn(login: DemoAccountKey | Login = 'fieldWorker'): Promise<void> {
    return this.page.evaluate(
      ({email, password}) =>
        window.preview.services.session.signIn(email, password),
      resolveLogin(login),
    );
  }

  async restart(): Promise<void> {
    await this.page.evaluate(() => window.preview.terminateApp());
    await this.loadPage();
  }

  setState(changes: ControlChanges): Promise<void> {
    return this.page.evaluate(state => window.preview.setState(state), changes);
  }

  /** `target` is a coordinate or a road reference. */
  moveTo(target: Coordinate | string): Promise<void> {
    return this.page.evaluate(
      value =>
        typeof value === 'string'
          ? window.preview.moveToReference(value)
          : window.preview.moveTo(value),
      target,
    );
  }

  /** Waits until the vehicle has a position, which needs stored road data. */
  async getPosition(): Promise<Coordinate> {
    const handle = await this.page.waitForFunction(
      () => window.preview.vehicle.position!,
    );
    return handle.jsonValue();
  }

  fastForwardDrive(durationS: number): Promise<void> {
    return this.page.evaluate(
      seconds => window.preview.fastForwardDrive(seconds),
      durationS,
    );
  }

  private async loadPage(): Promise<void> {
    const {page} = this;
    const failure = new Promise((_resolve, reject) => {
      page.on('pageerror', reject);
      page.on('response', response => {
        if (
          response.request().resourceType() === 'script' &&
          response.status() >= 400
        ) {
          reject(
            new Error(
              `Vite answered ${response.status()} for ${response.url()}`,
            ),
          );
        }
      });
    });
    await Promise.race([
      failure,
      page
        .goto(`${getTestStack().previewUrl}/phone.html`)
        .then(() => page.waitForFunction(() => 'preview' in window)),
    ]);
  }
}
