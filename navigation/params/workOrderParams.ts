export type WorkOrderParams = {
  WorkOrderDetail: {workOrderId: string};
  DoneEntry: {workOrderId: string; objectId: string};
  CompleteOrder: {workOrderId: string};
  Registry: undefined;
  ObjectDetail: {objectId: string};
};
