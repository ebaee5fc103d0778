import {clickMapLine, createContract} from '../browser/coverageSteps';
import {setPortalLanguage} from '../browser/portalSteps';
import {followLink} from '../browser/portalWorkSteps';
import {expect, signInToPortal, test} from './screenshotTest';

test('routes', async ({portal, capturePortal}) => {
  await signInToPortal(portal);
  await portal.goto('/portal/coverage');
  await capturePortal('routes');
  await followLink(portal, /valley hills/);
  await capturePortal('route-missed', {fullPage: true});
  await portal.getByRole('button', {name: 'Today'}).click();
  await expect(portal.getByText(/did not apply in this period/)).toBeVisible();
  await capturePortal('route-not-required');

  await portal.goBack();
  await followLink(portal, /Route 1/);
  await capturePortal('route-overrun', {fullPage: true});
  await followLink(portal, /Heavy snowfall/);
  await setPortalLanguage(portal, 'nb');
  await portal.evaluate(() => window.scrollTo(0, 0));
  await capturePortal('route-event-nb', {fullPage: true});
});

test('evidence', async ({portal, capturePortal}) => {
  await signInToPortal(portal, 'client');
  await portal.goto('/portal/coverage/passages');
  await capturePortal('passages-start');
  await clickMapLine(portal, 0.4);
  await expect(portal.getByRole('table')).toBeVisible();
  await capturePortal('passages');
  await portal.getByLabel('Road reference').fill('EV6 S12D1 m99999');
  await expect(portal.getByText(/This section runs from/)).toBeVisible();
  await capturePortal('passages-error');

  await followLink(portal, 'Weather events');
  await capturePortal('events');
  await followLink(portal, 'Report');
  await capturePortal('report', {fullPage: true});
  await setPortalLanguage(portal, 'nb');
  await capturePortal('report-nb', {fullPage: true});
  await portal.goto('/portal/coverage');
  await capturePortal('routes-nb');
});

test('editing', async ({portal, capturePortal, stack}) => {
  await signInToPortal(portal, (await createContract(stack)).supervisor);
  await portal.goto('/portal/coverage/history');
  await capturePortal('history-empty');
  await portal.goto('/portal/coverage/events');
  await capturePortal('events-empty');
  await followLink(portal, 'Declare weather event');
  await portal.getByLabel('Name').fill('Heavy snowfall');
  await portal.getByLabel('Project').selectOption({index: 1});
  await capturePortal('event-form');
  await portal.getByRole('button', {name: 'Save event'}).click();
  await capturePortal('events-ongoing');

  await followLink(portal, 'Routes');
  await capturePortal('routes-empty');
  await followLink(portal, 'New route');
  await portal.getByLabel('Name').fill('Route 4: north shore');
  await portal.getByLabel('Project').selectOption({index: 1});
  await portal
    .getByLabel('Reference ranges')
    .fill('EV6 S12D1 m0-90000\nStorgata');
  await portal.getByRole('button', {name: 'Save route'}).click();
  await capturePortal('route-form-errors', {fullPage: true});
  await portal
    .getByLabel('Reference ranges')
    .fill('EV6 S12D1\nFV830 S1D1 m0-4000');
  await expect(portal.getByText(/in 2 ranges/)).toBeVisible();
  await capturePortal('route-form', {fullPage: true});
  await portal.getByRole('button', {name: 'Save route'}).click();
  await capturePortal('route-undriven', {fullPage: true});

  await followLink(portal, 'Edit route');
  await portal.getByLabel('Longest time between passages').fill('3');
  await portal
    .getByLabel('Reference ranges')
    .fill('EV6 S12D1\nFV830 S1D1 m0-2500');
  await portal.getByRole('button', {name: 'Save route'}).click();
  await expect(portal.getByText('The route is saved.')).toBeVisible();
  await portal.goto('/portal/coverage/history');
  await capturePortal('history');
  await setPortalLanguage(portal, 'nb');
  await capturePortal('history-nb');
});
