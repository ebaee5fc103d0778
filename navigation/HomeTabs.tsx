import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import NavigatorScreen from '../screens/navigator/NavigatorScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import HomeTabBar from './HomeTabBar';
import type {HomeTabParams} from './routeParams';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const renderTabBar = (props: BottomTabBarProps) => <HomeTabBar {...props} />;

const HomeTabs = () => {
  const {t} = useTranslation();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Navigator"
        component={NavigatorScreen}
        options={{title: t('common.tabs.navigator')}}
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
