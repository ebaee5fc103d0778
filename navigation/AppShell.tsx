import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {type AppTheme, darkTheme, lightTheme} from '../components/common/theme';
import {startApp} from '../redux/actions/sessionActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectStartup} from '../redux/slices/sessionSlice';
import {selectSettings} from '../redux/slices/settingsSlice';
import StartupScreen from '../screens/auth/StartupScreen';
import NoticeHost from '../screens/common/NoticeHost';
import {useServices} from '../screens/common/ServicesContext';
import RootStack from './RootStack';

function buildNavigationTheme({dark, colors}: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {...DefaultTheme.colors, background: colors.page},
  };
}

const LIGHT_NAVIGATION_THEME = buildNavigationTheme(lightTheme);
const DARK_NAVIGATION_THEME = buildNavigationTheme(darkTheme);

/** Starts the app, applies the theme and hosts navigation and notices. */
const AppShell = () => {
  const dispatch = useAppDispatch();
  const {lifecycle} = useServices().device;
  const startup = useAppSelector(selectStartup);
  const {colorScheme} = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark =
    (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';

  useEffect(() => {
    dispatch(startApp());
    return lifecycle.subscribe(
      isForeground => isForeground && dispatch(startApp()),
    );
  }, [dispatch, lifecycle]);

  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle="light-content" />
      {startup === 'complete' ? (
        <NavigationContainer
          theme={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
          <RootStack />
        </NavigationContainer>
      ) : (
        <StartupScreen />
      )}
      <NoticeHost />
    </PaperProvider>
  );
};

export default AppShell;
