import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {WorkOrder} from '../../models/workOrder';
import InlineAlert from '../common/InlineAlert';
import ProgressMeter from '../common/ProgressMeter';
import SecondaryText from '../common/SecondaryText';
import {spacing} from '../common/theme';
import OrderFlags from './OrderFlags';
import OrderStatusChip from './OrderStatusChip';
import {useOrderTexts} from './useOrderTexts';

const HEADER_MARGINS_DP = 80;
const HEADER_CHARACTER_WIDTH_DP = 10.5;
/** The header has two lines, but wrapping leaves part of them empty. */
const HEADER_LINE_COUNT = 1.6;

/** Estimates whether the screen's header truncates `title`. */
function useIsTitleTruncated(title: string): boolean {
  const {width, fontScale} = useWindowDimensions();
  return (
    title.length * HEADER_CHARACTER_WIDTH_DP * fontScale >
    (width - HEADER_MARGINS_DP) * HEADER_LINE_COUNT
  );
}

interface OrderSummaryProps {
  order: WorkOrder;
  now: number;
}

const OrderSummary = ({order, now}: OrderSummaryProps) => {
  const {t} = useTranslation();
  const progressText = useOrderTexts().formatProgress(order);
  const {title, description, completionComment, objectCount} = order;
  const isTitleTruncated = useIsTitleTruncated(title);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="titleMedium">
          {objectCount > 0 ? progressText : t('workOrders.detail.task')}
        </Text>
        <OrderFlags order={order} now={now}>
          <OrderStatusChip order={order} />
        </OrderFlags>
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
      {isTitleTruncated && <Text variant="labelLarge">{title}</Text>}
      {!!description && (
        <SecondaryText variant="bodyLarge" selectable>
          {description}
        </SecondaryText>
      )}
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
  summary: {gap: spacing.sm, marginBottom: spacing.xs},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default OrderSummary;
