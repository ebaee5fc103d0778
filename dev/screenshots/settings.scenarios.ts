import {expect, test} from './screenshotTest';

test.beforeEach(async ({app, page}) => {
  await app.openSignedIn('fieldWorker', {
    permissions: {camera: 'blocked', backgroundLocation: 'requestable'},
  });
  await page.getByRole('tab', {name: 'Settings'}).click();
});

test('settings', async ({page, captureApp}) => {
  await captureApp('settings');

  for (const title of ['GPS interval', 'Photo quality', 'Sign out']) {
    await page.getByRole('button', {name: title}).click();
    await captureApp(title.toLowerCase().replace(' ', '-'));
    await page.getByRole('button', {name: 'Close'}).click();
  }
  await captureApp('account');

  await page.getByRole('button', {name: 'Permissions'}).click();
  await captureApp('permissions');
});

test('failed uploads', async ({page, captureApp}) => {
  await page.route('**/api/sync/outbox', route =>
    route.fulfill({status: 400, json: {code: 'validation_error'}}),
  );
  await page.evaluate(() =>
    window.preview.services.getUserServices().outbox.commit(
      [],
      ['Damaged guardrail', 'Pothole', 'Blocked culvert'].map(title => ({
        entity: 'registration',
        entityId: crypto.randomUUID(),
        op: 'create',
        payload: {},
        title,
      })),
    ),
  );
  await expect(page.getByText('Show all 3')).toBeVisible();
  await captureApp('settings-failed-uploads');

  await page.getByText('Show all 3').click();
  await captureApp('failed-uploads');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page.getByText('Sign out anyway')).toBeVisible();
  await captureApp('sign-out-pending');
});

test('sign in again', async ({page, captureApp}) => {
  await page.route('**/api/**', route =>
    route.fulfill({status: 401, json: {code: 'invalid_token'}}),
  );
  await page.evaluate(() =>
    window.preview.services.getUserServices().sync.syncNow(),
  );

  await page.getByRole('button', {name: 'Sign in again to sync'}).click();
  await captureApp('sign-in-again');
});
