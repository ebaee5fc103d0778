import type {Device} from '../device/Dependencies';
import {createTranslator} from '../locales/createTranslator';
import {EventEmitter} from '../utils/EventEmitter';
import {ApiClient} from './api/ApiClient';
import {SessionService} from './auth/SessionService';
import type {AppContext} from './contexts';
import {createUserServices, type UserServices} from './createUserServices';
import {createMapServices, type MapServices} from './map/createMapServices';
import {
  createRoadServices,
  type RoadServices,
} from './roadData/createRoadServices';
import {SettingsService} from './settings/SettingsService';

export interface Services extends AppContext {
  map: MapServices;
  roads: RoadServices;
  session: SessionService;
  /** Loads the stored state once. After a failure it can be called again. */
  start(): Promise<void>;
  /** Throws if no user is signed in. */
  getUserServices(): UserServices;
}

/** Builds the app's services. They run without React, as in a background task. */
export function createServices(device: Device): Services {
  const translator = createTranslator();
  const context: AppContext = {
    device,
    translator,
    api: new ApiClient(device),
    changes: new EventEmitter(),
    settings: new SettingsService(device, translator),
  };
  const map = createMapServices(context);
  const roads = createRoadServices(context, map);
  const session = new SessionService(context, user =>
    createUserServices(context, roads, user),
  );
  let startPromise: Promise<void> | null = null;

  async function loadStoredState(): Promise<void> {
    await context.settings.loadSettings();
    await roads.start();
    await session.restoreSession();
  }

  return {
    ...context,
    map,
    roads,
    session,
    start() {
      startPromise ??= loadStoredState().catch(error => {
        startPromise = null;
        throw error;
      });
      return startPromise;
    },
    getUserServices() {
      const current = session.current.get();
      if (!current) {
        throw new Error('getUserServices requires a signed-in user');
      }
      return current.services;
    },
  };
}
