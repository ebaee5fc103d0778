import TrackDetailScreen from '../../screens/tracking/TrackDetailScreen';
import TrackHistoryScreen from '../../screens/tracking/TrackHistoryScreen';
import TrackSetupScreen from '../../screens/tracking/TrackSetupScreen';
import {Stack} from '../Stack';

export const trackingScreens = (
  <Stack.Group>
    <Stack.Screen
      name="TrackSetup"
      component={TrackSetupScreen}
      options={{animation: 'slide_from_bottom'}}
    />
    <Stack.Screen name="TrackHistory" component={TrackHistoryScreen} />
    <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
  </Stack.Group>
);
