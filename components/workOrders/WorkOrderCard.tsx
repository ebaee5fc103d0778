import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {isPartlyCompleted, type WorkOrder} from '../../models/workOrder';
import ContentCard from '../common/ContentCard';
import IconBadge from '../common/IconBadge';
import ProgressMeter from '../common/ProgressMeter';
import SecondaryText from '../common/SecondaryText';
import StatusChip from '../common/StatusChip';
import {spacing, tabularDigits} from '../common/theme';
import OrderFlags from './OrderFlags';
import OrderStatusChip from './OrderStatusChip';
import {APPEARANCE_BY_STATUS} from './statusAppearance';
import {useOrderTexts} from './useOrderTexts';

interface WorkOrderCardProps {
  order: WorkOrder;
  now: number;
  /** If false, the card names the assignee and never marks the order as new. */
  isAssignee: boolean;
  onPress(): void;
}

const WorkOrderCard = ({
  order,
  now,
  isAssignee,
  onPress,
}: WorkOrderCardProps) => {
  const {t} = useTranslation();
  const texts = useOrderTexts();
  const deadline = texts.formatDeadline(order, now);
  const hasConflict = order.completionConflictAt !== null;

  return (
    <ContentCard onPress={onPress} contentStyle={styles.card}>
      <IconBadge {...APPEARANCE_BY_STATUS[order.status]} size={44} />
      <View style={styles.content}>
        <View>
          <Text variant="titleMedium">{order.title}</Text>
          <SecondaryText>
            {isAssignee ? deadline : `${order.assigneeName} · ${deadline}`}
          </SecondaryText>
        </View>
        {order.objectCount > 0 && (
          <View style={styles.progress}>
            <View style={styles.meter}>
              <ProgressMeter
                fraction={order.doneCount / order.objectCount}
                accessibilityLabel={texts.formatProgress(order)}
              />
            </View>
            <SecondaryText variant="labelMedium" style={tabularDigits}>
              {texts.formatShortProgress(order)}
            </SecondaryText>
          </View>
        )}
        <OrderFlags order={order} now={now}>
          {hasConflict && (
            <StatusChip
              icon="playlist-plus"
              tone="warning"
              label={t('workOrders.objectsAdded')}
            />
          )}
          {isAssignee && order.isUnread && !hasConflict && (
            <StatusChip
              icon="star-four-points"
              tone="info"
              label={t('workOrders.new')}
            />
          )}
          {isPartlyCompleted(order) && <OrderStatusChip order={order} />}
        </OrderFlags>
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md},
  content: {flex: 1, gap: spacing.sm},
  progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  meter: {flex: 1},
});

export default WorkOrderCard;
