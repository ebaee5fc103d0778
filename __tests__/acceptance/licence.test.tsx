import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../utils/time';
import {renderApp} from '../support/renderApp';
import {submitSignIn} from '../support/userActions';
import {
  createEnvironment,
  launchApp,
  launchSignedInApp,
  restartApp,
} from '../support/testApp';

test('check 2: an account without a licence is blocked with a reason', async () => {
  const environment = createEnvironment({licenceStatus: 'missing'});
  await renderApp(await launchApp(environment));

  await submitSignIn(environment.user.email);

  expect(screen.getByText(/This account has no licence/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
});

test('check 12: the app is blocked when opened offline 8 days after the last check', async () => {
  const app = await launchSignedInApp();
  app.phone.network.setOnline(false);
  app.clock.setTime(app.clock.now() + 8 * DAY_MS);

  await renderApp(await restartApp(app));

  expect(screen.getByText('Licence check required')).toBeOnTheScreen();
});
