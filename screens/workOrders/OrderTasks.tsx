import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import InlineAlert from '../../components/common/InlineAlert';
import LoadingState from '../../components/common/LoadingState';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import {useGrowingLimit} from '../../components/common/useGrowingLimit';
import OrderSummary from '../../components/workOrders/OrderSummary';
import type {Registration} from '../../models/registration';
import {
  type OrderItem,
  sortFindings,
  type WorkOrder,
} from '../../models/workOrder';
import {useOrderItemsQuery} from '../../redux/queries/workOrderQueries';
import {useListOrigin} from '../common/useListOrigin';
import OrderTracks from '../tracking/OrderTracks';
import FindingRow from './FindingRow';
import OrderFacts from './OrderFacts';
import OrderItemRow from './OrderItemRow';

interface OrderTasksProps {
  order: WorkOrder;
  findings: Registration[];
  /** How many of the order's objects are not stored on the phone. */
  missingCount: number;
  now: number;
  onSelectObject(objectId: string): void;
}

/** The scrolling part of an order: its summary, findings, objects, tracks and facts. */
const OrderTasks = ({
  order,
  findings,
  missingCount,
  now,
  onSelectObject,
}: OrderTasksProps) => {
  const {t} = useTranslation();
  const origin = useListOrigin();
  const {limit, increaseLimit} = useGrowingLimit();
  const query = useOrderItemsQuery({workOrderId: order.id, origin, limit});
  const items = query.data;

  if (!items) {
    return <LoadingState query={query} />;
  }
  const sections = [
    {key: 'findings' as const, data: sortFindings(findings, origin)},
    {key: 'objects' as const, data: items},
  ].filter(section => section.data.length > 0);

  return (
    <SectionList<Registration | OrderItem, {key: 'findings' | 'objects'}>
      testID="order-tasks"
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({section}) =>
        findings.length > 0 ? (
          <View style={styles.block}>
            <SectionTitle title={t(`workOrders.detail.${section.key}`)} />
          </View>
        ) : null
      }
      renderItem={({item}) =>
        'doneEntry' in item ? (
          <OrderItemRow
            order={order}
            item={item}
            origin={origin}
            now={now}
            onSelect={onSelectObject}
          />
        ) : (
          <FindingRow finding={item} origin={origin} />
        )
      }
      ListHeaderComponent={<OrderSummary order={order} now={now} />}
      ListFooterComponent={
        <View style={styles.block}>
          {items.length === limit && limit < order.objectCount && (
            <ActionButton
              variant="text"
              label={t('registry.showMore')}
              onPress={increaseLimit}
            />
          )}
          {missingCount > 0 && (
            <InlineAlert
              tone="neutral"
              message={t('workOrders.detail.missingObjects', {
                count: missingCount,
              })}
            />
          )}
          <OrderTracks workOrderId={order.id} />
          <OrderFacts order={order} />
        </View>
      }
      contentContainerStyle={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: {padding: spacing.lg},
  block: {marginTop: spacing.md, gap: spacing.sm},
});

export default OrderTasks;
