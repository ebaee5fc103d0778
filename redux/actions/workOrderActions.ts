import type {ValidRegistrationDraft} from '../../models/registrationDraft';
import type {ObjectSummary} from '../../models/registryObject';
import type {WorkOrder} from '../../models/workOrder';
import type {WorkOrderService} from '../../services/workOrders/WorkOrderService';
import type {AppThunk} from '../createStore';
import {runUserOperation} from './noticeActions';

function runOrderOperation(
  operation: (orders: WorkOrderService) => Promise<unknown>,
): AppThunk<boolean> {
  return runUserOperation(({workOrders}) => operation(workOrders.orders));
}

export function startOrder(id: string): AppThunk<boolean> {
  return runOrderOperation(orders => orders.startOrder(id));
}

export function completeOrder(id: string, comment: string): AppThunk<boolean> {
  return runOrderOperation(orders => orders.completeOrder(id, comment));
}

export function reopenOrder(id: string): AppThunk<boolean> {
  return runOrderOperation(orders => orders.reopenOrder(id));
}

export function markObjectDone(
  order: WorkOrder,
  object: ObjectSummary,
  draft: ValidRegistrationDraft,
): AppThunk<boolean> {
  return runOrderOperation(orders => orders.markDone(order, object, draft));
}

export function undoDoneEntry(id: string): AppThunk<boolean> {
  return runOrderOperation(orders => orders.deleteRegistration(id));
}

/** This write is automatic, so a failure only leaves the badge on. */
export function markOrderRead(order: WorkOrder): AppThunk {
  return (_dispatch, _getState, services) =>
    services
      .getUserServices()
      .workOrders.orders.markRead(order)
      .catch(() => {});
}
