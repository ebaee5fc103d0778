import SearchScreen from '../screens/navigator/SearchScreen';
import PhotoViewerScreen from '../screens/photos/PhotoViewerScreen';
import StampedCameraScreen from '../screens/photos/StampedCameraScreen';
import ProjectDetailScreen from '../screens/projects/ProjectDetailScreen';
import ProjectFormScreen from '../screens/projects/ProjectFormScreen';
import ProjectPhotosScreen from '../screens/projects/ProjectPhotosScreen';
import ProjectsScreen from '../screens/projects/ProjectsScreen';
import LocationPickerScreen from '../screens/registrations/LocationPickerScreen';
import RegistrationDetailScreen from '../screens/registrations/RegistrationDetailScreen';
import RegistrationFormScreen from '../screens/registrations/RegistrationFormScreen';
import ObjectDetailScreen from '../screens/registry/ObjectDetailScreen';
import RegistryScreen from '../screens/registry/RegistryScreen';
import RoadDataScreen from '../screens/roadData/RoadDataScreen';
import DeviceAccessScreen from '../screens/settings/DeviceAccessScreen';
import FailedUploadsScreen from '../screens/settings/FailedUploadsScreen';
import TrackDetailScreen from '../screens/tracking/TrackDetailScreen';
import TrackHistoryScreen from '../screens/tracking/TrackHistoryScreen';
import TrackSetupScreen from '../screens/tracking/TrackSetupScreen';
import CompleteOrderScreen from '../screens/workOrders/CompleteOrderScreen';
import DoneEntryScreen from '../screens/workOrders/DoneEntryScreen';
import WorkOrderDetailScreen from '../screens/workOrders/WorkOrderDetailScreen';
import HomeTabs from './HomeTabs';
import {Stack} from './Stack';

/** The screens of a signed-in user with a valid licence. */
export const licensedScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="RoadData" component={RoadDataScreen} />
    <Stack.Screen
      name="RegistrationDetail"
      component={RegistrationDetailScreen}
    />
    <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
    <Stack.Screen name="Projects" component={ProjectsScreen} />
    <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
    <Stack.Screen name="ProjectPhotos" component={ProjectPhotosScreen} />
    <Stack.Screen name="TrackHistory" component={TrackHistoryScreen} />
    <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
    <Stack.Screen name="WorkOrderDetail" component={WorkOrderDetailScreen} />
    <Stack.Screen name="Registry" component={RegistryScreen} />
    <Stack.Screen name="ObjectDetail" component={ObjectDetailScreen} />
    <Stack.Screen name="DeviceAccess" component={DeviceAccessScreen} />
    <Stack.Screen name="FailedUploads" component={FailedUploadsScreen} />
    <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
      <Stack.Screen name="StampedCamera" component={StampedCameraScreen} />
      <Stack.Screen
        name="RegistrationForm"
        component={RegistrationFormScreen}
      />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
      <Stack.Screen name="TrackSetup" component={TrackSetupScreen} />
      <Stack.Screen name="DoneEntry" component={DoneEntryScreen} />
      <Stack.Screen name="CompleteOrder" component={CompleteOrderScreen} />
    </Stack.Group>
    <Stack.Group screenOptions={{animation: 'fade'}}>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{gestureEnabled: false}}
      />
    </Stack.Group>
  </>
);
