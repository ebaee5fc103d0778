import {useTranslation} from 'react-i18next';
import {isPartlyCompleted, type WorkOrder} from '../../models/workOrder';
import StatusChip from '../common/StatusChip';
import {APPEARANCE_BY_STATUS} from './statusAppearance';

interface OrderStatusChipProps {
  order: WorkOrder;
}

const OrderStatusChip = ({order}: OrderStatusChipProps) => {
  const {t} = useTranslation();
  return isPartlyCompleted(order) ? (
    <StatusChip
      icon="circle-half-full"
      tone="warning"
      label={t('workOrders.partial')}
    />
  ) : (
    <StatusChip
      {...APPEARANCE_BY_STATUS[order.status]}
      label={t(`workOrders.statuses.${order.status}`)}
    />
  );
};

export default OrderStatusChip;
