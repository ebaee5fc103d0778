import {expect, test} from '../../dev/browser/browserTest';
import {resolveLogin} from '../../dev/demoLogins';

test('a new phone signs in, downloads a county and reads the reference offline', async ({
  app,
  page,
}) => {
  const {email, password} = resolveLogin('fieldWorker');
  await app.open({permissions: {location: 'requestable'}});

  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await page.getByRole('button', {name: 'Download Nordfjell'}).click();
  await page.getByRole('button', {name: 'Open Navigator'}).click();
  await page.getByRole('button', {name: 'Allow location'}).click();
  await app.setState({isOnline: false});
  await app.restart();

  await app.moveTo('EV6 S13D1 m1500');
  await expect(
    page.getByRole('group', {name: 'EV6 S13D1 m1500'}),
  ).toBeVisible();

  await app.moveTo('EV6 S13D1 m1520');
  await expect(
    page.getByRole('group', {name: 'EV6 S13D1 m1520'}),
  ).toBeVisible();
});

test('a typed reference leads to a route that stays offline', async ({
  app,
  page,
}) => {
  await app.openSignedIn();
  await app.moveTo('EV6 S13D1 m500');

  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByPlaceholder('Road, reference or object').fill('e6 13 2500');
  await page.getByRole('button', {name: 'EV6 S13D1 m2500'}).click();
  await expect(page.getByText(/^2\.0 km · \d min$/)).toBeVisible();

  await app.setState({isOnline: false});
  await app.moveTo('EV6 S13D1 m1300');
  await expect(page.getByText(/^1\.2 km · \d min$/)).toBeVisible();
});
