import {createAccount} from '../stack/fixtures';
import {expect, test} from './screenshotTest';

test('render error', async ({app, page, captureApp, stack}) => {
  await app.openSignedIn(await createAccount(stack));
  await page.evaluate(async () => {
    const {phone, services} = window.preview;
    await services.getUserServices().tracking.recorder.startTrack({
      name: 'E6 Solvik north',
      activity: 'ploughing',
      vehicleName: 'Truck 12',
      workOrderId: null,
      maintenanceRouteId: null,
    });
    // The next screen that keeps the display on fails while it mounts.
    phone.system.setKeepAwake = isEnabled => {
      if (isEnabled) {
        throw new Error('setKeepAwake failed');
      }
    };
  });

  await page.getByRole('tab', {name: 'Tracking'}).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureApp('recording', {landscape: true});
});
