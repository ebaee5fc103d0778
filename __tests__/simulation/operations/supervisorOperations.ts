import {
  createObject,
  createOrder,
  deleteOrder,
  updateOrder,
} from '../../support/workOrderFixtures';
import type {User} from '../../../services/api/types';
import type {ExpectedRecord} from '../ExpectedRecord';
import type {WeightedItems} from '../Random';
import type {Operation, Simulation} from '../Simulation';

async function createObjects(
  simulation: Simulation,
  user: User,
): Promise<string[]> {
  const ids: string[] = [];
  const objectCount = simulation.random.getInteger(0, 4);
  while (ids.length < objectCount) {
    const name = simulation.createUniqueText();
    const {id} = await createObject({orgId: user.orgId, name});
    simulation.addRecord('object', id, user, name);
    ids.push(id);
  }
  return ids;
}

function pickOrder(
  simulation: Simulation,
  user: User,
): ExpectedRecord | undefined {
  return simulation.random.pickItem(simulation.listRecords('workOrder', user));
}

const assignOrder: Operation = async (simulation, {user}) => {
  const objectIds = await createObjects(simulation, user);
  const {id} = await createOrder({assigneeId: user.id, objectIds});
  const {supervisor} = simulation.getOrganisation(user);
  simulation.addRecord('workOrder', id, supervisor.user, 'assigned');
};

/** An unrelated edit, which every transition from a phone must survive. */
const renameOrder: Operation = async (simulation, {user}) => {
  const order = pickOrder(simulation, user);
  if (order) {
    await updateOrder({
      orderId: order.id,
      title: simulation.createUniqueText(),
    });
  }
};

const reassignOrder: Operation = async (simulation, {user}) => {
  const order = pickOrder(simulation, user);
  if (order) {
    await updateOrder({orderId: order.id, assigneeId: user.id});
    order.isValuePredictable = false;
  }
};

const replaceOrderObjects: Operation = async (simulation, {user}) => {
  const order = pickOrder(simulation, user);
  if (order) {
    const objectIds = await createObjects(simulation, user);
    await updateOrder({orderId: order.id, objectIds});
    order.isValuePredictable = false;
  }
};

const removeOrder: Operation = async (simulation, {user}) => {
  const order = pickOrder(simulation, user);
  if (order) {
    await deleteOrder({orderId: order.id});
    order.isDeletedInPortal = true;
  }
};

/** Actions in the portal, by the supervisor of the phone's user. */
export const SUPERVISOR_OPERATIONS: WeightedItems<Operation> = [
  [16, assignOrder],
  [4, renameOrder],
  [4, reassignOrder],
  [2, replaceOrderObjects],
  [2, removeOrder],
];
