import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {WorkOrder} from '../../models/workOrder';
import InlineAlert from '../common/InlineAlert';
import ProgressMeter from '../common/ProgressMeter';
import SecondaryText from '../common/SecondaryText';
import {spacing} from '../common/theme';
import OrderFlags from './OrderFlags';
import OrderStatusChip from './OrderStatusChip';
import {useOrderTexts} from './useOrderTexts';

/** The screen's header can cut off a longer title. */
const MAX_HEADER_TITLE_LENGTH = 22;

interface OrderSummaryProps {
  order: WorkOrder;
  now: number;
}

const OrderSummary = ({order, now}: OrderSummaryProps) => {
  const {t} = useTranslation();
  const progressText = useOrderTexts().formatProgress(order);
  const {title, description, completionComment, objectCount} = order;

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="titleMedium">
          {objectCount > 0 ? progressText : t('workOrders.detail.task')}
        </Text>
        <OrderStatusChip order={order} />
      </View>
      {objectCount > 0 && (
        <ProgressMeter
          fraction={order.doneCount / objectCount}
          accessibilityLabel={progressText}
        />
      )}
      {order.completionConflictAt !== null && (
        <InlineAlert
          tone="warning"
          icon="playlist-plus"
          message={t('workOrders.detail.conflict')}
        />
      )}
      <OrderFlags order={order} now={now} />
      <View>
        {title.length > MAX_HEADER_TITLE_LENGTH && (
          <Text variant="labelLarge">{title}</Text>
        )}
        {!!description && (
          <SecondaryText variant="bodyLarge" selectable>
            {description}
          </SecondaryText>
        )}
      </View>
      {!!completionComment && (
        <InlineAlert
          tone="neutral"
          icon="comment-text-outline"
          message={completionComment}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default OrderSummary;
