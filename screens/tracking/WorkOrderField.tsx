import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/common/OptionSheet';
import SelectField from '../../components/common/SelectField';
import type {WorkOrder} from '../../models/workOrder';
import {
  useWorkOrderQuery,
  useWorkOrdersQuery,
} from '../../redux/queries/workOrderQueries';

const MAX_ORDER_COUNT = 100;

interface WorkOrderFieldProps {
  workOrderId: string | null;
  onChange(order: WorkOrder | null): void;
}

const WorkOrderField = ({workOrderId, onChange}: WorkOrderFieldProps) => {
  const {t} = useTranslation();
  const {data: orders = []} = useWorkOrdersQuery({
    isOpen: true,
    limit: MAX_ORDER_COUNT,
  });
  const selectedOrder = useWorkOrderQuery(workOrderId ?? skipToken).currentData;
  const [isOpen, setIsOpen] = useState(false);
  const nullLabel = t('tracking.setup.noWorkOrder');

  return (
    <>
      <SelectField
        label={t('tracking.setup.workOrder')}
        value={selectedOrder?.title ?? nullLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={t('tracking.setup.workOrder')}
          options={[
            {value: null, label: nullLabel},
            ...orders.map(({id, title}) => ({value: id, label: title})),
          ]}
          selectedValue={workOrderId}
          onSelect={id =>
            onChange(orders.find(order => order.id === id) ?? null)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default WorkOrderField;
