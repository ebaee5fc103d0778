import type {UserContext} from '../contexts';
import type {RegistrationServices} from '../registrations/createRegistrationServices';
import {objectPullSource} from '../registry/objectPullSource';
import type {SyncHandlers} from '../sync/syncTypes';
import {workOrderPullSource} from './workOrderPullSource';
import {WorkOrderService} from './WorkOrderService';

export interface WorkOrderServices extends SyncHandlers {
  orders: WorkOrderService;
}

export function createWorkOrderServices(
  context: UserContext,
  registrations: RegistrationServices,
): WorkOrderServices {
  return {
    orders: new WorkOrderService(context, registrations),
    uploaders: {},
    pullSources: [workOrderPullSource, objectPullSource],
  };
}
