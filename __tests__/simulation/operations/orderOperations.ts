import {isLastOpenItem, type WorkOrder} from '../../../models/workOrder';
import {listOrderItems} from '../../../services/database/repositories/orderItemRepository';
import {findWorkOrder} from '../../../services/database/repositories/workOrderRepository';
import type {WeightedItems} from '../Random';
import type {SimulatedPhone} from '../SimulatedPhone';
import type {Operation, Simulation} from '../Simulation';
import {addPhotoRecords, takePhotos} from './registrationOperations';

async function pickOrder(
  simulation: Simulation,
  phone: SimulatedPhone,
): Promise<WorkOrder | null> {
  const record = await simulation.pickRecord(phone, 'workOrder');
  return record ? findWorkOrder(phone.userServices.database, record.id) : null;
}

const changeOrderStatus: Operation = async (simulation, phone) => {
  const {orders} = phone.userServices.workOrders;
  const order = await pickOrder(simulation, phone);
  if (!order) {
    return;
  }
  const record = simulation.records.get(order.id)!;
  if (order.status === 'assigned') {
    await orders.startOrder(order.id);
    record.setValue(phone, 'in_progress');
  } else if (order.status === 'in_progress') {
    await orders.completeOrder(order.id, simulation.createUniqueText());
    record.setValue(phone, 'completed');
  } else {
    await orders.reopenOrder(order.id);
    record.setValue(phone, 'in_progress');
  }
};

const markObjectDone: Operation = async (simulation, phone) => {
  const {database, workOrders} = phone.userServices;
  const order = await pickOrder(simulation, phone);
  const [item] = order
    ? await listOrderItems(database, order.id, {origin: null, limit: 1})
    : [];
  if (!order || order.status === 'completed' || !item || item.doneEntry) {
    return;
  }
  const comment = simulation.createUniqueText();
  const addedPhotos = await takePhotos(simulation, phone);
  const id = await workOrders.orders.markDone(order, item, {
    comment,
    addedPhotos,
  });
  const entry = simulation.addRecord('registration', id, phone.user, comment);
  addPhotoRecords(simulation, entry, addedPhotos);
  simulation.records
    .get(order.id)!
    .setValue(phone, isLastOpenItem(order, item) ? 'completed' : 'in_progress');
};

export const ORDER_OPERATIONS: WeightedItems<Operation> = [
  [6, changeOrderStatus],
  [10, markObjectDone],
];
