import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useCurrentTime} from '../../components/common/useCurrentTime';
import {useOrderTexts} from '../../components/workOrders/useOrderTexts';
import {canCarryOutOrder} from '../../models/workOrder';
import {markOrderRead} from '../../redux/actions/workOrderActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import {MINUTE_MS} from '../../utils/time';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import MissingOrderScreen from './MissingOrderScreen';
import OrderActions from './OrderActions';
import OrderContent from './OrderContent';

const WorkOrderDetailScreen = ({route}: ScreenProps<'WorkOrderDetail'>) => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const user = useAppSelector(selectUser);
  const now = useCurrentTime(MINUTE_MS);
  const {formatDeadline} = useOrderTexts();
  const query = useWorkOrderQuery(route.params.workOrderId);
  const order = query.currentData;

  useEffect(() => {
    if (isFocused && order?.isUnread) {
      dispatch(markOrderRead(order));
    }
  }, [dispatch, isFocused, order]);

  return order ? (
    <Screen
      title={order.title}
      subtitle={formatDeadline(order, now)}
      footer={canCarryOutOrder(user, order) && <OrderActions order={order} />}>
      <OrderContent order={order} now={now} />
    </Screen>
  ) : (
    <MissingOrderScreen query={query} />
  );
};

export default WorkOrderDetailScreen;
