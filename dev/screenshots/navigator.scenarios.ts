import type {Page} from '@playwright/test';
import {waitForStablePage} from './pageScripts';
import {expect, test} from './screenshotTest';

const TOWN_REFERENCE = 'EV6 S13D1 m420';
const SEARCH_PLACEHOLDER = 'Road, reference or object';

async function enterSearchText(page: Page, text: string): Promise<void> {
  await page.getByRole('button', {name: 'Search'}).click();
  await page.getByPlaceholder(SEARCH_PLACEHOLDER).fill(text);
}

async function startRouteTo(page: Page, label: string): Promise<void> {
  await enterSearchText(page, label);
  await page.getByRole('button', {name: label}).click();
  await expect(page.getByRole('button', {name: 'End route'})).toBeVisible();
}

test.beforeEach(async ({app, page}) => {
  // A moving vehicle has a heading, so the map shows its arrow.
  await app.openSignedIn('fieldWorker', {isDriving: true, speedKmh: 0});
  await app.moveTo(TOWN_REFERENCE);
  await expect(page.getByRole('group', {name: 'EV6 S13D1'})).toBeVisible();
});

test('reference', async ({app, page, captureApp}) => {
  await captureApp('reference', {landscape: true});

  await app.moveTo('EV6 S13D1 m0 KD2 m12');
  await app.setState({isOnline: false});
  await app.restart();
  await expect(page.getByRole('group', {name: 'KD2'})).toBeVisible();
  await captureApp('offline-junction', {landscape: true});
});

test('degraded position', async ({app, page, captureApp}) => {
  await app.setState({accuracyM: 40});
  await expect(page.getByText('low accuracy')).toBeVisible();
  await captureApp('low-accuracy');

  await app.setState({accuracyM: 4, gps: 'lost', clockOffsetMs: 14_000});
  await expect(page.getByText('No GPS for')).toBeVisible({timeout: 15_000});
  await captureApp('stale');
});

test('no reference', async ({app, page, captureApp}) => {
  await app.moveTo('EV6 S14D1 m300');
  await app.setState({offRoadM: 60});
  await expect(page.getByText('Not on road network')).toBeVisible();
  await captureApp('off-network');

  await app.moveTo({lat: 60, lon: 10});
  await expect(page.getByText('No road data for this area')).toBeVisible();
  await captureApp('no-data');
});

test('no position', async ({app, page, captureApp}) => {
  await app.setState({gps: 'off'});
  await expect(page.getByText('Location services are off')).toBeVisible();
  await captureApp('location-off');

  await app.setState({gps: 'lost'});
  await app.restart();
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await captureApp('waiting');

  await app.setState({permissions: {preciseLocation: 'requestable'}});
  await app.restart();
  await expect(page.getByText('Precise location is off')).toBeVisible();
  await captureApp('approximate-location');
});

test('long press', async ({page, captureApp}) => {
  // The map is still moving to the vehicle's new position.
  await waitForStablePage(page);
  await page.mouse.click(195, 330, {delay: 900});
  await expect(page.getByRole('button', {name: 'Route here'})).toBeVisible();
  await captureApp('long-press', {landscape: true});
});

test('search', async ({app, page, captureApp}) => {
  const searchField = page.getByPlaceholder(SEARCH_PLACEHOLDER);
  await enterSearchText(page, '');
  await captureApp('search-intro');

  await searchField.fill('strand');
  await expect(page.getByText('Nordstrandveien').first()).toBeVisible();
  await captureApp('search-results');

  await searchField.fill('Ukjentgata');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureApp('search-empty');

  await app.setState({isOnline: false});
  await searchField.fill('E6 13 9000');
  await expect(page.getByText('The range is')).toBeVisible();
  await captureApp('search-out-of-range');
});

test('route', async ({app, page, captureApp}) => {
  const endButton = page.getByRole('button', {name: 'End route'});
  await startRouteTo(page, 'FV830 S1D1 m1800');
  await expect(page.getByText(/km · \d+ min/)).toBeVisible();
  await captureApp('route', {landscape: true});
  await endButton.click();

  await page.route('**/api/route?*', route =>
    route.fulfill({status: 404, json: {code: 'no_route'}}),
  );
  await startRouteTo(page, 'FV840 S1D1 m3000');
  await expect(page.getByText('No route')).toBeVisible();
  await captureApp('no-route');
  await endButton.click();

  await app.setState({isOnline: false});
  await startRouteTo(page, 'EV6 S12D1 m4200');
  await captureApp('route-offline', {landscape: true});
  await endButton.click();

  await enterSearchText(page, '');
  await captureApp('search-recent');
});
