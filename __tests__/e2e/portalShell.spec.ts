import type {Locator, Page} from '@playwright/test';
import {expect, signInToPortal, test} from '../../dev/browser/browserTest';
import {auditPortalPage} from '../../dev/browser/portalSteps';
import {createAccount} from '../../dev/stack/fixtures';

const MAX_TAB_COUNT = 40;

async function activateByKeyboard(
  portal: Page,
  target: Locator,
): Promise<void> {
  for (let index = 0; index < MAX_TAB_COUNT; index++) {
    if (await target.evaluate(element => element.matches(':focus'))) {
      break;
    }
    await portal.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await portal.keyboard.press('Enter');
}

test.beforeEach(async ({portal}) => {
  await signInToPortal(portal, 'supervisor');
  await portal.goto('/portal/people');
});

test('the skip link moves the focus past the navigation', async ({portal}) => {
  await portal.keyboard.press('Tab');
  await portal.keyboard.press('Enter');
  await portal.keyboard.press('Tab');

  await expect(portal.getByRole('link', {name: 'Invite person'})).toBeFocused();
});

test('the account menu closes on Escape and signs out by keyboard', async ({
  portal,
}) => {
  const menu = portal.locator('summary', {hasText: 'Account menu'});
  const signOut = portal.getByRole('button', {name: 'Sign out'});

  await activateByKeyboard(portal, menu);
  await auditPortalPage(portal);
  await portal.keyboard.press('Escape');
  await expect(signOut).toBeHidden();
  await activateByKeyboard(portal, menu);
  await activateByKeyboard(portal, signOut);

  await expect(portal).toHaveURL('/portal/sign-in');
});

test('a dialog focuses Cancel and returns the focus on Escape', async ({
  portal,
}) => {
  await activateByKeyboard(
    portal,
    portal.getByRole('link', {name: 'Truck 12'}),
  );
  await portal.waitForURL(/people\/.+/);
  const deactivateButton = portal.getByRole('button', {name: 'Deactivate'});

  await activateByKeyboard(portal, deactivateButton);
  await expect(portal.getByRole('button', {name: 'Cancel'})).toBeFocused();
  await auditPortalPage(portal);
  await portal.keyboard.press('Escape');

  await expect(deactivateButton).toBeFocused();
});

test('a filter survives a language change', async ({portal, stack}) => {
  // The switch is stored on the account, and other tests share the demo accounts.
  const supervisor = await createAccount(stack, {role: 'supervisor'});
  await createAccount(stack, {
    orgId: supervisor.user.orgId,
    displayName: 'Grader 4',
  });
  await signInToPortal(portal, supervisor);
  await portal.goto('/portal/people');
  await portal.getByRole('searchbox').fill('grader');
  await expect(portal.getByRole('rowheader')).toHaveCount(1);

  await portal.locator('summary', {hasText: 'Account menu'}).click();
  await portal.getByRole('button', {name: 'Norsk bokmål'}).click();

  await expect(portal.getByRole('heading', {name: 'Personer'})).toBeVisible();
  await expect(portal.getByRole('rowheader')).toHaveText([/Grader 4/]);
});

test('a connection error shows until a request succeeds', async ({portal}) => {
  await portal.context().setOffline(true);
  await portal.getByRole('searchbox').fill('grader');
  await expect(portal.getByRole('alert')).toContainText('No connection');

  await portal.context().setOffline(false);
  await portal.keyboard.press('Enter');

  await expect(portal.getByRole('alert')).toBeHidden();
});

test('a server error keeps the list and shows a message', async ({portal}) => {
  await portal.route(/search=/, route => route.fulfill({status: 500}));

  await portal.getByRole('searchbox').fill('grader');

  await expect(portal.getByRole('alert')).toContainText('That did not work');
  await expect(portal.getByRole('link', {name: 'Truck 12'})).toBeVisible();
});

test('a filter leads to sign-in after the session has ended', async ({
  portal,
}) => {
  await portal.context().clearCookies({name: 'sessionid'});

  await portal.getByRole('searchbox').fill('grader');

  await expect(portal).toHaveURL('/portal/sign-in?next=/portal/people');
});

test('leaving a form that a conflict refused asks first', async ({portal}) => {
  await portal.getByRole('link', {name: 'Truck 12'}).click();
  await portal
    .locator('[name=initial_hash]')
    .evaluate(input => input.setAttribute('value', 'outdated'));
  await portal.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(portal.getByText(/Someone else changed this/)).toBeVisible();
  await portal.waitForLoadState();
  const dismissal = portal
    .waitForEvent('dialog')
    .then(dialog => dialog.dismiss());

  await portal.locator('.back-link').click({noWaitAfter: true});
  await dismissal;

  await expect(portal.getByText(/Someone else changed this/)).toBeVisible();
});

test('leaving a form with unsaved input asks first', async ({portal}) => {
  await portal.goto('/portal/people/invite');
  await portal.getByLabel('Name').pressSequentially('Truck 30');
  const dismissal = portal
    .waitForEvent('dialog')
    .then(dialog => dialog.dismiss());

  await portal.getByRole('link', {name: 'Cancel'}).click({noWaitAfter: true});
  await dismissal;

  await expect(portal.getByLabel('Name')).toHaveValue('Truck 30');
});
