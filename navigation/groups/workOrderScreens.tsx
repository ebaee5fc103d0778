import ObjectDetailScreen from '../../screens/registry/ObjectDetailScreen';
import RegistryScreen from '../../screens/registry/RegistryScreen';
import CompleteOrderScreen from '../../screens/workOrders/CompleteOrderScreen';
import DoneEntryScreen from '../../screens/workOrders/DoneEntryScreen';
import WorkOrderDetailScreen from '../../screens/workOrders/WorkOrderDetailScreen';
import {Stack} from '../Stack';

export const workOrderScreens = (
  <>
    <Stack.Screen name="WorkOrderDetail" component={WorkOrderDetailScreen} />
    <Stack.Screen name="Registry" component={RegistryScreen} />
    <Stack.Screen name="ObjectDetail" component={ObjectDetailScreen} />
    <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
      <Stack.Screen name="DoneEntry" component={DoneEntryScreen} />
      <Stack.Screen name="CompleteOrder" component={CompleteOrderScreen} />
    </Stack.Group>
  </>
);
