import {screen} from '@testing-library/react-native';
import {launchOutboxApp, queueChange} from '../../support/outboxItems';
import {actAsync, renderApp} from '../../support/renderApp';
import {createEnvironment, launchSignedInApp} from '../../support/testApp';
import {pressButton} from '../../support/userActions';

async function renderRevokedApp(reason = 'The contract has ended') {
  const app = await launchOutboxApp();
  app.server.accounts.setLicence(app.user.id, {
    status: 'revoked',
    reason,
  });
  await app.userServices.licence.checkLicence();
  return renderApp(app);
}

test('shows the reason for a revocation', async () => {
  await renderRevokedApp();

  expect(screen.getByText('Reason: The contract has ended')).toBeOnTheScreen();
});

test('shows no reason when the administrator gave none', async () => {
  await renderRevokedApp('licence revoked');

  expect(screen.queryByText(/^Reason/)).toBeNull();
});

test('refers a licence administrator to the portal', async () => {
  const environment = createEnvironment({role: 'licence_admin'});
  environment.server.accounts.setLicence(environment.user.id, {
    status: 'missing',
  });

  await renderApp(await launchSignedInApp(environment));

  expect(screen.getByText(/works in the web portal/)).toBeOnTheScreen();
});

test('shows how many records are left to upload', async () => {
  const app = await renderRevokedApp();
  app.server.faults.add({type: 'holdResponse'});

  await actAsync(() => queueChange(app, 'a'));

  expect(screen.getByText('1 record to upload')).toBeOnTheScreen();
});

test('Check again unblocks a renewed licence', async () => {
  const app = await renderRevokedApp();
  app.server.accounts.setLicence(app.user.id, {status: 'active'});

  await pressButton('Check again');

  expect(screen.queryByText('Licence revoked')).toBeNull();
});

test('Check again says when there is no connection', async () => {
  const app = await renderRevokedApp();
  app.server.faults.add({type: 'offline'});

  await pressButton('Check again');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
