import {useWorkOrderQuery} from '../../redux/queries/workOrderQueries';
import type {ScreenProps} from '../common/ScreenProps';
import CompletionForm from './CompletionForm';
import MissingOrderScreen from './MissingOrderScreen';

const CompleteOrderScreen = ({route}: ScreenProps<'CompleteOrder'>) => {
  const query = useWorkOrderQuery(route.params.workOrderId);
  return query.data ? (
    <CompletionForm order={query.data} />
  ) : (
    <MissingOrderScreen query={query} />
  );
};

export default CompleteOrderScreen;
