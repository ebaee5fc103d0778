import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import LoadingState from '../../components/common/LoadingState';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import {useCurrentTime} from '../../components/common/useCurrentTime';
import {useGrowingLimit} from '../../components/common/useGrowingLimit';
import WorkOrderCard from '../../components/workOrders/WorkOrderCard';
import {canCarryOutOrder} from '../../models/workOrder';
import {useAppSelector} from '../../redux/hooks';
import {useWorkOrdersQuery} from '../../redux/queries/workOrderQueries';
import {selectUser} from '../../redux/slices/sessionSlice';
import {formatIsoDate, MINUTE_MS} from '../../utils/time';
import {useSyncRefresh} from '../common/useSyncRefresh';
import type {DueFilter} from './OrderFilters';

interface OrderListProps {
  filter: DueFilter;
  emptyState: ReactElement;
}

/** Orders under a heading for each status. */
const OrderList = ({filter, emptyState}: OrderListProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const user = useAppSelector(selectUser);
  const now = useCurrentTime(MINUTE_MS);
  const refreshProps = useSyncRefresh();
  const {limit, increaseLimit} = useGrowingLimit();
  const query = useWorkOrdersQuery(
    filter === 'overdue'
      ? {overdueOn: formatIsoDate(now), limit}
      : {dueRange: filter, limit},
  );
  const orders = query.data;

  if (!orders || query.isError) {
    return <LoadingState query={query} />;
  }
  return (
    <FlatList
      {...refreshProps}
      testID="order-list"
      data={orders}
      renderItem={({item: order, index}) => (
        <View style={styles.row}>
          {order.status !== orders[index - 1]?.status && (
            <SectionTitle title={t(`workOrders.statuses.${order.status}`)} />
          )}
          <WorkOrderCard
            order={order}
            now={now}
            isAssignee={canCarryOutOrder(user, order)}
            onPress={() => navigate('WorkOrderDetail', {workOrderId: order.id})}
          />
        </View>
      )}
      onEndReached={() => orders.length === limit && increaseLimit()}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 1, padding: spacing.lg, paddingTop: 0},
  row: {marginTop: spacing.md, gap: spacing.sm},
});

export default OrderList;
