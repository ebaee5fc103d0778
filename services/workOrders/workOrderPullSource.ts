import type {SqlStatement} from '../../device/Database';
import {parseOptionalTime} from '../../utils/time';
import type {Schemas} from '../api/types';
import {buildStateRow} from '../database/repositories/workOrderRepository';
import {
  buildBulkDeletes,
  buildBulkUpserts,
  buildUpsert,
} from '../database/sqlBuilders';
import {buildPulledDelete, buildPulledUpsert} from '../database/syncSql';
import type {PullSource} from '../sync/syncTypes';

type PulledOrder = Schemas['WorkOrder'];

/** The supervisor's edits always apply. The state waits for a pending transition. */
function buildOrderStatements(order: PulledOrder): SqlStatement[] {
  const {id, objectIds} = order;
  const stateRow = buildStateRow({
    ...order,
    startedAt: parseOptionalTime(order.startedAt),
    completedAt: parseOptionalTime(order.completedAt),
    completionConflictAt: parseOptionalTime(order.completionConflictAt),
  });
  const itemRows = objectIds.map(objectId => ({
    work_order_id: id,
    object_id: objectId,
  }));
  return [
    buildUpsert('work_orders', {
      id,
      title: order.title,
      description: order.description,
      due_date: order.dueDate,
      project_id: order.projectId,
      assignee_id: order.assigneeId,
      assignee_name: order.assigneeName,
      assigned_at: Date.parse(order.assignedAt),
      created_by_name: order.createdByName,
      object_count: objectIds.length,
    }),
    buildPulledUpsert('work_order_states', {id, ...stateRow}),
    ...buildBulkUpserts('work_order_items', itemRows),
  ];
}

export const workOrderPullSource: PullSource<PulledOrder> = {
  topic: 'workOrders',
  path: '/workorders',
  buildStatements: (items, removedIds) => [
    ...buildBulkDeletes('work_order_items', 'work_order_id', [
      ...items.map(order => order.id),
      ...removedIds,
    ]),
    ...buildBulkDeletes('work_orders', 'id', removedIds),
    ...buildBulkDeletes('work_order_reads', 'id', removedIds),
    // A pending state is kept, because the order can be reassigned back.
    ...removedIds.map(id => buildPulledDelete('work_order_states', id)),
    ...items.flatMap(buildOrderStatements),
  ],
};
