import PhotoViewerScreen from '../../screens/photos/PhotoViewerScreen';
import StampedCameraScreen from '../../screens/photos/StampedCameraScreen';
import ProjectDetailScreen from '../../screens/projects/ProjectDetailScreen';
import ProjectFormScreen from '../../screens/projects/ProjectFormScreen';
import ProjectPhotosScreen from '../../screens/projects/ProjectPhotosScreen';
import ProjectsScreen from '../../screens/projects/ProjectsScreen';
import LocationPickerScreen from '../../screens/registrations/LocationPickerScreen';
import RegistrationDetailScreen from '../../screens/registrations/RegistrationDetailScreen';
import RegistrationFormScreen from '../../screens/registrations/RegistrationFormScreen';
import {Stack} from '../Stack';

export const registrationScreens = (
  <>
    <Stack.Screen
      name="RegistrationDetail"
      component={RegistrationDetailScreen}
    />
    <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
    <Stack.Screen name="Projects" component={ProjectsScreen} />
    <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
    <Stack.Screen name="ProjectPhotos" component={ProjectPhotosScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{animation: 'fade', gestureEnabled: false}}
    />
    <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
      <Stack.Screen name="StampedCamera" component={StampedCameraScreen} />
      <Stack.Screen
        name="RegistrationForm"
        component={RegistrationFormScreen}
      />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
    </Stack.Group>
  </>
);
