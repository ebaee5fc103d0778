import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import {spacing} from '../../components/common/theme';
import type {WorkOrder} from '../../models/workOrder';
import {startOrder} from '../../redux/actions/workOrderActions';
import {useAppDispatch} from '../../redux/hooks';
import ReopenButton from './ReopenButton';

interface OrderActionsProps {
  order: WorkOrder;
}

/** The assignee's next step for the order. */
const OrderActions = ({
  order: {id: workOrderId, status},
}: OrderActionsProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();

  if (status === 'completed') {
    return <ReopenButton workOrderId={workOrderId} />;
  }
  const primaryAction =
    status === 'assigned'
      ? {
          label: t('workOrders.detail.start'),
          onPress: () => dispatch(startOrder(workOrderId)),
        }
      : {
          label: t('workOrders.detail.complete'),
          onPress: () => navigate('CompleteOrder', {workOrderId}),
        };

  return (
    <View style={styles.row}>
      <ActionButton
        variant="text"
        icon="map-marker-path"
        label={t('workOrders.detail.track')}
        accessibilityLabel={t('workOrders.detail.trackLabel')}
        onPress={() =>
          navigate(
            'Home',
            {screen: 'Tracking', params: {workOrderId}},
            {pop: true},
          )
        }
      />
      <ActionButton {...primaryAction} style={styles.primary} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  primary: {flexGrow: 1},
});

export default OrderActions;
