import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useNewWorkOrderCount} from '../redux/queries/workOrderQueries';
import NavigatorScreen from '../screens/navigator/NavigatorScreen';
import RegisterScreen from '../screens/registrations/RegisterScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TrackingScreen from '../screens/tracking/TrackingScreen';
import WorkOrdersScreen from '../screens/workOrders/WorkOrdersScreen';
import HomeTabBar from './HomeTabBar';
import type {HomeTabParams} from './routeParams';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const renderTabBar = (props: BottomTabBarProps) => <HomeTabBar {...props} />;

const HomeTabs = () => {
  const {t} = useTranslation();
  const newWorkOrderCount = useNewWorkOrderCount();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Navigator"
        component={NavigatorScreen}
        options={{title: t('common.tabs.navigator')}}
      />
      <Tabs.Screen
        name="Register"
        component={RegisterScreen}
        options={{title: t('common.tabs.register')}}
      />
      <Tabs.Screen
        name="Tracking"
        component={TrackingScreen}
        options={{title: t('common.tabs.tracking')}}
      />
      <Tabs.Screen
        name="WorkOrders"
        component={WorkOrdersScreen}
        options={{
          title: t('common.tabs.workOrders'),
          tabBarBadge: newWorkOrderCount,
        }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{title: t('common.tabs.settings')}}
      />
    </Tabs.Navigator>
  );
};

export default HomeTabs;
