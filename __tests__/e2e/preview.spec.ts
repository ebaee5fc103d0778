import type {Page} from '@playwright/test';
import {expect, test} from '../../dev/browser/browserTest';

function selectOption(page: Page, label: string, option: string) {
  return page
    .getByRole('group', {name: label, exact: true})
    .getByRole('button', {name: option})
    .click();
}

test.beforeEach(async ({page, stack}) => {
  await page.setViewportSize({width: 1440, height: 900});
  await page.goto(stack.previewUrl);
  for (const label of ['Location', 'Precise', 'Background', 'Camera']) {
    await selectOption(page, label, 'Granted');
  }
  await page.getByRole('button', {name: 'Use account'}).click();
  const [phone] = page.mainFrame().childFrames();
  await phone.getByText('Nordfjell').waitFor();
  await phone.evaluate(() => window.preview.downloadRoadData());
  await page.getByRole('button', {name: 'Restart the app'}).click();
  await phone.getByText('0 m from road').waitFor();
});

test('the control panel moves the vehicle off the road', async ({page}) => {
  await page.getByLabel('Road reference').fill('EV6 S11D1 m2000');
  await page.getByRole('button', {name: 'Move there'}).click();

  await page.getByLabel('Off the road').fill('60');

  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('Not on road network')).toBeVisible();
});

test('moving the clock past the offline window blocks the open app', async ({
  page,
}) => {
  await selectOption(page, 'Network', 'Offline');

  await page.getByRole('button', {name: '+1 day'}).click({clickCount: 8});

  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('Licence check required')).toBeVisible();
});
