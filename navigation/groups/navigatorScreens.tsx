import SearchScreen from '../../screens/navigator/SearchScreen';
import RoadDataScreen from '../../screens/roadData/RoadDataScreen';
import {Stack} from '../Stack';

export const navigatorScreens = (
  <Stack.Group>
    <Stack.Screen name="RoadData" component={RoadDataScreen} />
    <Stack.Screen
      name="Search"
      component={SearchScreen}
      options={{animation: 'fade'}}
    />
  </Stack.Group>
);
