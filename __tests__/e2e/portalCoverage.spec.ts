import {expect, signInToPortal, test} from '../../dev/browser/browserTest';
import {
  clickMapLine,
  createContract,
  locateMapLine,
} from '../../dev/browser/coverageSteps';
import {auditPortalPage} from '../../dev/browser/portalSteps';
import {followLink} from '../../dev/browser/portalWorkSteps';
import {callFixture} from '../../dev/stack/fixtures';

test('a route made from a track is covered by that track', async ({
  portal,
  stack,
}) => {
  const {supervisor, driver, projectId} = await createContract(stack);
  await callFixture(stack, 'tracks.create_track', {
    userId: driver.user.id,
    activity: 'salting',
  });
  await signInToPortal(portal, supervisor);
  await portal.goto(`/portal/coverage/routes/new?project=${projectId}`);

  await portal.getByLabel('Name').fill('Route 1');
  await portal.getByLabel('Activity').selectOption('Salting');
  await portal.getByLabel('Add the roads of a track').selectOption({index: 1});
  await expect(portal.getByText(/km in \d+ ranges/)).toBeVisible();
  await auditPortalPage(portal);
  await portal.getByRole('button', {name: 'Save route'}).click();

  await expect(portal.getByRole('link', {name: /^100% Covered/})).toBeVisible();
});

test('two clicks on the map add the road between them', async ({portal}) => {
  await signInToPortal(portal);
  await portal.goto('/portal/coverage');
  await followLink(portal, /Route 1/);
  await followLink(portal, 'Edit route');
  const points = [
    await locateMapLine(portal, 0.2),
    await locateMapLine(portal, 0.4),
  ];
  await portal.getByLabel('Reference ranges').clear();
  await expect(portal.getByText('No road chosen yet')).toBeVisible();

  for (const {x, y} of points) {
    await portal.mouse.click(x, y);
  }

  await expect(portal.getByLabel('Reference ranges')).toHaveValue(
    /^EV6 S12D1 m\d+–\d+$/m,
  );
});

test('an overrun leads to its chart and its tracks', async ({portal}) => {
  await signInToPortal(portal, 'client');
  await portal.goto('/portal/coverage');
  await auditPortalPage(portal);

  await followLink(portal, /Route 1/);
  await followLink(portal, 'Show in the chart');
  await auditPortalPage(portal);
  await portal.locator('#overruns').getByRole('link', {name: /05:20/}).click();

  await expect(portal).toHaveURL(/\/portal\/tracks\//);
});

test('the map is drawn again for another period', async ({portal}) => {
  await signInToPortal(portal, 'client');
  await portal.goto('/portal/coverage');
  await followLink(portal, /Route 2/);

  await portal.getByRole('button', {name: 'Today'}).click();

  await expect(portal.locator('.map-line.tone-neutral')).not.toHaveCount(0);
  await auditPortalPage(portal);
});

test('a click on the map lists who passed there', async ({portal}) => {
  await signInToPortal(portal, 'client');
  await portal.goto('/portal/coverage/passages');

  await clickMapLine(portal, 0.3);

  await expect(portal.getByLabel('Road reference')).toHaveValue(/^EV6 /);
  await expect(
    portal.getByRole('row', {name: /Truck 12.*Ploughing/}),
  ).not.toHaveCount(0);
  await auditPortalPage(portal);
});

test('the report is downloaded for the chosen period', async ({portal}) => {
  await signInToPortal(portal, 'client');
  await portal.goto('/portal/coverage/report');
  await auditPortalPage(portal);

  await portal.getByRole('button', {name: 'Last month'}).click();
  await expect(portal).toHaveURL(/start=\d+-\d+-01/);
  const download = portal.waitForEvent('download');
  await portal.getByRole('link', {name: 'Download PDF'}).click();

  expect((await download).suggestedFilename()).toMatch(
    /^winter-maintenance-contract-\d+-\d+-01-.*\.pdf$/,
  );
});
