import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import TabButton from '../components/common/TabButton';
import {useAppTheme} from '../components/common/theme';
import {useIsLandscape} from '../components/common/useIsLandscape';

const ICON_BY_ROUTE_NAME: Record<string, string> = {
  Navigator: 'navigation-variant',
  Register: 'map-marker-plus',
  Tracking: 'map-marker-path',
  WorkOrders: 'clipboard-check',
  Settings: 'cog',
};

const HomeTabBar = ({state, descriptors, navigation}: BottomTabBarProps) => {
  const {colors} = useAppTheme();
  const isLandscape = useIsLandscape();

  return (
    <SafeAreaView
      role="tablist"
      edges={['left', 'right', 'bottom']}
      style={[
        styles.bar,
        {backgroundColor: colors.card, borderColor: colors.divider},
      ]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          icon={ICON_BY_ROUTE_NAME[route.name]}
          label={descriptors[route.key].options.title ?? route.name}
          badge={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          isHorizontal={isLandscape}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth},
});

export default HomeTabBar;
