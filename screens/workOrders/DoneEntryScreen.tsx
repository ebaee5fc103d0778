import {skipToken} from '@reduxjs/toolkit/query/react';
import {
  useDoneEntryDraftQuery,
  useOrderItemQuery,
  useWorkOrderQuery,
} from '../../redux/queries/workOrderQueries';
import type {ScreenProps} from '../common/ScreenProps';
import DoneEntryForm from './DoneEntryForm';
import MissingOrderScreen from './MissingOrderScreen';
import {useLastPresentValue} from './useLastPresentValue';

/** The form stays open when the order is reassigned or deleted, so no work is lost. */
const DoneEntryScreen = ({route}: ScreenProps<'DoneEntry'>) => {
  const orderQuery = useWorkOrderQuery(route.params.workOrderId);
  const itemQuery = useOrderItemQuery(route.params);
  const order = useLastPresentValue(orderQuery.data);
  const item = useLastPresentValue(itemQuery.data);
  const draftQuery = useDoneEntryDraftQuery(
    order && item
      ? {order, object: item, formKey: `${route.key}/${item.id}`}
      : skipToken,
  );
  const openedDraft = draftQuery.currentData;

  if (!order || !item) {
    return <MissingOrderScreen query={order ? itemQuery : orderQuery} />;
  }

  return openedDraft ? (
    <DoneEntryForm
      order={order}
      item={item}
      openedDraft={openedDraft}
      isWithdrawn={!itemQuery.data}
    />
  ) : (
    <MissingOrderScreen query={draftQuery} />
  );
};

export default DoneEntryScreen;
