import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import {spacing} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {getKindIcon} from '../../components/registry/kindIcons';
import {useObjectTexts} from '../../components/registry/useObjectTexts';
import {getKindName} from '../../locales/objectTexts';
import type {OrderItem, WorkOrder} from '../../models/workOrder';
import {useListOrigin} from '../common/useListOrigin';
import UndoSheet from './UndoSheet';
import {useItemActions} from './useItemActions';

interface OrderItemSheetProps {
  order: WorkOrder;
  item: OrderItem;
  onClose(): void;
}

/** Everything that can be done with an object that was pressed in an order. */
const OrderItemSheet = ({order, item, onClose}: OrderItemSheetProps) => {
  const {t, i18n} = useTranslation();
  const formatter = useFormatter();
  const {navigate} = useNavigation();
  const actions = useItemActions(order, item);
  const location = useObjectTexts().formatLocation(item, useListOrigin());
  const [isUndoing, setIsUndoing] = useState(false);
  const {doneEntry} = item;
  const closeBeforeAction = (action: () => void) => () => {
    onClose();
    action();
  };

  if (isUndoing) {
    return <UndoSheet order={order} item={item} onClose={onClose} />;
  }
  return (
    <Sheet title={item.name} onClose={onClose}>
      <View style={styles.rows}>
        {doneEntry && (
          <ListRow
            icon="check"
            tone="success"
            title={t('workOrders.entry.title')}
            description={`${formatter.formatDateTime(doneEntry.createdAt)} · ${doneEntry.createdByName}`}
            onPress={closeBeforeAction(() =>
              navigate('RegistrationDetail', {registrationId: doneEntry.id}),
            )}
          />
        )}
        <ListRow
          icon="directions"
          title={t('registry.route')}
          description={location}
          onPress={closeBeforeAction(actions.openRoute)}
        />
        <ListRow
          icon={getKindIcon(item.kind)}
          title={t('workOrders.item.showObject')}
          description={getKindName(i18n, item.kind)}
          onPress={closeBeforeAction(() =>
            navigate('ObjectDetail', {objectId: item.id}),
          )}
        />
      </View>
      {actions.canMarkDone && (
        <ActionButton
          label={actions.markDoneLabel}
          onPress={closeBeforeAction(actions.openDoneForm)}
        />
      )}
      {actions.canUndo && (
        <ActionButton
          variant="dangerText"
          icon="undo"
          label={t('workOrders.item.undo')}
          onPress={() => setIsUndoing(true)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rows: {marginHorizontal: -spacing.lg},
});

export default OrderItemSheet;
