import type {User} from './api/types';
import {loadLicenceCheck} from './auth/licenceChecks';
import {LicenceMonitor} from './auth/LicenceMonitor';
import type {AppContext, UserContext} from './contexts';
import {migrateDatabase} from './database/migrateDatabase';
import {USER_MIGRATIONS} from './database/migrations/user';
import {
  createRegistrationServices,
  type RegistrationServices,
} from './registrations/createRegistrationServices';
import type {RoadServices} from './roadData/createRoadServices';
import {LiveConnection} from './sync/LiveConnection';
import {Outbox} from './sync/Outbox';
import {SyncEngine} from './sync/SyncEngine';
import type {SyncHandlers} from './sync/syncTypes';
import {
  createTrackingServices,
  type TrackingServices,
} from './tracking/createTrackingServices';
import {
  createWorkOrderServices,
  type WorkOrderServices,
} from './workOrders/createWorkOrderServices';

export interface UserServices extends UserContext {
  licence: LicenceMonitor;
  sync: SyncEngine;
  registrations: RegistrationServices;
  tracking: TrackingServices;
  workOrders: WorkOrderServices;
  /** Continues with a new token after the user has signed in again. */
  resume(): void;
  stop(): Promise<void>;
}

async function openUserContext(
  appContext: AppContext,
  roads: RoadServices,
  user: User,
): Promise<UserContext> {
  const database = await appContext.device.openDatabase(`user-${user.id}.db`);
  await migrateDatabase(database, USER_MIGRATIONS);
  const outbox = new Outbox({...appContext, database});
  return {...appContext, roads, user, database, outbox};
}

function mergeSyncHandlers(features: SyncHandlers[]): SyncHandlers {
  return {
    uploaders: Object.assign({}, ...features.map(feature => feature.uploaders)),
    pullSources: features.flatMap(feature => feature.pullSources),
  };
}

/** Opens the database of `user` and starts the services that work on it. */
export async function createUserServices(
  appContext: AppContext,
  roads: RoadServices,
  user: User,
): Promise<UserServices> {
  const context = await openUserContext(appContext, roads, user);
  const licence = new LicenceMonitor(
    context,
    user.id,
    await loadLicenceCheck(context, user.id),
  );
  const registrations = createRegistrationServices(context);
  const tracking = createTrackingServices(context);
  const workOrders = createWorkOrderServices(context, registrations);
  const sync = new SyncEngine(
    context,
    mergeSyncHandlers([workOrders, registrations, tracking]),
    {
      canUpload: () => context.api.token !== null,
      canPull: () => !licence.isBlocked(),
    },
  );
  const liveConnection = new LiveConnection(context, sync, licence);

  const resumeSync = (): void => {
    sync.resume();
    liveConnection.reconnect();
  };
  const unsubscribeFromLicence = licence.unblocked.subscribe(resumeSync);

  await registrations.start();
  await tracking.start();
  licence.start();
  sync.start();
  liveConnection.start();

  return {
    ...context,
    licence,
    sync,
    registrations,
    tracking,
    workOrders,
    resume() {
      licence.checkInBackground();
      resumeSync();
    },
    async stop() {
      unsubscribeFromLicence();
      liveConnection.stop();
      licence.stop();
      await sync.stop();
      await tracking.stop();
      await context.database.close();
    },
  };
}
