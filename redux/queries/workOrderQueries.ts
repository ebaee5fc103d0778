import type {NearestOptions} from '../../models/registryObject';
import type {
  OrderItem,
  WorkOrder,
  WorkOrderCounts,
  WorkOrderFilter,
} from '../../models/workOrder';
import {
  findOrderItem,
  getOrderExtent,
  listOrderItems,
  type OrderExtent,
} from '../../services/database/repositories/orderItemRepository';
import {
  countWorkOrders,
  findWorkOrder,
  listWorkOrders,
} from '../../services/database/repositories/workOrderRepository';
import type {OpenedDraft} from '../../services/registrations/DraftService';
import type {
  EntryObject,
  EntryOrder,
} from '../../services/workOrders/WorkOrderService';
import {useAppSelector} from '../hooks';
import {selectCanWrite} from '../slices/sessionSlice';
import {localApi, queryDatabase} from './localApi';

/** Progress is counted from the done entries, which are registrations. */
const ORDER_TAGS = ['workOrders', 'registrations'] as const;
const ITEM_TAGS = [...ORDER_TAGS, 'objects'] as const;

export const {
  useDoneEntryDraftQuery,
  useOrderExtentQuery,
  useOrderItemQuery,
  useOrderItemsQuery,
  useWorkOrderCountsQuery,
  useWorkOrderQuery,
  useWorkOrdersQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    workOrder: build.query<WorkOrder | null, string>({
      query: queryDatabase(findWorkOrder),
      providesTags: ORDER_TAGS,
    }),
    workOrders: build.query<WorkOrder[], WorkOrderFilter & {limit: number}>({
      query: queryDatabase((database, filter) =>
        listWorkOrders(database, filter, filter.limit),
      ),
      providesTags: ORDER_TAGS,
    }),
    workOrderCounts: build.query<WorkOrderCounts, void>({
      query: queryDatabase(countWorkOrders),
      providesTags: ['workOrders'],
    }),
    orderItems: build.query<
      OrderItem[],
      NearestOptions & {workOrderId: string}
    >({
      query: queryDatabase((database, request) =>
        listOrderItems(database, request.workOrderId, request),
      ),
      providesTags: ITEM_TAGS,
    }),
    orderItem: build.query<
      OrderItem | null,
      {workOrderId: string; objectId: string}
    >({
      query: queryDatabase((database, {workOrderId, objectId}) =>
        findOrderItem(database, workOrderId, objectId),
      ),
      providesTags: ITEM_TAGS,
    }),
    /** Read once per `formKey`; after that, the form owns the values. */
    doneEntryDraft: build.query<
      OpenedDraft,
      {order: EntryOrder; object: EntryObject; formKey: string}
    >({
      query:
        ({order, object}) =>
        services =>
          services
            .getUserServices()
            .workOrders.orders.openDoneEntryDraft(order, object),
      serializeQueryArgs: ({queryArgs: {formKey}}) => ({formKey}),
    }),
    orderExtent: build.query<OrderExtent, string>({
      query: queryDatabase(getOrderExtent),
      providesTags: ['workOrders', 'objects'],
    }),
  }),
});

/** The tab's badge. A user who only reads has no orders to act on. */
export function useNewWorkOrderCount(): number {
  const canWrite = useAppSelector(selectCanWrite);
  const {currentData} = useWorkOrderCountsQuery(undefined, {skip: !canWrite});
  return currentData?.unreadCount ?? 0;
}
