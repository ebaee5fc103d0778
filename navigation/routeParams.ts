import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NavigatorParams} from './params/navigatorParams';
import type {RegistrationParams} from './params/registrationParams';
import type {TrackingParams, TrackingTabParams} from './params/trackingParams';
import type {WorkOrderParams} from './params/workOrderParams';

export type HomeTabParams = {
  Navigator: undefined;
  Register: undefined;
  Tracking: TrackingTabParams;
  WorkOrders: undefined;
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

export type RootStackParams = ShellParams &
  NavigatorParams &
  RegistrationParams &
  TrackingParams &
  WorkOrderParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
