import type {Page} from '@playwright/test';
import {setPortalLanguage} from '../browser/portalSteps';
import {callFixture, createAccount} from '../stack/fixtures';
import {startScratchServer} from '../stack/ScratchServer';
import {expect, signInToPortal, test} from './screenshotTest';

const FRESH_INSTALL_PATHS = {
  licence_admin: ['licences', 'organisations', 'audit-log', 'road-data'],
  supervisor: ['map', 'people', 'coverage/passages', 'coverage/report'],
  client: ['map', 'projects', 'coverage'],
};

async function submitForm(portal: Page): Promise<void> {
  const loaded = portal.waitForEvent('load');
  await portal.locator('main form .button-primary').click();
  await loaded;
}

for (const language of ['en', 'nb'] as const) {
  test.describe(language, () => {
    test.beforeEach(async ({portal}) => {
      await portal.goto('/portal/sign-in');
      await setPortalLanguage(portal, language);
    });

    test('sign-in and passwords', async ({portal, capturePortal, stack}) => {
      const capture = (name: string) =>
        capturePortal(`${name}-${language}`, {phone: true});
      const account = await createAccount(stack, {displayName: 'Truck 14'});
      const userId = account.user.id;
      await capture('sign-in');

      await portal.locator('[name=username]').fill(account.email);
      await portal.locator('[name=password]').fill('wrong');
      await submitForm(portal);
      await capture('sign-in-error');

      await portal.goto('/portal/password-reset');
      await capture('password-reset');
      await portal.goto('/portal/password-reset/sent');
      await capture('password-reset-sent');
      await portal.goto('/portal/password/unknown/expired');
      await capture('password-link-expired');
      await portal.goto('/portal/password-reset/done');
      await capture('password-saved');

      await portal.goto(
        await callFixture(stack, 'administration.get_password_path', {userId}),
      );
      await portal.locator('[name=new_password1]').fill('12345');
      await portal.locator('[name=new_password2]').fill('12345');
      await submitForm(portal);
      await capture('password-invalid');

      await callFixture(stack, 'administration.sign_in_phone', {
        userId,
        deviceName: 'Samsung XCover7',
      });
      await signInToPortal(portal, account);
      await portal.locator('.account-menu summary').click();
      await capture('account-menu');
      await portal.goto('/portal/account/password');
      await capture('password-change');
    });

    test('errors', async ({portal, capturePortal, stack}) => {
      const capture = (name: string) => capturePortal(`${name}-${language}`);
      await signInToPortal(portal, 'licenceAdmin');

      await portal.goto('/portal/map');
      await capture('error-forbidden');

      await portal.goto('/portal/people');
      await portal.context().setOffline(true);
      await portal.getByRole('searchbox').fill('truck');
      await expect(portal.getByRole('alert')).toBeVisible();
      await capture('error-offline');
      await portal.context().setOffline(false);

      await portal.goto('/portal/organisations/new');
      await portal.context().clearCookies({name: 'csrftoken'});
      await portal.getByRole('textbox').fill('Contractor');
      await submitForm(portal);
      await capture('error-expired-form');

      await portal.goto('/portal/unknown');
      await capture('error-not-found');

      await portal.context().clearCookies({name: 'sessionid'});
      await signInToPortal(portal, 'supervisor');
      const response = await portal.goto('/portal/map/features?bbox=invalid');
      expect(response?.status()).toBe(400);
      await capture('error-bad-request');

      const body = await callFixture<string>(
        stack,
        'administration.render_server_error_page',
        {language},
      );
      await portal.route('**/portal/tracks', route =>
        route.fulfill({status: 500, contentType: 'text/html', body}),
      );
      await portal.goto('/portal/tracks');
      await capture('error-server');
    });

    test('people', async ({portal, capturePortal}) => {
      const capture = (name: string) => capturePortal(`${name}-${language}`);
      await signInToPortal(portal, 'supervisor');

      await portal.goto('/portal/people?search=plough&role=client');
      await capture('people-no-matches');
      await portal.goto('/portal/people/invite?role=client');
      await capture('people-invite');
      await portal.goto('/portal/people');
      await capture('people');
      await portal.getByRole('link', {name: 'Truck 12'}).click();
      await capture('person');
      await portal.locator('[data-open-dialog=deactivate]').click();
      await capture('person-deactivate');
    });

    test('licences', async ({portal, capturePortal, stack}) => {
      const capture = (name: string) => capturePortal(`${name}-${language}`);
      await signInToPortal(portal, 'licenceAdmin');

      await portal.locator('[name=organisation]').selectOption('Nord Vegdrift');
      await expect(portal).toHaveURL(/organisation=/);
      const {search} = new URL(portal.url());
      for (const name of ['Grader 4', 'Inspection Car 3', 'Tractor 9']) {
        await portal.getByRole('checkbox', {name}).check();
      }
      await capture('licences');
      await portal.locator('[formaction$=renew]').click();
      await expect(portal).toHaveURL(/renew/);
      await capture('licences-renew');
      await portal.goto(portal.url().replace('renew', 'revoke'));
      await capture('licences-revoke');
      await portal.goto(portal.url().replace('revoke', 'issue'));
      await capture('licences-issue');
      await portal.goto('/portal/licences/issue');
      await capture('licences-empty-selection');
      await portal.goto('/portal/organisations/new');
      await capture('organisation-new');

      await callFixture(stack, 'administration.create_failed_county');
      for (const path of ['audit-log', 'organisations', 'road-data']) {
        await portal.goto(`/portal/${path}${search}`);
        await capture(path);
      }

      const {user} = await createAccount(stack, {displayName: 'Truck 15'});
      await portal.goto(`/portal/people/${user.id}`);
      await portal.locator('[name=role][value=supervisor]').check();
      await submitForm(portal);
      await portal.goto(`/portal/audit-log?organisation=${user.orgId}`);
      await capture('audit-log-role-change');
    });
  });
}

test('fresh install', async ({portal, capturePortal}) => {
  const server = await startScratchServer();
  try {
    for (const role of ['licence_admin', 'supervisor', 'client'] as const) {
      const account = await createAccount(server, {
        role,
        displayName: 'Head Office',
        licenceStatus: 'missing',
      });
      await portal.goto('about:blank');
      await portal.context().clearCookies();
      await signInToPortal(portal, account, server.url);
      for (const path of FRESH_INSTALL_PATHS[role]) {
        await portal.goto(`${server.url}/portal/${path}`);
        await capturePortal(`fresh-${role}-${path.replace('/', '-')}`);
      }
    }
  } finally {
    await server.stop();
  }
});
