import {z} from 'zod';
import {formatIsoDate} from '../utils/time';
import {type Authorship, canChangeRecord} from './authorship';
import type {DateRange} from './dateRange';
import {sortByDistance} from './geometry';
import {LIMITS} from './limits';
import type {SyncState} from './outbox';
import type {Coordinate} from './position';
import type {Registration} from './registration';
import type {ObjectSummary} from './registryObject';
import {buildTextSchema} from './userText';

export type WorkOrderStatus = 'assigned' | 'in_progress' | 'completed';

type WorkOrderTransition = 'start' | 'complete' | 'reopen';

/** The part of an order that its assignee changes. */
export interface WorkOrderState {
  status: WorkOrderStatus;
  startedAt: number | null;
  completedAt: number | null;
  completionComment: string;
  /** When objects that the supervisor added overruled a completion. */
  completionConflictAt: number | null;
}

export interface WorkOrder extends WorkOrderState {
  id: string;
  title: string;
  description: string;
  /** `YYYY-MM-DD`. */
  dueDate: string | null;
  projectId: string | null;
  assigneeId: string;
  assigneeName: string;
  assignedAt: number;
  createdByName: string;
  objectCount: number;
  doneCount: number;
  /** It was assigned, or its completion overruled, since it was last opened. */
  isUnread: boolean;
  /** `synced` only when its done entries are synced too. */
  syncState: SyncState;
}

export interface WorkOrderFilter {
  dueRange?: DateRange | null;
  /** Keeps the orders that are overdue on this `YYYY-MM-DD` date. */
  overdueOn?: string | null;
  isOpen?: boolean;
  objectId?: string;
}

export interface WorkOrderCounts {
  totalCount: number;
  openCount: number;
  unreadCount: number;
}

/** An object in an order. */
export interface OrderItem extends ObjectSummary {
  /** The latest done entry, or null while the object is open. */
  doneEntry: (Authorship & {id: string}) | null;
}

export function getOpenCount({objectCount, doneCount}: WorkOrder): number {
  return objectCount - doneCount;
}

export function isPartlyCompleted(order: WorkOrder): boolean {
  return (
    order.status === 'completed' &&
    order.completionComment !== '' &&
    getOpenCount(order) > 0
  );
}

/** A partial completion requires a comment. */
export function buildCompletionSchema(
  order: WorkOrder,
): z.ZodObject<{comment: z.ZodString}> {
  const minLength = getOpenCount(order) > 0 ? 1 : 0;
  return z.object({
    comment: buildTextSchema(LIMITS.commentMaxLength, minLength),
  });
}

/** Whether a done entry for `item` also completes `order`. */
export function isLastOpenItem(order: WorkOrder, item: OrderItem): boolean {
  return (
    order.status !== 'completed' && !item.doneEntry && getOpenCount(order) === 1
  );
}

export function canCarryOutOrder(
  user: {id: string; role: string} | undefined,
  order: Pick<WorkOrder, 'assigneeId'>,
): boolean {
  return canChangeRecord(user, {createdBy: order.assigneeId});
}

export function isOverdue(
  {status, dueDate}: Pick<WorkOrder, 'status' | 'dueDate'>,
  now: number,
): boolean {
  return status !== 'completed' && !!dueDate && dueDate < formatIsoDate(now);
}

export function applyTransition(
  state: WorkOrderState,
  transition: WorkOrderTransition,
  occurredAt: number,
  comment = '',
): WorkOrderState {
  const isCompleted = transition === 'complete';
  return {
    status: isCompleted ? 'completed' : 'in_progress',
    startedAt: state.startedAt ?? occurredAt,
    completedAt: isCompleted ? occurredAt : null,
    completionComment: comment,
    completionConflictAt: null,
  };
}

export function isResolved({followUp}: Registration): boolean {
  return followUp !== null && followUp.resolvedAt !== null;
}

/** Unresolved findings first, and within each group the nearest first. */
export function sortFindings(
  findings: Registration[],
  origin: Coordinate | null,
): Registration[] {
  return sortByDistance(findings, origin, finding => finding.location).sort(
    (first, second) => Number(isResolved(first)) - Number(isResolved(second)),
  );
}
