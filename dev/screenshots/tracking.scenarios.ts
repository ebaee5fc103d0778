import type {Page} from '@playwright/test';
import {pressButton} from '../browser/registrationSteps';
import {LARGE_PHONE, SMALL_PHONE} from '../preview/phoneSizes';
import {callFixture, createAccount} from '../stack/fixtures';
import {openTab, waitForText} from './appSteps';
import {expect, test} from './screenshotTest';

async function startTrack(page: Page): Promise<void> {
  await openTab(page, 'Tracking');
  await pressButton(page, 'Start');
  await page.getByLabel('Stretch name').fill('E6 Solvik north');
  await page.getByLabel('Vehicle', {exact: true}).fill('Truck 12');
  await pressButton(page, 'Start tracking');
  await expect(page.getByRole('timer')).toBeVisible();
}

async function scrollDetails(page: Page, top: number): Promise<void> {
  await page
    .getByTestId('track-details')
    .evaluate((list, offset) => (list.scrollTop = offset), top);
}

test('setup', async ({app, page, captureApp}) => {
  await app.openSignedIn();
  await openTab(page, 'Tracking');
  await expect(page.getByText('Sanding · Truck 12')).toBeVisible();
  await captureApp('idle', {landscape: true});

  await page.getByText('Sanding · Truck 12').click();
  await expect(page.getByLabel('Stretch name')).toBeVisible();
  await captureApp('setup');

  await pressButton(page, 'Pick a stretch');
  await captureApp('stretches');
});

test('issues', async ({app, page, captureApp, stack}) => {
  await app.openSignedIn(await createAccount(stack), {
    permissions: {
      preciseLocation: 'blocked',
      backgroundLocation: 'requestable',
    },
  });
  await page.evaluate(
    () =>
      (window.preview.phone.backgroundLocation.hasBatteryRestriction = true),
  );
  await openTab(page, 'Tracking');
  await expect(page.getByText('Battery use is restricted')).toBeVisible();
  await captureApp('issues', {landscape: true});

  await page.setViewportSize(SMALL_PHONE);
  await pressButton(page, /Show 3/);
  await page.setViewportSize(LARGE_PHONE);
  await captureApp('issues-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'History');
  await expect(page.getByText('No tracks yet')).toBeVisible();
  await captureApp('history-empty');

  await pressButton(page, 'Go to Tracking');
  await pressButton(page, 'Start');
  await pressButton(page, 'Start tracking');
  await captureApp('setup-error');
});

test('recording', async ({app, page, captureApp, stack}) => {
  await app.openSignedIn(await createAccount(stack));
  await startTrack(page);
  await app.setState({isDriving: true, speedKmh: 35});
  await app.fastForwardDrive(40);
  await captureApp('recording', {landscape: true});

  await pressButton(page, 'New track');
  await captureApp('second-start');
  await pressButton(page, 'OK');

  await openTab(page, 'Navigator');
  await captureApp('navigator');
  await openTab(page, 'Register');
  await captureApp('indicator');

  await openTab(page, 'Tracking');
  await pressButton(page, 'Stop');
  await captureApp('stop');

  await pressButton(page, 'Stop tracking');
  await expect(page.getByText('Top speed')).toBeVisible();
  await captureApp('stopped');
});

test('degraded', async ({app, page, captureApp, stack}) => {
  const account = await createAccount(stack);
  await app.openSignedIn(account, {
    permissions: {backgroundLocation: 'blocked'},
  });
  await startTrack(page);
  await app.fastForwardDrive(200);
  await pressButton(page, 'Show the whole track');
  await app.setState({isOnline: false, gps: 'off'});
  await captureApp('foreground-only', {landscape: true});

  await app.setState({isOnline: true, gps: 'on', isDiskFull: true});
  await expect(page.getByText('Points cannot be saved')).toBeVisible();
  await captureApp('disk-full');

  await app.setState({isDiskFull: false});
  await callFixture(stack, 'accounts.set_licence', {
    userId: account.user.id,
    status: 'revoked',
  });
  await page.evaluate(() =>
    window.preview.services.getUserServices().licence.checkLicence(),
  );
  await expect(page.getByRole('button', {name: 'Check again'})).toBeVisible();
  await captureApp('licence-blocked');
});

test('history', async ({app, page, captureApp}) => {
  await app.openSignedIn();
  await openTab(page, 'Tracking');
  await pressButton(page, 'History');
  await expect(page.getByText('Yesterday')).toBeVisible();
  await captureApp('history');

  await page.getByRole('button', {name: /05:35/}).click();
  await expect(page.getByText('Speed, km/h')).toBeVisible();
  await captureApp('detail', {landscape: true});
  await scrollDetails(page, 340);
  await captureApp('detail-speed');
  await scrollDetails(page, 820);
  await captureApp('detail-stretches');
  await pressButton(page, 'Enlarge the map');
  await captureApp('detail-map');
  await pressButton(page, 'Delete track');
  await captureApp('delete');
});

test('read-only', async ({app, page, captureApp}) => {
  await app.openSignedIn('supervisor');
  await openTab(page, 'Tracking');
  await expect(page.getByText('Yesterday')).toBeVisible();
  await captureApp('read-only');

  await app.setState({isOnline: false});
  await page.getByRole('button', {name: /14:28/}).click();
  await expect(page.getByText('The map needs a connection')).toBeVisible();
  await captureApp('detail-offline');
});

test('broken phone', async ({app, page, captureApp, stack}) => {
  const account = await createAccount(stack);
  for (const minutesAgo of [120, 30]) {
    await callFixture(stack, 'tracks.create_track', {
      userId: account.user.id,
      plan: '0 0.5',
      minutesAgo,
      isRecording: true,
    });
  }
  await app.openSignedIn(account);
  await openTab(page, 'Tracking');
  await pressButton(page, 'History');

  await page.getByRole('button', {name: /Interrupted/}).click();
  await expect(page.getByText('Speed, km/h')).toBeVisible();
  await captureApp('detail-interrupted');

  await pressButton(page, 'Back');
  await page.getByRole('button', {name: /Recording/}).click();
  await expect(page.getByText('Speed, km/h')).toBeVisible();
  await captureApp('detail-other-phone');
});

test('failed upload', async ({app, page, captureApp, stack}) => {
  await app.openSignedIn(await createAccount(stack));
  await page.route('**/api/tracks', route =>
    route.fulfill({status: 400, json: {code: 'validation_error'}}),
  );
  await startTrack(page);
  await app.fastForwardDrive(30);
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop tracking');
  await waitForText(page, 'The upload failed');
  await expect(page.getByText('Track saved')).toBeHidden();
  await captureApp('detail-upload-failed');
});
