import {Children, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isOverdue, type WorkOrder} from '../../models/workOrder';
import StatusChip from '../common/StatusChip';
import SyncStateChip from '../common/SyncStateChip';
import {spacing} from '../common/theme';

interface OrderFlagsProps {
  order: WorkOrder;
  now: number;
  /** Chips that come first. */
  children?: ReactNode;
}

/** A row of chips for what needs attention. It takes no space without any. */
const OrderFlags = ({order, now, children}: OrderFlagsProps) => {
  const {t} = useTranslation();
  const showsOverdue = isOverdue(order, now);
  const showsSyncState = order.syncState !== 'synced';

  return (
    (showsOverdue ||
      showsSyncState ||
      Children.toArray(children).length > 0) && (
      <View style={styles.row}>
        {children}
        {showsOverdue && (
          <StatusChip
            icon="calendar-alert"
            tone="error"
            label={t('workOrders.overdue')}
          />
        )}
        {showsSyncState && <SyncStateChip state={order.syncState} />}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});

export default OrderFlags;
