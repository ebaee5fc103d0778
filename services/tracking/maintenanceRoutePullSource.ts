import type {SqlStatement} from '../../device/Database';
import {getRouteLengthM, type RouteLayout} from '../../models/maintenanceRoute';
import type {Schemas} from '../api/types';
import {buildBulkDeletes, buildUpsert} from '../database/sqlBuilders';
import type {PullSource} from '../sync/syncTypes';

function buildRouteUpsert(route: Schemas['MaintenanceRoute']): SqlStatement {
  const {directionRule, ranges, tunnels} = route;
  return buildUpsert('maintenance_routes', {
    id: route.id,
    project_id: route.projectId,
    name: route.name,
    activity: route.activity,
    length_m: getRouteLengthM(ranges),
    layout: JSON.stringify({
      directionRule,
      ranges,
      tunnels,
    } satisfies RouteLayout),
  });
}

export const maintenanceRoutePullSource: PullSource<
  Schemas['MaintenanceRoute']
> = {
  topic: 'maintenanceRoutes',
  path: '/maintenance-routes',
  buildStatements: (items, removedIds) => [
    ...items.map(buildRouteUpsert),
    ...buildBulkDeletes('maintenance_routes', 'id', removedIds),
  ],
};
