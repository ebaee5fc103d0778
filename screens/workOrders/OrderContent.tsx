import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import LoadingState from '../../components/common/LoadingState';
import MapSheetLayout from '../../components/map/MapSheetLayout';
import type {WorkOrder} from '../../models/workOrder';
import {useRegistrationsQuery} from '../../redux/queries/registrationQueries';
import {
  useOrderExtentQuery,
  useOrderItemQuery,
} from '../../redux/queries/workOrderQueries';
import OrderItemSheet from './OrderItemSheet';
import OrderMap from './OrderMap';
import OrderTasks from './OrderTasks';

const MAX_FINDING_COUNT = 1000;

interface OrderContentProps {
  order: WorkOrder;
  now: number;
}

/** An order without objects or findings has no map. */
const OrderContent = ({order, now}: OrderContentProps) => {
  const workOrderId = order.id;
  const extentQuery = useOrderExtentQuery(workOrderId);
  const findingsQuery = useRegistrationsQuery({
    followUpOrderId: workOrderId,
    limit: MAX_FINDING_COUNT,
  });
  const [objectId, setObjectId] = useState<string | null>(null);
  const {currentData: selectedItem} = useOrderItemQuery(
    objectId ? {workOrderId, objectId} : skipToken,
  );
  const extent = extentQuery.data;
  const findings = findingsQuery.data;

  if (!extent || !findings) {
    return <LoadingState query={extent ? findingsQuery : extentQuery} />;
  }
  const renderMap = (bottomPadding: number) => (
    <OrderMap
      workOrderId={workOrderId}
      objectBounds={extent.bounds}
      findings={findings}
      bottomPadding={bottomPadding}
      onSelectObject={setObjectId}
    />
  );

  return (
    <>
      <MapSheetLayout
        renderMap={extent.bounds || findings.length > 0 ? renderMap : null}>
        <OrderTasks
          order={order}
          findings={findings}
          missingCount={order.objectCount - extent.storedCount}
          now={now}
          onSelectObject={setObjectId}
        />
      </MapSheetLayout>
      {selectedItem && (
        <OrderItemSheet
          order={order}
          item={selectedItem}
          onClose={() => setObjectId(null)}
        />
      )}
    </>
  );
};

export default OrderContent;
