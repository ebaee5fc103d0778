import type {Database} from '../../device/Database';
import {
  type TrackSetup,
  trackSetupSchema,
  type TrackStretch,
} from '../../models/track';
import {findMaintenanceRoute} from '../database/repositories/maintenanceRouteRepository';
import {
  findStoredSetup,
  listRecentStretches,
  listTracks,
} from '../database/repositories/trackRepository';
import {findWorkOrder} from '../database/repositories/workOrderRepository';

const MAX_RECENT_STRETCH_COUNT = 20;

/** A remembered stretch must not add tracks to an order that is completed or gone. */
async function removeClosedOrder<Stretch extends TrackStretch>(
  database: Database,
  stretch: Stretch,
): Promise<Stretch> {
  const order =
    stretch.workOrderId && (await findWorkOrder(database, stretch.workOrderId));
  return order && order.status !== 'completed'
    ? stretch
    : {...stretch, workOrderId: null};
}

/** The last choices on this phone, or else those of the user's latest track. */
export async function findNextSetup(
  database: Database,
): Promise<TrackSetup | null> {
  const source =
    (await findStoredSetup(database)) ??
    (await listTracks(database, {}, {limit: 1}))[0];
  const setup = trackSetupSchema.safeParse(source).data;
  return setup ? removeClosedOrder(database, setup) : null;
}

/** The earlier stretches that the driver can pick from, besides the maintenance routes. */
export async function listStretches(
  database: Database,
): Promise<TrackStretch[]> {
  const stretches = await listRecentStretches(
    database,
    MAX_RECENT_STRETCH_COUNT,
  );
  return Promise.all(
    stretches
      .filter(stretch => !stretch.maintenanceRouteId)
      .map(stretch => removeClosedOrder(database, stretch)),
  );
}

/** Null leaves the project to be suggested by the track's first point. */
export async function findSetupProjectId(
  database: Database,
  {workOrderId, maintenanceRouteId: routeId}: TrackSetup,
): Promise<string | null> {
  const order = workOrderId ? await findWorkOrder(database, workOrderId) : null;
  const route = routeId ? await findMaintenanceRoute(database, routeId) : null;
  return order?.projectId ?? route?.projectId ?? null;
}
