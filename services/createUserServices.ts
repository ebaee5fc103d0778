import type {User} from './api/types';
import {loadLicenceCheck} from './auth/licenceChecks';
import {LicenceMonitor} from './auth/LicenceMonitor';
import type {AppContext, UserContext} from './contexts';
import {migrateDatabase} from './database/migrateDatabase';
import {USER_MIGRATIONS} from './database/migrations/user';
import type {RoadServices} from './roadData/createRoadServices';
import {LiveConnection} from './sync/LiveConnection';
import {Outbox} from './sync/Outbox';
import {SyncEngine} from './sync/SyncEngine';

export interface UserServices extends UserContext {
  licence: LicenceMonitor;
  sync: SyncEngine;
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
  const sync = new SyncEngine(
    context,
    {uploaders: {}, pullSources: []},
    {
      canUpload: () => context.api.token !== null,
      canPull: () => !licence.isBlocked(),
    },
  );
  const liveConnection = new LiveConnection(context, sync);

  licence.start();
  sync.start();
  liveConnection.start();

  return {
    ...context,
    licence,
    sync,
    resume() {
      licence.checkInBackground();
      sync.resume();
      liveConnection.reconnect();
    },
    async stop() {
      liveConnection.stop();
      licence.stop();
      await sync.stop();
      await context.database.close();
    },
  };
}
