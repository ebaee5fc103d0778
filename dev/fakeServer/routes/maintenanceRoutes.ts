import {encodePath} from '../../../models/path';
import type {Schemas} from '../../../services/api/types';
import {RecordStore} from '../RecordStore';
import {getE6Coordinate} from '../roadFixture';
import type {ServerCore} from '../serverCore';
import type {RegistrationState} from './registrationRoutes';

type Route = Schemas['MaintenanceRoute'];

type RouteFields = Partial<Route> & Pick<Route, 'projectId'>;

const DEFAULT_LENGTH_M = 600;

interface MaintenanceState {
  maintenanceRoutes: RecordStore<Route>;
  /** Stands in for the portal. The default route is `EV6 S141D1 m0–600`. */
  createMaintenanceRoute(orgId: string, fields: RouteFields): Route;
}

export function addMaintenanceRoutes(
  server: ServerCore & RegistrationState,
): MaintenanceState {
  const maintenanceRoutes = new RecordStore<Route>();
  server.router.get('/maintenance-routes', ({user, query}) =>
    maintenanceRoutes.getPullPage(user, query.since, route =>
      server.canSeeProject(user, route.projectId),
    ),
  );
  const range = {
    stretchLabel: 'EV6 S141D1',
    fromMetre: 0,
    toMetre: DEFAULT_LENGTH_M,
    startM: 0,
    isOneWay: false,
    isJunction: false,
    path: encodePath([getE6Coordinate(0), getE6Coordinate(DEFAULT_LENGTH_M)]),
  };
  return {
    maintenanceRoutes,
    createMaintenanceRoute: (orgId, fields) =>
      maintenanceRoutes.upsertRecord(orgId, {
        id: crypto.randomUUID(),
        name: 'Route 1',
        activity: 'salting',
        directionRule: 'either',
        ranges: [range],
        tunnels: [],
        updatedAt: server.getTimestamp(),
        deleted: false,
        ...fields,
      }),
  };
}
