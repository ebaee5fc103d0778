import {pressButton} from '../browser/registrationSteps';
import {openTab, waitForText} from './appSteps';
import {expect, test} from './screenshotTest';

test('start-up failure', async ({app, page, captureApp}) => {
  await app.open();
  await app.signIn();
  await page.evaluate(async () => {
    const {phone, services} = window.preview;
    const fileName = `user-${services.getUserServices().user.id}.db`;
    await window.preview.terminateApp();
    phone.databases.importFile(fileName, new Uint8Array(4096).fill(1));
  });

  await app.restart();
  await waitForText(page, 'Vegmeter could not start');
  await captureApp('start-failed');

  await pressButton(page, 'Sign out');
  await captureApp('start-failed-sign-out');
});

test('location permission', async ({app, page, captureApp}) => {
  await app.openSignedIn('fieldWorker', {
    permissions: {location: 'requestable'},
  });
  await waitForText(page, 'Vegmeter needs your location');
  await captureApp('location-request', {landscape: true});

  await app.setState({permissions: {location: 'blocked'}});
  await openTab(page, 'Tracking');
  await captureApp('location-blocked');
});

test('client', async ({app, page, captureApp}) => {
  await app.openSignedIn('client');
  await waitForText(page, 'from road');
  await captureApp('client-navigator');

  await openTab(page, 'Register');
  await expect(
    page.getByRole('button', {name: /Damage ·/}).first(),
  ).toBeVisible();
  await pressButton(page, 'Any date');
  await page.getByRole('radio', {name: 'Choose dates'}).click();
  await captureApp('client-date-range');
});

test('licence administrator', async ({app, page, captureApp}) => {
  await app.open();
  await app.signIn('licenceAdmin');
  await waitForText(page, 'works in the web portal');
  await captureApp('licence-administrator');
});
