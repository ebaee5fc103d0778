import type {Page} from '@playwright/test';
import {expect, signInToPortal, test} from '../../dev/browser/browserTest';
import {followLink} from '../../dev/browser/portalWorkSteps';
import type {PreviewDriver} from '../../dev/browser/PreviewDriver';
import {
  pressButton,
  selectCategory,
  takePhoto,
} from '../../dev/browser/registrationSteps';
import type {DemoAccountKey} from '../../dev/demoLogins';
import {createAccount, type Account} from '../../dev/stack/fixtures';
import type {Coordinate} from '../../models/position';

const PROJECT_NAME = 'Winter contract';
const OBJECT_NAME = 'Culvert 31';
const ORDER_TITLE = 'Thaw the culvert';
const COMMENT = 'Inlet <img src=x onerror=alert(1)> & <b>outlet</b> cleared';

async function switchAccount(
  portal: Page,
  login: Account | DemoAccountKey,
): Promise<void> {
  // An open live page would reload by itself when its session ends.
  await portal.goto('about:blank');
  await portal.context().clearCookies();
  await signInToPortal(portal, login);
}

async function changeLicence(
  portal: Page,
  account: Account,
  action: 'Issue' | 'Revoke',
  reason: string,
): Promise<void> {
  await switchAccount(portal, 'licenceAdmin');
  await portal.getByLabel('Search').fill(account.email);
  await expect(portal.getByRole('rowheader')).toHaveCount(1);
  await portal.getByRole('checkbox').last().check();
  await pressButton(portal, action);
  await portal.getByLabel('Reason').fill(reason);
  await pressButton(portal, action);
  await expect(
    portal.getByRole('cell', {name: action === 'Issue' ? 'Active' : 'Revoked'}),
  ).toBeVisible();
}

async function saveWithPosition(
  portal: Page,
  name: string,
  {lat, lon}: Coordinate,
): Promise<void> {
  await portal.getByLabel('Name').fill(name);
  await portal.getByLabel('Latitude').fill(String(lat));
  await portal.getByLabel('Longitude').fill(String(lon));
  await pressButton(portal, 'Save');
  await expect(portal.getByRole('heading', {name})).toBeVisible();
}

/** Also creates the order's object, and its project with a grant to the client. */
async function assignOrder(portal: Page, position: Coordinate): Promise<void> {
  await portal.goto('/portal/projects/new');
  await portal.getByLabel('County roads').check();
  await saveWithPosition(portal, PROJECT_NAME, position);
  await portal.goto('/portal/objects/new');
  await portal.getByLabel('Object type').fill('Culvert');
  await saveWithPosition(portal, OBJECT_NAME, position);
  await followLink(portal, 'New work order');
  await portal.getByLabel('Title').fill(ORDER_TITLE);
  await portal.getByLabel('Assigned to').selectOption('Truck 1');
  await portal.getByLabel('Project', {exact: true}).selectOption(PROJECT_NAME);
  await pressButton(portal, 'Assign order');
  await expect(portal.getByText('0 of 1')).toBeVisible();
}

async function openOrder(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Work Orders'}).click();
  // A socket that was refused for lack of a licence reconnects within a minute.
  await page
    .getByRole('button', {name: ORDER_TITLE})
    .last()
    .click({timeout: 80_000});
}

async function recordTrack(app: PreviewDriver): Promise<void> {
  await pressButton(app.page, 'Track this order');
  await pressButton(app.page, 'Start tracking');
  await expect(app.page.getByRole('timer')).toBeVisible();
  await app.fastForwardDrive(30);
  await pressButton(app.page, 'Stop');
  await pressButton(app.page, 'Stop tracking');
  await pressButton(app.page, 'Back');
}

async function completeWithPhoto(page: Page): Promise<void> {
  await pressButton(page, `Mark done and complete: ${OBJECT_NAME}`);
  await page.getByLabel('Comment (optional)').fill(COMMENT);
  await pressButton(page, 'Take stamped photo');
  await takePhoto(page);
  await pressButton(page, 'Use photo');
  await pressButton(page, 'Mark done and complete');
  await expect(page.getByText('1 of 1 object done')).toBeVisible();
}

/** Reloads until the uploads have arrived. */
async function expectEvidence(portal: Page): Promise<void> {
  await followLink(portal, 'Work orders');
  await followLink(portal, ORDER_TITLE);
  const photo = portal.getByRole('img', {name: /Photo taken/});
  await expect(async () => {
    await portal.reload();
    await expect(photo).toBeVisible({timeout: 500});
    await expect(portal.locator('.chip')).toHaveText('Completed', {
      timeout: 500,
    });
    await portal.getByRole('link', {name: 'Tracks 1'}).waitFor({timeout: 500});
  }).toPass();
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await expect(portal.getByText(COMMENT)).toBeVisible();
  await followLink(portal, 'Tracks 1');
  await expect(portal.locator('#order-tabs')).toContainText(/\d{3}\sm/);
}

test('an order completed offline is seen by the supervisor and the client', async ({
  app,
  page,
  portal,
  stack,
}) => {
  test.slow();
  const worker = await createAccount(stack, {licenceStatus: 'missing'});
  const {orgId} = worker.user;
  const supervisor = await createAccount(stack, {
    orgId,
    role: 'supervisor',
    displayName: 'Supervisor East',
  });
  const client = await createAccount(stack, {
    orgId,
    role: 'client',
    displayName: 'County roads',
  });

  await test.step('the app is blocked until a licence is issued', async () => {
    await app.open();
    await page.getByLabel('E-mail').fill(worker.email);
    await page.getByLabel('Password', {exact: true}).fill(worker.password);
    await pressButton(page, 'Sign in');
    await expect(page.getByText('No licence', {exact: true})).toBeVisible();
    await changeLicence(portal, worker, 'Issue', 'Agreement 7');
    await pressButton(page, 'Check again');
  });
  await test.step('the worker downloads a county', async () => {
    await pressButton(page, /Download.*Nordfjell/);
    await pressButton(page, 'Open Navigator');
  });
  await test.step('the supervisor assigns an order', async () => {
    await switchAccount(portal, supervisor);
    await assignOrder(portal, await app.getPosition());
    await openOrder(page);
  });
  await test.step('the worker completes it offline', async () => {
    await app.setState({isOnline: false});
    await recordTrack(app);
    await openOrder(page);
    await completeWithPhoto(page);
    await portal.reload();
    await expect(portal.getByText('0 of 1')).toBeVisible();
  });
  await test.step('the supervisor sees it after the sync', async () => {
    await app.setState({isOnline: true});
    await expectEvidence(portal);
  });
  await test.step('the client sees the same', async () => {
    await switchAccount(portal, client);
    await expectEvidence(portal);
  });
});

test('check 11: a registration deleted in the app is absent from the portal', async ({
  app,
  page,
  portal,
  stack,
}) => {
  const worker = await createAccount(stack);
  const {orgId} = worker.user;
  await signInToPortal(
    portal,
    await createAccount(stack, {orgId, role: 'supervisor'}),
  );
  await app.openSignedIn(worker);
  await page.getByRole('tab', {name: 'Register'}).click();
  await pressButton(page, 'Create first registration');
  await selectCategory(page, 'Damage', 'Guardrail');
  await page.getByRole('textbox', {name: 'Comment'}).fill(COMMENT);
  await pressButton(page, 'Save registration');
  await pressButton(page, /Guardrail.*Synced/);
  await followLink(portal, 'Registrations');
  await expect(portal.getByRole('link', {name: 'Guardrail'})).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete registration');

  await expect(page.getByText('Create first registration')).toBeVisible();
  await expect(async () => {
    await portal.reload();
    await expect(portal.getByText('No registrations yet')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});

test('a licence revoked in the portal blocks the open app', async ({
  app,
  page,
  portal,
  stack,
}) => {
  const worker = await createAccount(stack);
  await app.openSignedIn(worker);
  await expect(page.getByRole('tab', {name: 'Navigator'})).toBeVisible();

  await changeLicence(portal, worker, 'Revoke', 'Contract ended');

  await expect(page.getByText('Licence revoked')).toBeVisible();
  await expect(page.getByText('Reason: Contract ended')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});
