import {getFreshLocation} from '../../models/recordLocation';
import {isOnSite, type ObjectSummary} from '../../models/registryObject';
import {
  applyTransition,
  buildCompletionSchema,
  canCarryOutOrder,
  isLastOpenItem,
  type WorkOrder,
} from '../../models/workOrder';
import {formatIsoTime} from '../../utils/time';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {
  countDoneEntries,
  findOrderItem,
  listOrderObjectIds,
  listUnsyncedEntryIds,
} from '../database/repositories/orderItemRepository';
import {findRegistration} from '../database/repositories/registrationRepository';
import {
  buildStateRow,
  findWorkOrder,
} from '../database/repositories/workOrderRepository';
import {buildUpdate, buildUpsert} from '../database/sqlBuilders';
import {type LocalWrite, mergeWrites} from '../localWrite';
import type {RegistrationServices} from '../registrations/createRegistrationServices';
import type {OpenedDraft} from '../registrations/DraftService';
import type {RegistrationInput} from '../registrations/RegistrationService';
import {locateObject} from './locateObject';

type TransitionFields = Omit<
  Schemas['WorkOrderTransitionRequest'],
  'occurredAt'
>;

export type EntryOrder = Pick<WorkOrder, 'id' | 'projectId'>;

export type EntryObject = Pick<ObjectSummary, 'id' | 'lat' | 'lon' | 'roadRef'>;

/** The assignee's actions. Each one commits in a single transaction. */
export class WorkOrderService {
  constructor(
    private readonly context: UserContext,
    private readonly registrations: RegistrationServices,
  ) {}

  async startOrder(id: string): Promise<void> {
    const order = await this.getOrder(id);
    await this.commitWrites(this.buildStart(order));
  }

  /** Rejects without a `comment` while the order has open objects. */
  async completeOrder(id: string, comment = ''): Promise<void> {
    const order = await this.getOrder(id);
    const fields = buildCompletionSchema(order).parse({comment});
    await this.commitWrites([
      await this.buildCompletion(order, fields.comment),
    ]);
  }

  async reopenOrder(id: string): Promise<void> {
    const order = await this.getOrder(id);
    await this.commitWrites(this.buildReopen(order));
  }

  async openDoneEntryDraft(
    order: EntryOrder,
    object: EntryObject,
  ): Promise<OpenedDraft> {
    return this.registrations.drafts.openDoneEntryDraft(
      await this.buildDoneEntry(order, object),
    );
  }

  /**
   * Saves a done entry and resolves to its id. It takes records, not ids, because
   * the entry is kept even if a pull has meanwhile removed `order` or `object`.
   */
  async markDone(
    order: EntryOrder,
    object: EntryObject,
    fields?: Partial<RegistrationInput>,
  ): Promise<string> {
    const entry = await this.buildDoneEntry(order, object, fields);
    await this.saveRegistration(entry);
    return entry.id;
  }

  /** Saves any registration. A done entry can start or complete its order. */
  async saveRegistration(input: RegistrationInput): Promise<void> {
    await this.registrations.records.saveRegistration(
      input,
      await this.buildProgress(input),
    );
  }

  /** Deletes any registration. If that makes an object open, its order reopens. */
  async deleteRegistration(id: string): Promise<void> {
    await this.registrations.records.deleteRegistration(
      id,
      await this.buildUndo(id),
    );
  }

  /** Stores a server time, so that the device's clock cannot hide a later event. */
  async markRead(order: WorkOrder): Promise<void> {
    await this.context.database.executeBatch([
      buildUpsert('work_order_reads', {
        id: order.id,
        read_event_at: order.completionConflictAt ?? order.assignedAt,
      }),
    ]);
    this.context.changes.emit(['workOrders']);
  }

  private async getOrder(id: string): Promise<WorkOrder> {
    const order = await findWorkOrder(this.context.database, id);
    if (!order) {
      throw new Error(`No work order has id=${id}`);
    }
    return order;
  }

  private commitWrites(writes: LocalWrite[]): Promise<void> {
    const {statements, changes} = mergeWrites(writes);
    return this.context.outbox.commit(statements, changes);
  }

  /** Away from `object`, the position is that of `fields`, or else the object's as a pin. */
  private async buildDoneEntry(
    order: EntryOrder,
    object: EntryObject,
    fields?: Partial<RegistrationInput>,
  ): Promise<RegistrationInput> {
    const {device, roads} = this.context;
    const ownLocation = getFreshLocation(roads.position.getState());
    const location =
      ownLocation && isOnSite(ownLocation, object)
        ? ownLocation
        : fields?.location;
    return {
      id: device.system.createUuid(),
      category: '',
      comment: '',
      ...fields,
      type: 'work_performed',
      location: location ?? (await locateObject(roads.network, object)),
      projectId: order.projectId,
      objectId: object.id,
      workOrderId: order.id,
    };
  }

  /** The transition, if any, that saving the registration causes. */
  private async buildProgress({
    id,
    workOrderId,
    objectId,
  }: RegistrationInput): Promise<LocalWrite[]> {
    if (!workOrderId || !objectId) {
      return [];
    }
    const {database} = this.context;
    const order = await findWorkOrder(database, workOrderId);
    const item = await findOrderItem(database, workOrderId, objectId);
    if (!order) {
      return [];
    }
    return item && isLastOpenItem(order, item)
      ? [await this.buildCompletion(order, '', [id])]
      : this.buildStart(order);
  }

  /** The transition, if any, that deleting the registration `entryId` causes. */
  private async buildUndo(entryId: string): Promise<LocalWrite[]> {
    const {database} = this.context;
    const entry = await findRegistration(database, entryId);
    if (
      entry?.type !== 'work_performed' ||
      !entry.workOrderId ||
      !entry.objectId
    ) {
      return [];
    }
    const order = await findWorkOrder(database, entry.workOrderId);
    const entryCount = await countDoneEntries(
      database,
      entry.workOrderId,
      entry.objectId,
    );
    return order && entryCount === 1 ? this.buildReopen(order) : [];
  }

  private buildStart(order: WorkOrder): LocalWrite[] {
    return order.status === 'assigned'
      ? [this.buildTransition(order, {transition: 'start'})]
      : [];
  }

  private buildReopen(order: WorkOrder): LocalWrite[] {
    return order.status === 'completed'
      ? [this.buildTransition(order, {transition: 'reopen'})]
      : [];
  }

  private async buildCompletion(
    order: WorkOrder,
    comment: string,
    unsavedEntryIds: string[] = [],
  ): Promise<LocalWrite> {
    const {database} = this.context;
    const knownObjectIds = await listOrderObjectIds(database, order.id);
    // Without a comment, the server reports "in progress" until it has every entry.
    const parentIds = comment
      ? []
      : [
          ...unsavedEntryIds,
          ...(await listUnsyncedEntryIds(database, order.id)),
        ];
    return this.buildTransition(
      order,
      {transition: 'complete', comment, knownObjectIds},
      parentIds,
    );
  }

  private buildTransition(
    order: WorkOrder,
    fields: TransitionFields,
    parentIds: string[] = [],
  ): LocalWrite {
    const {device, user} = this.context;
    if (!canCarryOutOrder(user, order)) {
      throw new Error(
        `User ${user.id} with role=${user.role} cannot change an order with assigneeId=${order.assigneeId}`,
      );
    }
    const now = device.clock.now();
    const state = applyTransition(
      order,
      fields.transition,
      now,
      fields.comment,
    );
    return {
      statements: [
        buildUpdate('work_order_states', {id: order.id}, buildStateRow(state)),
      ],
      changes: [
        {
          entity: 'workOrder',
          entityId: order.id,
          op: 'update',
          payload: {...fields, occurredAt: formatIsoTime(now)},
          title: order.title,
          parentIds,
        },
      ],
    };
  }
}
