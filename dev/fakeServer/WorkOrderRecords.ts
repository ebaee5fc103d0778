import type {Schemas, User} from '../../services/api/types';
import {RecordStore} from './RecordStore';
import type {RegistrationState} from './routes/registrationRoutes';
import type {ServerCore} from './serverCore';

type WorkOrder = Schemas['WorkOrder'];
type Registration = Schemas['Registration'];
type OptionalTime = string | null | undefined;

/** Earliest first, without the absent ones. */
function sortTimes(times: OptionalTime[]): string[] {
  return times
    .flatMap(time => time ?? [])
    .sort((first, second) => Date.parse(first) - Date.parse(second));
}

/** `doneTimes` has one element per object, which is null while that object is open. */
function deriveStatus(
  order: WorkOrder,
  reportedAt: OptionalTime,
  doneTimes: OptionalTime[],
): Pick<WorkOrder, 'status' | 'startedAt' | 'completedAt'> {
  const [startedAt = null] = sortTimes([
    order.startedAt,
    reportedAt,
    ...doneTimes,
  ]);
  if (reportedAt && (order.completionComment || doneTimes.every(Boolean))) {
    const [completedAt] = sortTimes([reportedAt, ...doneTimes]).slice(-1);
    return {status: 'completed', startedAt, completedAt};
  }
  return {
    status: startedAt ? 'in_progress' : 'assigned',
    startedAt,
    completedAt: null,
  };
}

/** Orders and objects, with the values that Django derives from what has arrived. */
export class WorkOrderRecords {
  readonly orders = new RecordStore<WorkOrder>();
  readonly objects = new RecordStore<Schemas['RegistryObject']>();
  /** When the assignee pressed Complete, by order id. */
  private readonly completionTimes = new Map<string, string>();

  constructor(private readonly server: ServerCore & RegistrationState) {}

  saveOrder(id: string, changes: Partial<WorkOrder>): WorkOrder {
    const previous = this.orders.patchRecord(id, {});
    const edited = {...previous, ...changes};
    const doneTimes = new Map(
      edited.objectIds.map(objectId => [
        objectId,
        this.getLastWorkTime(objectId, id),
      ]),
    );
    const order = this.orders.patchRecord(id, {
      ...changes,
      ...deriveStatus(edited, this.completionTimes.get(id), [
        ...doneTimes.values(),
      ]),
      updatedAt: this.server.getTimestamp(),
    });
    this.server.orderProjectIds.set(id, order.projectId);
    this.refreshFindings(order, doneTimes);
    // A client sees objects through orders.
    [...previous.objectIds, ...order.objectIds].forEach(objectId =>
      this.objects.markChanged(objectId),
    );
    return order;
  }

  /** A transition on a deleted or reassigned order is accepted and ignored. */
  applyTransition(
    user: User,
    id: string,
    {
      transition,
      occurredAt,
      comment = '',
      knownObjectIds = [],
    }: Schemas['WorkOrderTransitionRequest'],
  ): void {
    const order = this.orders.getRecord(user.orgId, id);
    if (order.deleted || order.assigneeId !== user.id) {
      return;
    }
    if (transition === 'start') {
      this.saveOrder(id, {
        startedAt: sortTimes([order.startedAt, occurredAt])[0],
      });
    } else if (transition === 'reopen') {
      this.completionTimes.delete(id);
      this.saveOrder(id, {completionComment: '', completionConflictAt: null});
    } else {
      this.completionTimes.set(id, occurredAt);
      this.saveOrder(id, {
        completionComment: comment.trim(),
        completionConflictAt: null,
      });
      if (
        order.objectIds.some(objectId => !knownObjectIds.includes(objectId))
      ) {
        this.overruleCompletion(id);
      }
    }
  }

  overruleCompletion(id: string): void {
    if (this.completionTimes.delete(id)) {
      this.saveOrder(id, {
        completionComment: '',
        completionConflictAt: this.server.getTimestamp(),
      });
    }
  }

  /** A done entry starts its order even if it is deleted. */
  applyRegistration({
    type,
    workOrderId,
    objectId,
    createdAt,
  }: Registration): void {
    const order = this.orders.listRecords().find(({id}) => id === workOrderId);
    if (type === 'work_performed' && order && objectId) {
      this.saveOrder(order.id, {startedAt: order.startedAt ?? createdAt});
      this.objects.patchRecord(objectId, {
        lastWorkAt: this.getLastWorkTime(objectId),
      });
    }
  }

  /** Returns the ids of the findings' objects. `saveOrder` fills in each follow-up. */
  linkFindings(workOrderId: string, findingIds: string[]): string[] {
    const followUp = {workOrderId, title: '', resolvedAt: null};
    return findingIds.flatMap(
      id =>
        this.server.registrations.patchRecord(id, {followUp}).objectId ?? [],
    );
  }

  /** Without `workOrderId`, the entries of every order count. */
  private getLastWorkTime(
    objectId: string,
    workOrderId?: string,
  ): string | null {
    const entries = this.server.registrations
      .listRecords()
      .filter(
        entry =>
          entry.objectId === objectId &&
          entry.type === 'work_performed' &&
          !entry.deleted,
      )
      .filter(entry =>
        workOrderId ? entry.workOrderId === workOrderId : entry.workOrderId,
      );
    return sortTimes(entries.map(entry => entry.createdAt)).at(-1) ?? null;
  }

  private refreshFindings(
    order: WorkOrder,
    doneTimes: Map<string | null, string | null>,
  ): void {
    const {registrations} = this.server;
    const completedAt = [...doneTimes.values()].every(Boolean)
      ? order.completedAt
      : null;
    for (const {id, objectId, followUp} of registrations.listRecords()) {
      if (followUp?.workOrderId === order.id) {
        const doneAt = doneTimes.get(objectId);
        const resolvedAt = doneAt === undefined ? completedAt : doneAt;
        registrations.patchRecord(id, {
          followUp: order.deleted
            ? null
            : {...followUp, title: order.title, resolvedAt},
        });
      }
    }
  }
}
