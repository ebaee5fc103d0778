import type {Page} from '@playwright/test';
import {expect, test} from './screenshotTest';

async function zoomOut(page: Page): Promise<void> {
  const scale = page.getByLabel(/^Scale/);
  const previousText = await scale.innerText();
  await page.getByTestId('map').hover();
  await page.mouse.wheel(0, 600);
  await expect(scale).not.toHaveText(previousText);
}

for (const isOnline of [true, false]) {
  const name = isOnline ? 'online' : 'offline';

  test(`map ${name}`, async ({app, page, captureApp}) => {
    if (!isOnline) {
      await page.route('**/api/tiles/**', route => route.abort());
    }
    await app.openSignedIn('fieldWorker');
    await app.setState({isOnline});
    await captureApp(`${name}-street`);

    for (const extent of ['town', 'district', 'county']) {
      await zoomOut(page);
      await captureApp(`${name}-${extent}`);
    }
  });
}
