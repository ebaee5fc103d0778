import {createContract} from '../browser/coverageSteps';
import {pressButton} from '../browser/registrationSteps';
import {callFixture} from '../stack/fixtures';
import {expect, test} from './screenshotTest';

test('route', async ({app, page, captureApp, stack}) => {
  const {driver, projectId} = await createContract(stack);
  for (const route of [
    {name: 'Route 1: main road', activity: 'ploughing', start: 0.4, end: 0.7},
    {name: 'Route 2: main road, salt'},
  ]) {
    await callFixture(stack, 'route_coverage.create_route', {
      projectId,
      ...route,
    });
  }
  await app.openSignedIn(driver);
  await page.getByRole('tab', {name: 'Tracking'}).click();
  await pressButton(page, 'Start');
  await pressButton(page, 'Pick a stretch');
  await captureApp('picker');

  await page.getByRole('radio', {name: /Route 1/}).click();
  await page.getByRole('radio', {name: 'Sanding'}).click();
  await captureApp('other-activity');

  await page.getByRole('radio', {name: 'Ploughing'}).click();
  await pressButton(page, 'Start tracking');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.setState({isOnline: false, isDriving: true, speedKmh: 40});
  await app.fastForwardDrive(90);
  await captureApp('progress', {landscape: true});
  await pressButton(page, 'Show the whole track');
  await captureApp('whole-route');

  await pressButton(page, 'Stop');
  await expect(page.getByText(/of the route is covered/)).toBeVisible();
  await captureApp('stop');
});
