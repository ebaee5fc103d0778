import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';
import type {ScreenProps} from '../common/ScreenProps';
import CompletionForm from './CompletionForm';
import MissingOrderScreen from './MissingOrderScreen';
import {useLastPresentValue} from './useLastPresentValue';

/** The form stays open when the order is reassigned or deleted, so its comment can be copied. */
const CompleteOrderScreen = ({route}: ScreenProps<'CompleteOrder'>) => {
  const query = useWorkOrderQuery(route.params.workOrderId);
  const order = useLastPresentValue(query.data);

  return order ? (
    <CompletionForm order={order} isWithdrawn={!query.data} />
  ) : (
    <MissingOrderScreen query={query} />
  );
};

export default CompleteOrderScreen;
