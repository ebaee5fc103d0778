import {isSameDay} from 'date-fns/isSameDay';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import IconAction from '../../components/common/IconAction';
import SecondaryText from '../../components/common/SecondaryText';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {useObjectTexts} from '../../components/registry/useObjectTexts';
import TaskCard from '../../components/workOrders/TaskCard';
import type {Coordinate} from '../../models/position';
import type {OrderItem, WorkOrder} from '../../models/workOrder';
import UndoSheet from './UndoSheet';
import {useItemActions} from './useItemActions';

interface OrderItemRowProps {
  order: WorkOrder;
  item: OrderItem;
  origin: Coordinate | null;
  now: number;
  onSelect(objectId: string): void;
}

const OrderItemRow = ({
  order,
  item,
  origin,
  now,
  onSelect,
}: OrderItemRowProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const texts = useObjectTexts();
  const actions = useItemActions(order, item);
  const [isUndoing, setIsUndoing] = useState(false);
  const {name, doneEntry} = item;

  return (
    <View style={styles.row}>
      <TaskCard
        title={name}
        description={texts.formatLocation(item, null)}
        distance={texts.formatDistanceTo(item, origin)}
        isDone={!!doneEntry}
        onPress={() => onSelect(item.id)}
        onRoute={actions.openRoute}>
        {actions.canMarkDone && (
          <ActionButton
            variant="tonal"
            label={actions.markDoneLabel}
            accessibilityLabel={`${actions.markDoneLabel}: ${name}`}
            onPress={actions.openDoneForm}
          />
        )}
        {doneEntry && (
          <View style={styles.done}>
            <SecondaryText style={styles.time}>
              {isSameDay(doneEntry.createdAt, now)
                ? formatter.formatTime(doneEntry.createdAt)
                : formatter.formatDate(doneEntry.createdAt)}
            </SecondaryText>
            {actions.canUndo && (
              <IconAction
                icon="undo"
                label={`${t('workOrders.item.undo')}: ${name}`}
                onPress={() => setIsUndoing(true)}
              />
            )}
          </View>
        )}
      </TaskCard>
      {isUndoing && (
        <UndoSheet
          order={order}
          item={item}
          onClose={() => setIsUndoing(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {marginTop: spacing.sm},
  done: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  time: {marginRight: spacing.xs},
});

export default memo(OrderItemRow);
