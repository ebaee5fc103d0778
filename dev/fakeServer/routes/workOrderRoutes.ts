import type {Schemas, User} from '../../../services/api/types';
import {FakeSupervisor} from '../FakeSupervisor';
import type {RecordStore} from '../RecordStore';
import type {ServerCore} from '../serverCore';
import {WorkOrderRecords} from '../WorkOrderRecords';
import type {RegistrationState} from './registrationRoutes';

export interface WorkOrderState {
  workOrders: RecordStore<Schemas['WorkOrder']>;
  objects: RecordStore<Schemas['RegistryObject']>;
  supervisor: FakeSupervisor;
}

export function addWorkOrderRoutes(
  server: ServerCore & RegistrationState,
): WorkOrderState {
  const records = new WorkOrderRecords(server);
  const {orders, objects} = records;
  const canSeeOrder = (user: User, order: Schemas['WorkOrder']): boolean =>
    user.role === 'field_worker'
      ? order.assigneeId === user.id
      : server.canSeeProject(user, order.projectId);
  const canSeeObject = (user: User, objectId: string): boolean =>
    user.role !== 'client' ||
    orders
      .listRecords(user.orgId)
      .some(
        order =>
          !order.deleted &&
          canSeeOrder(user, order) &&
          order.objectIds.includes(objectId),
      );

  server.router.get('/workorders', ({user, query}) =>
    orders.getPullPage(user, query.since, order => canSeeOrder(user, order)),
  );
  server.router.get('/objects', ({user, query}) =>
    objects.getPullPage(user, query.since, ({id}) => canSeeObject(user, id)),
  );
  server.outbox.setHandler<Schemas['WorkOrderTransitionRequest']>('workOrder', {
    store: orders,
    applyItem: ({entityId, payload}, user) =>
      records.applyTransition(user, entityId, payload),
  });
  server.registrationReceived.subscribe(registration =>
    records.applyRegistration(registration),
  );
  return {
    workOrders: orders,
    objects,
    supervisor: new FakeSupervisor(server, records),
  };
}
