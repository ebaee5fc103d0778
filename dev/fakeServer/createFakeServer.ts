import type {Clock} from '../../device/Clock';
import {addAccountRoutes} from './routes/accountRoutes';
import {addMaintenanceRoutes} from './routes/maintenanceRoutes';
import {addOutboxRoutes} from './routes/outboxRoutes';
import {addRegistrationRoutes} from './routes/registrationRoutes';
import {addRoadRoutes} from './routes/roadRoutes';
import {addTileRoutes} from './routes/tileRoutes';
import {addTrackRoutes} from './routes/trackRoutes';
import {addWorkOrderRoutes} from './routes/workOrderRoutes';
import {createServerCore} from './serverCore';

export type FakeServer = ReturnType<typeof createFakeServer>;

/**
 * The API in memory. Each feature adds its routes and returns its records,
 * which the features after it and the tests can read and edit.
 */
export function createFakeServer(clock: Clock) {
  const core = createServerCore(clock);
  addAccountRoutes(core);
  addOutboxRoutes(core);
  const base = {
    ...core,
    ...addRoadRoutes(core),
    ...addRegistrationRoutes(core),
  };
  addTileRoutes(base);
  return {
    ...base,
    ...addWorkOrderRoutes(base),
    ...addMaintenanceRoutes(base),
    ...addTrackRoutes(base),
  };
}
