import type {BoundingBox} from '../../models/position';

export interface SqlCondition {
  sql: string;
  params: (string | number)[];
}

/** Identifies the last row of a page in a list that is ordered newest first. */
export interface PageKey {
  time: number;
  id: string;
}

export interface PageOptions {
  limit: number;
  after?: PageKey | null;
}

/** Joins the present conditions with AND. Without any, every row matches. */
export function joinConditions(
  conditions: (SqlCondition | null | undefined)[],
): SqlCondition {
  const presentConditions = conditions.filter(condition => !!condition);
  return {
    sql: presentConditions.map(({sql}) => `(${sql})`).join(' AND ') || '1',
    params: presentConditions.flatMap(({params}) => params),
  };
}

/** Null for an absent `value`, which `joinConditions` leaves out. */
export function buildEqualityFilter(
  column: string,
  value: string | null | undefined,
): SqlCondition | null {
  return value ? {sql: `${column} = ?`, params: [value]} : null;
}

export function buildBoundsCondition(bounds: BoundingBox): SqlCondition {
  return {
    sql: 'lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?',
    params: [bounds.minLat, bounds.maxLat, bounds.minLon, bounds.maxLon],
  };
}

/** `(timeColumn, id) < key`, in a form that SQLite 3.9 resolves with an index. */
export function buildKeysetCondition(
  timeColumn: string,
  {time, id}: PageKey,
): SqlCondition {
  return {
    sql: `${timeColumn} <= ? AND (${timeColumn} < ? OR id < ?)`,
    params: [time, time, id],
  };
}
