import type {Page} from '@playwright/test';
import {setPortalLanguage} from '../browser/portalSteps';
import {followLink, uploadObjectFile} from '../browser/portalWorkSteps';
import {callFixture, createAccount} from '../stack/fixtures';
import {signInToPortal, test} from './screenshotTest';

async function openRecord(
  portal: Page,
  listPath: string,
  name: string | RegExp,
): Promise<void> {
  await portal.goto(`/portal/${listPath}`);
  await followLink(portal, name);
}

async function openEditForm(portal: Page): Promise<void> {
  await portal.goto(`${new URL(portal.url()).pathname}/edit`);
}

for (const language of ['en', 'nb'] as const) {
  test.describe(language, () => {
    test.beforeEach(async ({portal}) => {
      await portal.goto('/portal/sign-in');
      await setPortalLanguage(portal, language);
    });

    test('orders', async ({portal, capturePortal}) => {
      const capture = (name: string) =>
        capturePortal(`${language}-order-${name}`);
      await signInToPortal(portal);
      await portal.goto('/portal/work-orders');
      await capture('list');
      await portal.goto('/portal/work-orders?search=ferry');
      await capture('no-match');
      await openRecord(portal, 'work-orders', /Empty sand traps/);
      await capture('partial');
      await openRecord(portal, 'work-orders', /Repair damaged guardrails/);
      await capture('findings');
      await openRecord(portal, 'work-orders', /Plough the main road/);
      await capture('without-objects');
      await portal.locator('[data-open-dialog=reassign]').click();
      await capture('reassign');
      await openRecord(portal, 'work-orders', /Open culverts/);
      await capture('entries');
      await portal.locator('#tab-objects').click();
      await portal.locator('#order-tabs table').waitFor();
      await capture('objects');
      await openEditForm(portal);
      await portal.locator('.picker-list').waitFor();
      await capture('edit');
    });

    test('new order', async ({portal, capturePortal}) => {
      await signInToPortal(portal);
      await portal.goto('/portal/registrations?type=damage');
      await portal.locator('[name=finding]').first().check();
      await portal.locator('[name=finding]').last().check();
      await portal.locator('[data-needs-selection]').click();
      await portal.locator('.picker-list').waitFor();
      await capturePortal(`${language}-order-new-from-findings`);

      await portal.goto('/portal/work-orders/new');
      await portal.locator('.picker-list input').nth(1).check();
      await portal.locator('.picker-list input').nth(2).check();
      await capturePortal(`${language}-order-new`);
    });

    test('objects', async ({portal, capturePortal}) => {
      const capture = (name: string) =>
        capturePortal(`${language}-object-${name}`);
      await signInToPortal(portal);
      await portal.goto('/portal/objects?kind=culvert');
      await capture('list');
      await openRecord(portal, 'objects?search=4101', 'Culvert 4101');
      await capture('detail');
      await openEditForm(portal);
      await capture('edit');
      await portal.locator('[name=lon]').clear();
      await portal.keyboard.press('Enter');
      await portal.locator('.field-error').waitFor();
      await capture('invalid');
    });

    test('projects', async ({portal, capturePortal}) => {
      const capture = (name: string) =>
        capturePortal(`${language}-project-${name}`);
      await signInToPortal(portal);
      await portal.goto('/portal/projects');
      await capture('list');
      await followLink(portal, 'Guardrail renewal');
      await capture('detail');
      await openEditForm(portal);
      await capture('edit');
      await portal.goto('/portal/projects/categories');
      await capture('categories');
      await followLink(portal, /Road surface|Vegdekke/);
      await capture('category');
    });

    test('client', async ({portal, capturePortal}) => {
      await signInToPortal(portal, 'client');
      await openRecord(portal, 'work-orders', /Clear snow from bus shelters/);
      await capturePortal(`${language}-order-client`);
    });

    test('new organisation', async ({portal, capturePortal, stack}) => {
      const capture = (name: string) => capturePortal(`${language}-${name}`);
      const supervisor = await createAccount(stack, {
        role: 'supervisor',
        displayName: 'Supervisor East',
      });
      await signInToPortal(portal, supervisor);
      for (const path of [
        'work-orders',
        'work-orders/new',
        'objects',
        'projects',
      ]) {
        await portal.goto(`/portal/${path}`);
        await capture(`empty-${path.replace('/', '-')}`);
      }

      await uploadObjectFile(portal, 'Navn;Materiale\nStorgata;Betong');
      await portal.locator('.empty-state').waitFor();
      await capture('import-failed');
      await uploadObjectFile(portal);
      await portal.locator('.rejections').waitFor();
      await capture('import-preview');
      await portal.locator('main form .button-primary').click();
      await portal.locator('.chip.tone-success').waitFor();
      await capture('import-finished');
      const {orgId} = supervisor.user;
      const job = await callFixture<{id: string}>(
        stack,
        'imports.create_running_job',
        {orgId},
      );
      await portal.goto(`/portal/objects/imports/${job.id}`);
      await capture('import-running');
      for (const source of ['file', 'nvdb']) {
        await portal.goto(`/portal/objects/imports/${source}`);
        await capture(`import-${source}`);
      }
    });
  });
}
