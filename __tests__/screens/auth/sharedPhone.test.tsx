import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {longPressMap} from '../../support/mapDriver';
import {renderOnRoad} from '../../support/navigatorDriver';
import {createRegistration} from '../../support/registrationBuilders';
import {actAsync, renderRestartedApp} from '../../support/renderApp';
import type {SignedInApp} from '../../support/testApp';
import {openTab, pressButton, submitSignIn} from '../../support/userActions';

async function switchToOtherOrganisation({server, services}: SignedInApp) {
  await actAsync(() => services.session.signOut());
  await submitSignIn(
    server.accounts.createUser({orgId: crypto.randomUUID()}).email,
  );
}

test("the next user does not see the previous user's list", async () => {
  const app = await renderOnRoad();
  await actAsync(() => createRegistration(app));
  await openTab('Register');
  await screen.findByText('Guardrail');

  await switchToOtherOrganisation(app);
  await openTab('Register');

  expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
});

test("the next user does not get the previous user's route", async () => {
  const app = await renderOnRoad();
  await longPressMap(getE6Coordinate(5000));
  await pressButton('Route here');

  await switchToOtherOrganisation(app);
  await renderRestartedApp(app);

  expect(screen.getByRole('button', {name: 'Search'})).toBeVisible();
});
