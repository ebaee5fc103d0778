import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, signInToPortal, test} from '../../dev/browser/browserTest';
import {auditPortalPage} from '../../dev/browser/portalSteps';
import {SMALL_PHONE} from '../../dev/preview/phoneSizes';
import {createAccount} from '../../dev/stack/fixtures';

function findPasswordPath(mailDirectory: string, email: string): string {
  const mail = readdirSync(mailDirectory)
    .map(name => readFileSync(path.join(mailDirectory, name), 'utf8'))
    .find(text => text.includes(`To: ${email}`));
  return mail?.match(/\/portal\/password\/\S+/)?.[0] ?? '';
}

test('an invited field worker chooses a password on a phone', async ({
  portal,
  stack,
}) => {
  const login = {email: `${randomUUID()}@example.com`, password: 'gravel-salt'};
  await signInToPortal(
    portal,
    await createAccount(stack, {role: 'supervisor'}),
  );
  await portal.goto('/portal/people/invite');
  await portal.getByLabel('Name').fill('Truck 30');
  await portal.getByLabel('E-mail', {exact: true}).fill(login.email);
  await portal.getByRole('button', {name: 'Send invitation'}).click();
  const findPath = () => findPasswordPath(stack.mailDirectory, login.email);
  await expect(() => expect(findPath()).not.toBe('')).toPass();

  await portal.context().clearCookies();
  await portal.setViewportSize(SMALL_PHONE);
  await portal.goto(findPath());
  await auditPortalPage(portal, SMALL_PHONE.width);
  await portal.getByLabel('New password', {exact: true}).fill(login.password);
  await portal.getByLabel('Repeat the new password').fill(login.password);
  await portal.getByRole('button', {name: 'Save password'}).click();
  await expect(portal.getByRole('heading')).toHaveText(
    'Your password is saved',
  );
  await signInToPortal(portal, login);

  await expect(portal.getByRole('heading', {name: 'Truck 30'})).toBeVisible();
});

test('an administrator licenses a whole organisation', async ({
  portal,
  stack,
}) => {
  const {orgId} = (await createAccount(stack, {licenceStatus: 'missing'})).user;
  await createAccount(stack, {orgId, licenceStatus: 'expired'});
  await createAccount(stack, {orgId, licenceStatus: 'active'});
  await signInToPortal(portal, 'licenceAdmin');

  await portal.getByLabel('Organisation').selectOption(orgId);
  await expect(portal.getByRole('rowheader')).toHaveCount(3);
  await expect(portal.getByRole('button', {name: 'Issue'})).toBeDisabled();
  await portal.getByLabel('Select everyone on this page').check();
  await portal.getByRole('button', {name: 'Issue'}).click();
  await portal.getByLabel('Reason').fill('Agreement 12');
  await auditPortalPage(portal);
  await portal.getByRole('button', {name: 'Issue'}).click();

  await expect(portal.getByText('2 licences are issued.')).toBeVisible();
  await expect(portal.getByRole('cell', {name: 'Active'})).toHaveCount(3);
});
