import {useNavigation} from '@react-navigation/native';
import {useOrderTexts} from '../../components/workOrders/useOrderTexts';
import {canChangeRecord} from '../../models/authorship';
import {
  canCarryOutOrder,
  type OrderItem,
  type WorkOrder,
} from '../../models/workOrder';
import {useAppSelector} from '../../redux/hooks';
import {selectUser} from '../../redux/slices/sessionSlice';
import {useOpenRoute} from '../registry/useOpenRoute';

interface ItemActions {
  canMarkDone: boolean;
  canUndo: boolean;
  markDoneLabel: string;
  openDoneForm(): void;
  openRoute(): void;
}

/** What the user may do with one object in an order. */
export function useItemActions(order: WorkOrder, item: OrderItem): ItemActions {
  const {navigate} = useNavigation();
  const user = useAppSelector(selectUser);
  const openRoute = useOpenRoute();
  const {doneEntry} = item;

  return {
    canMarkDone:
      !doneEntry &&
      order.status !== 'completed' &&
      canCarryOutOrder(user, order),
    canUndo: !!doneEntry && canChangeRecord(user, doneEntry),
    markDoneLabel: useOrderTexts().getMarkDoneLabel(order, item),
    openDoneForm: () =>
      navigate('DoneEntry', {workOrderId: order.id, objectId: item.id}),
    openRoute: () => openRoute(item.name, item),
  };
}
