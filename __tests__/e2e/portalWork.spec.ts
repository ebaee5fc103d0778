import {
  expect,
  signInToPortal,
  test as browserTest,
} from '../../dev/browser/browserTest';
import {auditPortalPage} from '../../dev/browser/portalSteps';
import {followLink, uploadObjectFile} from '../../dev/browser/portalWorkSteps';
import {pressButton} from '../../dev/browser/registrationSteps';
import {callFixture, createAccount} from '../../dev/stack/fixtures';

const test = browserTest.extend<{orgId: string}>({
  // A new organisation with the field worker Truck 1, whose supervisor is signed in.
  orgId: [
    async ({portal, stack}, provide) => {
      const {orgId} = (await createAccount(stack)).user;
      await signInToPortal(
        portal,
        await createAccount(stack, {orgId, role: 'supervisor'}),
      );
      await provide(orgId);
    },
    {auto: true},
  ],
});

test('objects picked from the list and on the map end up in the order', async ({
  portal,
  stack,
  orgId,
}) => {
  const selectedCount = portal.locator('[data-selected-count]');
  await callFixture(stack, 'registry.create_objects', {orgId, count: 22});
  await portal.goto('/portal/work-orders/new?kind=culvert');

  await pressButton(portal, 'Select all');
  await expect(selectedCount).toHaveText('2');
  await portal.getByRole('checkbox', {name: 'Culvert 17'}).uncheck();
  await portal.getByLabel('Object type').selectOption('Manhole');
  await portal.locator('.map').getByRole('button', {name: 'Manhole 8'}).click();
  await expect(portal.getByRole('checkbox', {name: 'Manhole 8'})).toBeChecked();
  await portal.getByLabel('Object type').selectOption('Ditch');
  await expect(portal.getByRole('checkbox', {name: 'Ditch'})).toHaveCount(2);
  await pressButton(portal, 'Select all in view');
  await expect(selectedCount).toHaveText('4');
  await auditPortalPage(portal);
  await portal.getByLabel('Title').fill('Clear the drainage');
  await portal.getByLabel('Assigned to').selectOption('Truck 1');
  await pressButton(portal, 'Assign order');

  await expect(portal.getByRole('rowheader').getByRole('link')).toHaveText([
    'Culvert 6',
    'Ditch 18',
    'Ditch 7',
    'Manhole 8',
  ]);
  await pressButton(portal, 'Reassign');
  await auditPortalPage(portal);
});

test('selecting more objects than an order holds is refused', async ({
  portal,
  stack,
  orgId,
}) => {
  await callFixture(stack, 'registry.create_objects', {orgId, count: 5001});
  await portal.goto('/portal/work-orders/new');

  await pressButton(portal, 'Select all');

  await expect(portal.getByText('at most 5,000 objects')).toBeVisible();
  await expect(portal.locator('[data-selected-count]')).toHaveText('0');
});

test('the selection survives paging', async ({portal, stack, orgId}) => {
  await callFixture(stack, 'registry.create_objects', {orgId, count: 51});
  await portal.goto('/portal/work-orders/new');

  await portal.getByRole('checkbox').first().check();
  await pressButton(portal, 'Next');
  await expect(portal.getByRole('checkbox')).toHaveCount(1);
  await portal.getByRole('checkbox').press('Space');
  await portal.getByRole('radio', {name: 'Selected'}).check();

  await expect(portal.getByRole('checkbox', {checked: true})).toHaveCount(2);
});

test('a file is previewed with its row errors, and then imported', async ({
  portal,
}) => {
  await uploadObjectFile(portal);
  await followLink(portal, /The road reference is not in the form/);
  await expect(portal.getByRole('cell', {name: 'ved kaia'})).toBeVisible();
  await auditPortalPage(portal);

  await pressButton(portal, 'Confirm import');
  await followLink(portal, 'Show objects');

  await expect(portal.getByRole('heading', {name: '3 objects'})).toBeVisible();
});

test('objects are imported from NVDB', async ({portal}) => {
  await portal.goto('/portal/objects');
  await auditPortalPage(portal);
  await followLink(portal, 'From NVDB');
  await portal.getByLabel('Culvert').check();
  await portal.getByLabel('Municipality').selectOption('Solvik (9101)');

  await pressButton(portal, 'Show preview');
  await pressButton(portal, 'Confirm import');
  await followLink(portal, 'Show objects');

  await expect(portal.getByRole('rowheader').first()).toContainText('Culvert');
});

test('an object is placed on the map and given attributes', async ({
  portal,
}) => {
  await portal.goto('/portal/objects/new');
  await portal.getByLabel('Name').fill('Depot bin');
  await portal.getByLabel('Object type').fill('Grit bin');
  await portal.locator('.map').click();
  await portal.getByPlaceholder('Attribute').fill('Colour');
  await pressButton(portal, 'Remove attribute');
  await pressButton(portal, 'Add attribute');
  await portal.keyboard.type('Volume');
  await portal.getByPlaceholder('Value').fill('400 l');

  await pressButton(portal, 'Save');

  const card = portal.locator('.card', {hasText: 'Attributes'});
  await expect(card.getByRole('term')).toHaveText(['Volume']);
  await expect(card.getByRole('definition')).toHaveText(['400 l']);
});

test('a category is moved by keyboard and keeps the focus', async ({
  portal,
}) => {
  await portal.goto('/portal/projects/categories');
  const moveButton = portal.getByLabel('Move down: Road surface');

  await moveButton.press('Enter');

  const items = portal
    .getByRole('region', {name: 'Condition'})
    .getByRole('listitem');
  await expect(items.nth(1)).toHaveText('Road surface');
  await expect(moveButton).toBeFocused();
});
