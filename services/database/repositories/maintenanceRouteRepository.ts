import type {Database} from '../../../device/Database';
import type {
  MaintenanceRoute,
  RouteLayout,
  RouteSummary,
} from '../../../models/maintenanceRoute';

const SUMMARY_COLUMNS =
  'id, project_id AS projectId, name, activity, length_m AS lengthM';

export function listMaintenanceRoutes(
  database: Database,
): Promise<RouteSummary[]> {
  return database.query<RouteSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM maintenance_routes ORDER BY name COLLATE NOCASE`,
  );
}

export async function findMaintenanceRoute(
  database: Database,
  id: string,
): Promise<MaintenanceRoute | null> {
  const [row] = await database.query<RouteSummary & {layout: string}>(
    `SELECT ${SUMMARY_COLUMNS}, layout FROM maintenance_routes WHERE id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  const {layout, ...summary} = row;
  return {...summary, ...(JSON.parse(layout) as RouteLayout)};
}
