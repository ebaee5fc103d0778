import {useAppSelector} from '../redux/hooks';
import {
  selectIsLicenceBlocked,
  selectNeedsSignIn,
  selectUser,
} from '../redux/slices/sessionSlice';
import LicenceBlockedScreen from '../screens/auth/LicenceBlockedScreen';
import SignInAgainScreen from '../screens/auth/SignInAgainScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import {licensedScreens} from './licensedScreens';
import {Stack} from './Stack';

/** The available screens follow the sign-in and licence state. */
const RootStack = () => {
  const user = useAppSelector(selectUser);
  const isBlocked = useAppSelector(selectIsLicenceBlocked);
  const needsSignIn = useAppSelector(selectNeedsSignIn);

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {!user && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {isBlocked && (
        <Stack.Screen name="LicenceBlocked" component={LicenceBlockedScreen} />
      )}
      {user && !isBlocked && licensedScreens}
      {needsSignIn && (
        <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
      )}
    </Stack.Navigator>
  );
};

export default RootStack;
