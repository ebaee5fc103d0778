import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {expect, signInToPortal, test} from '../../dev/browser/browserTest';
import {
  createRegistration,
  signInToNewOrganisation,
} from '../../dev/browser/portalRecordSteps';
import {auditPortalPage} from '../../dev/browser/portalSteps';
import {callFixture} from '../../dev/stack/fixtures';
import type {TestStack} from '../../dev/stack/testStack';

const MARKUP = '<img src=x><b>bold</b>';

async function signInWithTracks(
  portal: Page,
  stack: TestStack,
  activities: string[],
) {
  const userId = await signInToNewOrganisation(portal, stack);
  for (const activity of activities) {
    await callFixture(stack, 'tracks.create_track', {userId, activity});
  }
}

test('the map restores its filters and selection from the URL', async ({
  portal,
  stack,
}) => {
  await signInWithTracks(portal, stack, ['sanding', 'sanding', 'salting']);
  await portal.reload();
  await portal.getByLabel('Period').selectOption('week');
  await portal.getByLabel('Activity').selectOption('sanding');
  await expect(portal.locator('#map-list li')).toHaveCount(2);
  await portal.locator('#map-list button').first().press('Enter');

  await portal.reload();

  await expect(portal.getByLabel('Activity')).toHaveValue('sanding');
  await expect(portal.getByRole('link', {name: 'Open track'})).toBeVisible();
  await expect(portal.locator('#map-list [aria-current]')).toContainText(
    'Sanding',
  );
  await expect(portal.locator('.map-line.is-selected').first()).toBeVisible();
  await auditPortalPage(portal);
});

test('the map follows uploads and deletions without a reload', async ({
  portal,
  stack,
}) => {
  const userId = await signInToNewOrganisation(portal, stack);
  await portal.goto('/portal/map?period=week');
  await expect(portal.getByText('Live', {exact: true})).toBeVisible();
  const card = portal.getByRole('region', {name: 'Selected on the map'});

  const {id} = await createRegistration(stack, userId, {comment: MARKUP});
  await portal.locator('.map-marker').press('Enter');
  await expect(card).toContainText(MARKUP);
  await callFixture(stack, 'registrations.delete_registration', {
    registrationId: id,
  });

  await expect(card).toContainText('No longer on the map');
  await expect(portal.locator('.map-marker, #map-list li')).toHaveCount(0);
});

test('a recording vehicle shows its name as text and the age of its position', async ({
  portal,
  stack,
}) => {
  const userId = await signInToNewOrganisation(portal, stack);
  const track = {
    userId,
    plan: '0 0.01',
    minutesAgo: 150,
    vehicleName: MARKUP,
    isRecording: true,
  };
  await callFixture(stack, 'tracks.create_track', track);

  await portal.reload();
  await portal.locator('.map-marker').hover();

  await expect(portal.locator('.map-caption')).toContainText(`${MARKUP} 2 hr`);
  await expect(portal.getByRole('tooltip')).toContainText(MARKUP);
});

test('a click where the search placed a reference shows that reference', async ({
  portal,
  stack,
}) => {
  await signInToNewOrganisation(portal, stack);
  const popup = portal.locator('.map-popup strong');
  await portal.getByRole('searchbox').fill('e6 s12 m1550');
  await portal.keyboard.press('Enter');
  await expect(popup).toHaveText('EV6 S12D1 m1550');
  await auditPortalPage(portal);
  await portal.reload();

  await portal.locator('.map').click();

  await expect(popup).toHaveText(/^EV6 S12D1 m15[45]\d$/);
});

test('at 768 px the selected marker is above its card', async ({portal}) => {
  await portal.setViewportSize({width: 768, height: 1024});
  await signInToPortal(portal);
  await portal.goto('/portal/map?period=all');
  const marker = portal.locator('.map-marker.is-selected');

  await portal.locator('[data-selection-key^=registration]').first().click();

  await expect(async () => {
    const markerBox = await marker.boundingBox();
    const cardBox = await portal.locator('.map-selection').boundingBox();
    expect(markerBox!.y + markerBox!.height).toBeLessThan(cardBox!.y);
  }).toPass();
  await expect(marker).toBeInViewport({ratio: 1});
});

test('a click on a cluster zooms to its markers', async ({portal}) => {
  await signInToPortal(portal);
  await portal.goto('/portal/map?period=all&view=67.25_15.4_7');

  await portal.locator('.map-cluster').first().press('Enter');

  await expect(portal).toHaveURL(/view=[\d._]+_1\d(\.5)?$/);
});

test('selected findings open the form for a new order', async ({
  portal,
  stack,
}) => {
  const userId = await signInToNewOrganisation(portal, stack);
  const {label} = await createRegistration(stack, userId);
  await portal.goto('/portal/registrations');

  await portal.getByLabel('Select all findings on this page').check();
  await auditPortalPage(portal);
  await portal.getByRole('button', {name: 'Make work order (1)'}).click();

  await expect(portal).toHaveURL('/portal/work-orders/new');
  await expect(portal.getByRole('main')).toContainText(label);
});

test('an export holds the rows of the filtered view', async ({
  portal,
  stack,
}) => {
  await signInWithTracks(portal, stack, ['sanding', 'sanding', 'salting']);
  await portal.goto('/portal/tracks');
  await portal.getByLabel('Activity').selectOption('sanding');
  await expect(portal.getByRole('heading', {name: '2 tracks'})).toBeVisible();

  await portal.getByText('Export', {exact: true}).click();
  const download = portal.waitForEvent('download');
  await portal.getByRole('link', {name: 'CSV'}).click();

  const text = await readFile(await (await download).path(), 'utf8');
  const activities = text
    .trim()
    .split('\n')
    .map(line => line.split(';')[3]);
  expect(activities).toEqual(['Activity', 'Sanding', 'Sanding']);
});

test('the arrow keys step through the photo viewer', async ({
  portal,
  stack,
}) => {
  const userId = await signInToNewOrganisation(portal, stack);
  const {id} = await createRegistration(stack, userId, {photoCount: 2});
  await portal.goto(`/portal/registrations/${id}`);

  await portal.getByRole('link', {name: 'Photo taken'}).first().press('Enter');
  await portal.keyboard.press('ArrowRight');

  await expect(portal.getByRole('dialog')).toContainText('2 / 2');
  await auditPortalPage(portal);
});

test('the chart and the map pick a point of a track', async ({
  portal,
  stack,
}) => {
  const userId = await signInToNewOrganisation(portal, stack);
  const {id} = await callFixture<{id: string}>(stack, 'tracks.create_track', {
    userId,
  });
  await portal.goto(`/portal/tracks/${id}`);
  const point = portal.locator('.track-point');

  await portal.getByRole('slider').press('End');
  await expect(point).toContainText('EV6 S14D1');
  await portal.getByRole('button', {name: 'Started'}).click();

  await expect(point).toContainText('EV6 S11D1');
  await expect(portal.getByRole('slider')).toHaveValue('0');
  await auditPortalPage(portal);
});

test('a live update keeps the focus and scroll position of the list', async ({
  portal,
}) => {
  let announceChange = () => {};
  await portal.routeWebSocket('**/portal/live', socket => {
    announceChange = () => socket.send('{"type":"changed","topic":"tracks"}');
  });
  await signInToPortal(portal);
  await portal.goto('/portal/map?period=all');
  const item = portal.locator('#map-list button').nth(15);
  await item.focus();
  const staleItem = await item.elementHandle();

  announceChange();
  await staleItem?.waitForElementState('hidden');

  await expect(item).toBeFocused();
  await expect(item).toBeInViewport();
});
