import type {Page} from '@playwright/test';
import {createRegistration} from '../browser/portalRecordSteps';
import {pressButton} from '../browser/registrationSteps';
import {callFixture, createAccount} from '../stack/fixtures';
import {openTab, waitForText} from './appSteps';
import {expect, test} from './screenshotTest';

function injectDatabaseFault(
  page: Page,
  outcome: 'pending' | 'rejected',
): Promise<void> {
  return page.evaluate(isRejected => {
    window.preview.services.getUserServices().database.query = () =>
      isRejected
        ? Promise.reject(new Error('disk I/O error'))
        : new Promise(() => {});
  }, outcome === 'rejected');
}

test('loading', async ({app, page, captureApp, stack}) => {
  await app.openSignedIn(await createAccount(stack));
  await injectDatabaseFault(page, 'pending');

  await openTab(page, 'Register');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureApp('registrations-loading');
});

test('failed load', async ({app, page, captureApp, stack}) => {
  await app.openSignedIn(await createAccount(stack));
  await injectDatabaseFault(page, 'rejected');

  await openTab(page, 'Register');
  await waitForText(page, 'Could not load');
  await captureApp('registrations-failed');

  await openTab(page, 'Work Orders');
  await waitForText(page, 'Could not load');
  await captureApp('orders-failed');

  await openTab(page, 'Tracking');
  await pressButton(page, 'History');
  await waitForText(page, 'Could not load');
  await captureApp('history-failed');
});

test('deleted records', async ({app, page, captureApp, stack}) => {
  const account = await createAccount(stack);
  const {id: userId, orgId} = account.user;
  const {id: registrationId} = await createRegistration(stack, userId);
  const {id: objectId} = await callFixture<{id: string}>(
    stack,
    'registry.create_object',
    {orgId, name: 'Culvert 7020'},
  );
  await app.openSignedIn(account);

  await openTab(page, 'Register');
  await pressButton(page, /Guardrail/);
  await callFixture(stack, 'registrations.delete_registration', {
    registrationId,
  });
  await waitForText(page, 'It was deleted');
  await captureApp('registration-deleted');

  await pressButton(page, 'Back');
  await openTab(page, 'Work Orders');
  await pressButton(page, 'Object Registry');
  await pressButton(page, /Culvert 7020/);
  await callFixture(stack, 'workorders.delete_object', {objectId});
  await waitForText(page, 'It has been deleted');
  await captureApp('object-deleted');
});
