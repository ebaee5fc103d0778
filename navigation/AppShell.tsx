import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import ErrorBoundary from '../components/common/ErrorBoundary';
import SheetBackground from '../components/common/SheetBackground';
import {type AppTheme, darkTheme, lightTheme} from '../components/common/theme';
import {useIsForeground} from '../components/common/useIsForeground';
import {startApp} from '../redux/actions/sessionActions';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectStartup} from '../redux/slices/sessionSlice';
import {selectSettings} from '../redux/slices/settingsSlice';
import StartFailedScreen from '../screens/auth/StartFailedScreen';
import StartupScreen from '../screens/auth/StartupScreen';
import NoticeHost from '../screens/common/NoticeHost';
import RenderErrorScreen from '../screens/common/RenderErrorScreen';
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
  const {lifecycle, system} = useServices().device;
  const isForeground = useIsForeground();
  const startup = useAppSelector(selectStartup);
  const {colorScheme} = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark =
    (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';

  useEffect(() => {
    dispatch(startApp());
    return lifecycle.subscribe(
      hasResumed => hasResumed && dispatch(startApp()),
    );
  }, [dispatch, lifecycle]);

  // After a launch in the background, iOS has no window to apply it to.
  useEffect(() => {
    if (isForeground) {
      system.setColorScheme(colorScheme);
    }
  }, [colorScheme, isForeground, system]);

  // Sheets render in the provider's portal, so the boundary must enclose the provider.
  const renderWithTheme = (content: ReactNode) => (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle="light-content" />
      <SheetBackground>{content}</SheetBackground>
      <NoticeHost />
    </PaperProvider>
  );

  return (
    <ErrorBoundary
      renderFallback={resetError =>
        renderWithTheme(<RenderErrorScreen onRestart={resetError} />)
      }>
      {renderWithTheme(
        <>
          {startup === 'running' && <StartupScreen />}
          {startup === 'failed' && <StartFailedScreen />}
          {startup === 'complete' && (
            <NavigationContainer
              theme={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
              <RootStack />
            </NavigationContainer>
          )}
        </>,
      )}
    </ErrorBoundary>
  );
};

export default AppShell;
