import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NavigatorParams,
  NavigatorTabParams,
} from './params/navigatorParams';

export type HomeTabParams = {
  Navigator: NavigatorTabParams;
  Settings: undefined;
};

type ShellParams = {
  SignIn: undefined;
  SignInAgain: undefined;
  LicenceBlocked: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  DeviceAccess: undefined;
  FailedUploads: undefined;
};

export type RootStackParams = ShellParams & NavigatorParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
