import type {Schemas, User} from '../../services/api/types';
import type {WorkOrderRecords} from './WorkOrderRecords';
import type {ServerCore} from './serverCore';

type WorkOrder = Schemas['WorkOrder'];
type RegistryObject = Schemas['RegistryObject'];

export type ObjectFields = Partial<
  Pick<
    RegistryObject,
    'kind' | 'name' | 'lat' | 'lon' | 'roadRef' | 'externalId' | 'attributes'
  >
>;

export type OrderFields = Partial<
  Pick<
    WorkOrder,
    | 'title'
    | 'description'
    | 'dueDate'
    | 'projectId'
    | 'assigneeId'
    | 'objectIds'
  >
>;

/** A supervisor's actions in the portal, with the arguments of Django's fixtures. */
export class FakeSupervisor {
  constructor(
    private readonly server: ServerCore,
    private readonly records: WorkOrderRecords,
  ) {}

  createObject(fields: ObjectFields & {orgId: string}): RegistryObject {
    return this.records.objects.upsertRecord(fields.orgId, {
      id: crypto.randomUUID(),
      kind: 'culvert',
      name: 'Culvert 1',
      lat: 67.25,
      lon: 15.4,
      roadRef: null,
      externalId: '',
      attributes: {},
      lastWorkAt: null,
      updatedAt: this.server.getTimestamp(),
      deleted: false,
      ...fields,
    });
  }

  /** Also removes the object from open orders. */
  deleteObject({objectId}: {objectId: string}): void {
    const {objects, orders} = this.records;
    const {orgId} = objects.patchRecord(objectId, {deleted: true});
    for (const {id, status, objectIds} of orders.listRecords(orgId)) {
      if (status !== 'completed' && objectIds.includes(objectId)) {
        this.updateOrder({
          orderId: id,
          objectIds: objectIds.filter(otherId => otherId !== objectId),
        });
      }
    }
  }

  createOrder({
    findingIds = [],
    objectIds = [],
    ...fields
  }: OrderFields & {assigneeId: string; findingIds?: string[]}): WorkOrder {
    const {orgId} = this.getUser(fields.assigneeId);
    const now = this.server.getTimestamp();
    const id = crypto.randomUUID();
    const findingObjectIds = this.records.linkFindings(id, findingIds);
    this.records.orders.upsertRecord(orgId, {
      id,
      orgId,
      title: 'Clear culverts',
      description: '',
      dueDate: null,
      projectId: null,
      objectIds: [...new Set([...objectIds, ...findingObjectIds])],
      status: 'assigned',
      startedAt: null,
      completedAt: null,
      completionComment: '',
      completionConflictAt: null,
      createdBy: crypto.randomUUID(),
      createdByName: 'Supervisor North',
      createdAt: now,
      updatedAt: now,
      deleted: false,
      ...fields,
      ...this.buildAssignment(fields.assigneeId),
    });
    return this.records.saveOrder(id, {});
  }

  /** Changes only the given fields. */
  updateOrder({orderId, ...fields}: OrderFields & {orderId: string}): void {
    const order = this.records.orders.patchRecord(orderId, {});
    const {assigneeId = order.assigneeId, objectIds = []} = fields;
    if (objectIds.some(id => !order.objectIds.includes(id))) {
      this.records.overruleCompletion(orderId);
    }
    this.records.saveOrder(orderId, {
      ...fields,
      ...(assigneeId !== order.assigneeId && {
        ...this.buildAssignment(assigneeId),
        completionConflictAt: null,
      }),
    });
  }

  deleteOrder({orderId}: {orderId: string}): void {
    this.records.saveOrder(orderId, {deleted: true});
  }

  private getUser(id: string): User {
    const user = this.server.accounts.findUser(id);
    if (!user) {
      throw new Error(`No user has id=${id}`);
    }
    return user;
  }

  private buildAssignment(
    assigneeId: string,
  ): Pick<WorkOrder, 'assigneeName' | 'assignedAt'> {
    return {
      assigneeName: this.getUser(assigneeId).displayName,
      assignedAt: this.server.getTimestamp(),
    };
  }
}
