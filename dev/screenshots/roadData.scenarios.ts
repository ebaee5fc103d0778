import {expect, test} from './screenshotTest';

const AREAS_URL = '**/api/roaddata/areas';
const TILES_URL = '**/api/roaddata/areas/*/tiles?*';

test('first download', async ({app, page, captureApp}) => {
  await app.open();
  await app.signIn();
  const downloadButton = page.getByRole('button', {name: /^Download/}).first();
  await expect(downloadButton).toBeVisible();
  await captureApp('first-run');

  await page.route(TILES_URL, route => route.abort());
  await downloadButton.click();
  await expect(page.getByText('Connection lost')).toBeVisible();
  await captureApp('failed');

  await page.route(TILES_URL, () => {});
  await page.getByRole('button', {name: 'Retry'}).click();
  await captureApp('downloading');

  await page.getByRole('button', {name: 'Back'}).click();
  await captureApp('navigator-downloading');
});

test('stored county', async ({app, page, captureApp}) => {
  await app.open();
  await app.signIn();
  const downloadButton = page.getByRole('button', {name: /^Download/}).first();
  await downloadButton.click();
  await expect(page.getByText('Ready')).toBeVisible();
  await captureApp('ready');

  await app.setState({isDiskFull: true});
  await downloadButton.click();
  await expect(page.getByText('Not enough space')).toBeVisible();
  await captureApp('not-enough-space');

  await page
    .getByRole('button', {name: /^Remove/})
    .first()
    .click();
  await captureApp('remove');
});

test('update', async ({app, page, captureApp}) => {
  await app.openSignedIn();
  await page.route(AREAS_URL, async route => {
    const [area, ...otherAreas] = await (await route.fetch()).json();
    await route.fulfill({json: [{...area, version: 'newer'}, ...otherAreas]});
  });
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Update available'}).click();
  await expect(
    page.getByRole('button', {name: 'Update', exact: true}),
  ).toBeVisible();
  await captureApp('update-available');

  await app.setState({isOnline: false});
  await captureApp('offline');
});

test('no list', async ({app, page, captureApp}) => {
  await page.route(AREAS_URL, route => route.fulfill({status: 500}));
  await app.open();
  await app.signIn();
  await expect(page.getByText('Could not load')).toBeVisible();
  await captureApp('list-failed');

  await page.route(AREAS_URL, route => route.fulfill({json: []}));
  await page.getByRole('button', {name: 'Try again'}).click();
  await expect(page.getByText('No counties yet')).toBeVisible();
  await captureApp('empty');

  await app.setState({isOnline: false});
  await captureApp('first-run-offline');

  await page.getByRole('button', {name: 'Back'}).click();
  await captureApp('navigator-disabled');
});

test('unreadable file', async ({app, page, captureApp}) => {
  await app.open();
  await app.signIn();
  await page.evaluate(async () => {
    const {phone} = window.preview;
    await window.preview.terminateApp();
    phone.databases.importFile('roads.db', new Uint8Array(4096).fill(1));
  });

  await app.restart();
  await expect(
    page.getByRole('button', {name: 'Remove road data'}),
  ).toBeVisible();
  await captureApp('unreadable');
});
