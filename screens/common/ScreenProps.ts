import type {NativeStackScreenProps} from '@react-navigation/native-stack';

// navigation/routeParams.ts fills in the global list; screens cannot import it.
type RouteParams = Pick<
  ReactNavigation.RootParamList,
  keyof ReactNavigation.RootParamList
>;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;
