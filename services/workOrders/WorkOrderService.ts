import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import {isOnSite, type ObjectSummary} from '../../models/registryObject';
import {
  applyTransition,
  buildCompletionSchema,
  canCarryOutOrder,
  type DoneEntryFields,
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
import {listRegistrationPhotos} from '../database/repositories/photoRepository';
import {findRegistration} from '../database/repositories/registrationRepository';
import {
  buildStateRow,
  findWorkOrder,
} from '../database/repositories/workOrderRepository';
import {buildUpdate, buildUpsert} from '../database/sqlBuilders';
import {type LocalWrite, mergeWrites} from '../localWrite';
import type {RegistrationServices} from '../registrations/createRegistrationServices';
import {locatePin} from '../registrations/locatePin';

type TransitionFields = Omit<
  Schemas['WorkOrderTransitionRequest'],
  'occurredAt'
>;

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

  /**
   * Saves a done entry and resolves to its id. It takes records, not ids, because
   * the entry is kept even if a pull has meanwhile removed `order` or `object`.
   */
  async markDone(
    order: Pick<WorkOrder, 'id' | 'projectId'>,
    object: Pick<ObjectSummary, 'id' | 'lat' | 'lon'>,
    {comment = '', addedPhotos}: Partial<DoneEntryFields> = {},
  ): Promise<string> {
    const id = this.context.device.system.createUuid();
    const entry = await this.registrations.records.buildSave({
      id,
      type: 'work_performed',
      category: '',
      comment,
      addedPhotos,
      location: await this.locateWork(object),
      projectId: order.projectId,
      objectId: object.id,
      workOrderId: order.id,
    });
    await this.commitWrites([
      entry,
      ...(await this.buildProgress(order.id, object.id, id)),
    ]);
    return id;
  }

  /** Deletes any registration. If that makes an object open, its order reopens. */
  async deleteRegistration(id: string): Promise<void> {
    const {records, photoFiles} = this.registrations;
    const photos = await listRegistrationPhotos(this.context.database, id);
    await this.commitWrites([
      await records.buildDelete(id),
      ...(await this.buildUndo(id)),
    ]);
    photoFiles.removePhotos(photos.map(photo => photo.id));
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

  /** Work that is reported from elsewhere gets the object's position, as a pin. */
  private async locateWork(
    object: Pick<ObjectSummary, 'lat' | 'lon'>,
  ): Promise<RecordLocation> {
    const {network, position} = this.context.roads;
    const location = getFreshLocation(position.getState());
    return location && isOnSite(location, object)
      ? location
      : locatePin(network, object);
  }

  /** The transition, if any, that the unsaved done entry `entryId` causes. */
  private async buildProgress(
    orderId: string,
    objectId: string,
    entryId: string,
  ): Promise<LocalWrite[]> {
    const order = await findWorkOrder(this.context.database, orderId);
    const item = await findOrderItem(this.context.database, orderId, objectId);
    if (!order) {
      return [];
    }
    return item && isLastOpenItem(order, item)
      ? [await this.buildCompletion(order, '', [entryId])]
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
