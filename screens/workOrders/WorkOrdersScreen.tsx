import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import {OBJECT_ICON} from '../../components/registry/kindIcons';
import {useAppSelector} from '../../redux/hooks';
import {useWorkOrderCountsQuery} from '../../redux/queries/workOrderQueries';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import Screen from '../common/Screen';
import SyncButton from '../common/SyncButton';
import OrderFilters, {type DueFilter} from './OrderFilters';
import OrderList from './OrderList';

const WorkOrdersScreen = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canWrite = useAppSelector(selectCanWrite);
  const {data: counts} = useWorkOrderCountsQuery();
  const [filter, setFilter] = useState<DueFilter>(null);
  const hasOrders = !!counts && counts.totalCount > 0;
  const registryAction = {
    icon: OBJECT_ICON,
    label: t('registry.title'),
    onPress: () => navigate('Registry'),
  };

  const emptyState =
    hasOrders && filter ? (
      <StateMessage
        icon="calendar-check-outline"
        title={t('workOrders.list.noMatchTitle')}
        message={t(
          filter === 'overdue'
            ? 'workOrders.list.noOverdueMessage'
            : 'workOrders.list.noMatchMessage',
        )}>
        <ActionButton
          variant="tonal"
          label={t('workOrders.list.showAll')}
          onPress={() => setFilter(null)}
        />
      </StateMessage>
    ) : (
      <StateMessage
        icon="clipboard-check-outline"
        title={t('workOrders.list.emptyTitle')}
        message={t(
          canWrite
            ? 'workOrders.list.emptyMessage'
            : 'workOrders.list.emptyReadOnlyMessage',
        )}>
        <SyncButton />
      </StateMessage>
    );

  return (
    <Screen
      kind="tab"
      title={t('workOrders.list.title')}
      subtitle={
        hasOrders
          ? t('workOrders.list.openCount', {count: counts.openCount})
          : undefined
      }
      actions={[registryAction]}>
      {hasOrders && <OrderFilters filter={filter} onChange={setFilter} />}
      <OrderList filter={filter} emptyState={emptyState} />
    </Screen>
  );
};

export default WorkOrdersScreen;
