import {DAY_MS} from '../../utils/time';
import {expect, test} from './screenshotTest';

test('sign-in', async ({app, page, captureApp}) => {
  const signInButton = page.getByRole('button', {name: 'Sign in'});
  await app.open();
  await expect(signInButton).toBeVisible();
  await captureApp('sign-in');

  await signInButton.click();
  await captureApp('sign-in-missing-fields');

  await page.getByLabel('E-mail').fill('unknown@example.com');
  await page.getByLabel('Password', {exact: true}).fill('password');
  await app.setState({isOnline: false});
  await signInButton.click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureApp('sign-in-offline');
});

for (const account of ['unlicensed', 'expired', 'revoked'] as const) {
  test(`licence ${account}`, async ({app, page, captureApp}) => {
    await app.open();
    await app.signIn(account);
    await expect(page.getByRole('button', {name: 'Check again'})).toBeVisible();
    await captureApp(`licence-${account}`);
  });
}

test('offline window', async ({app, page, captureApp}) => {
  await app.openSignedIn('fieldWorker');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await app.setState({isOnline: false});

  await app.setState({isForeground: false, clockOffsetMs: 6 * DAY_MS});
  await app.setState({isForeground: true});
  await expect(
    page.getByRole('button', {name: /Go online before/}),
  ).toBeVisible();
  await captureApp('licence-warning');

  await app.setState({isForeground: false, clockOffsetMs: 8 * DAY_MS});
  await app.setState({isForeground: true});
  await expect(page.getByText('Licence check required')).toBeVisible();
  await captureApp('licence-check-required');

  await page.getByRole('button', {name: 'Check again'}).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureApp('notice');
});
