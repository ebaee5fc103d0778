import type {Database} from '../../../device/Database';
import type {
  WorkOrder,
  WorkOrderCounts,
  WorkOrderFilter,
  WorkOrderState,
} from '../../../models/workOrder';
import {formatIsoDate} from '../../../utils/time';
import type {SqlRow} from '../sqlBuilders';
import {joinConditions, type SqlCondition} from '../sqlConditions';
import {buildWorstSyncStateSql} from '../syncSql';
import {buildDoneCountSql} from '../workOrderSql';

const ORDERS_SQL = `work_orders JOIN work_order_states USING (id)
  LEFT JOIN work_order_reads USING (id)`;

const IS_OPEN_SQL = "status <> 'completed'";

// An order that the assignee started on another phone is not new to them.
const IS_UNREAD_SQL = `(${IS_OPEN_SQL} AND
  COALESCE(completion_conflict_at, assigned_at) > COALESCE(read_event_at, started_at, 0))`;

const SORT_SQL = `CASE status WHEN 'in_progress' THEN 0 WHEN 'assigned' THEN 1 ELSE 2 END,
  completed_at DESC, due_date IS NULL, due_date, assigned_at DESC, id`;

const SYNC_STATE_SQL = buildWorstSyncStateSql(
  'page.id',
  'done_entries',
  'work_order_id',
);

/** The limit applies before the per-row subqueries run. */
async function selectOrders(
  database: Database,
  condition: SqlCondition,
  limit: number,
): Promise<WorkOrder[]> {
  const rows = await database.query<
    Omit<WorkOrder, 'isUnread'> & {isUnread: number}
  >(
    `SELECT id, title, description, due_date AS dueDate, project_id AS projectId,
      assignee_id AS assigneeId, assignee_name AS assigneeName,
      assigned_at AS assignedAt, created_by_name AS createdByName, status,
      started_at AS startedAt, completed_at AS completedAt,
      completion_comment AS completionComment,
      completion_conflict_at AS completionConflictAt,
      object_count AS objectCount, ${buildDoneCountSql('page.id')} AS doneCount,
      ${IS_UNREAD_SQL} AS isUnread, ${SYNC_STATE_SQL} AS syncState
    FROM (
      SELECT * FROM ${ORDERS_SQL} WHERE ${condition.sql} ORDER BY ${SORT_SQL} LIMIT ?
    ) AS page
    ORDER BY ${SORT_SQL}`,
    [...condition.params, limit],
  );
  return rows.map(row => ({...row, isUnread: row.isUnread === 1}));
}

function buildFilterCondition({
  dueRange,
  overdueOn,
  isOpen,
  objectId,
}: WorkOrderFilter): SqlCondition {
  return joinConditions([
    dueRange && {
      sql: 'due_date >= ? AND due_date < ?',
      params: [formatIsoDate(dueRange.start), formatIsoDate(dueRange.end)],
    },
    overdueOn
      ? {sql: `${IS_OPEN_SQL} AND due_date < ?`, params: [overdueOn]}
      : null,
    isOpen ? {sql: IS_OPEN_SQL, params: []} : null,
    objectId
      ? {
          sql: `EXISTS (SELECT 1 FROM work_order_items
            WHERE work_order_id = work_orders.id AND object_id = ?)`,
          params: [objectId],
        }
      : null,
  ]);
}

export async function findWorkOrder(
  database: Database,
  id: string,
): Promise<WorkOrder | null> {
  const [order] = await selectOrders(
    database,
    {sql: 'id = ?', params: [id]},
    1,
  );
  return order ?? null;
}

/** In progress and then assigned, by due date; then completed, latest first. */
export function listWorkOrders(
  database: Database,
  filter: WorkOrderFilter,
  limit: number,
): Promise<WorkOrder[]> {
  return selectOrders(database, buildFilterCondition(filter), limit);
}

export async function countWorkOrders(
  database: Database,
): Promise<WorkOrderCounts> {
  const [counts] = await database.query<WorkOrderCounts>(
    `SELECT COUNT(*) AS totalCount, TOTAL(${IS_OPEN_SQL}) AS openCount,
      TOTAL(${IS_UNREAD_SQL}) AS unreadCount
    FROM ${ORDERS_SQL}`,
  );
  return counts;
}

export function buildStateRow(state: WorkOrderState): SqlRow {
  return {
    status: state.status,
    started_at: state.startedAt,
    completed_at: state.completedAt,
    completion_comment: state.completionComment,
    completion_conflict_at: state.completionConflictAt,
  };
}
