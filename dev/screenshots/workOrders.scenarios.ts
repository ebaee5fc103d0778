import type {Page} from '@playwright/test';
import {offsetCoordinate} from '../../models/geometry';
import {pressButton, takePhoto} from '../browser/registrationSteps';
import {callFixture, createAccount} from '../stack/fixtures';
import {openTab, waitForText} from './appSteps';
import {expect, test} from './screenshotTest';

async function scrollToEnd(page: Page, testId: string): Promise<void> {
  await page
    .getByTestId(testId)
    .last()
    .evaluate(list => (list.scrollTop = list.scrollHeight));
}

test('orders', async ({app, page, captureApp}) => {
  await app.openSignedIn();
  await openTab(page, 'Work Orders');
  await waitForText(page, '14 of 40');
  await captureApp('list');

  await pressButton(page, /Open culverts before the thaw/);
  await waitForText(page, '14 of 40 objects done');
  await captureApp('detail', {landscape: true});

  await page
    .getByTestId('order-tasks')
    .getByRole('button', {name: /^Culvert/})
    .first()
    .click();
  await waitForText(page, 'Attributes and history');
  await captureApp('object-sheet');
});

test('order types', async ({app, page, captureApp}) => {
  await app.openSignedIn();
  await openTab(page, 'Work Orders');
  for (const [title, name] of [
    [/Wash signs/, 'overdue'],
    [/Plough the main road/, 'no-objects'],
    [/Empty sand traps/, 'partly-completed'],
  ] as const) {
    await pressButton(page, title);
    await expect(page.getByTestId('order-tasks')).toBeVisible();
    await captureApp(name);
    await pressButton(page, 'Back');
  }

  await pressButton(page, /Repair damaged guardrails/);
  await waitForText(page, 'Findings');
  await captureApp('findings');

  await pressButton(page, /^Guardrail, /);
  await waitForText(page, /not resolved yet/);
  await captureApp('finding');
});

test('carrying out', async ({app, page, captureApp, stack}) => {
  const account = await createAccount(stack);
  const {id: assigneeId, orgId} = account.user;
  await app.openSignedIn(account);
  await openTab(page, 'Work Orders');
  await waitForText(page, 'No work orders');
  await captureApp('empty');

  await pressButton(page, 'Object Registry');
  await waitForText(page, 'No objects yet');
  await captureApp('registry-empty');
  await pressButton(page, 'Back');

  const position = await app.getPosition();
  const objectIds: string[] = [];
  for (const distanceM of [20, 340, 760]) {
    const fields = {
      orgId,
      name: `Culvert ${7000 + distanceM}`,
      ...offsetCoordinate(position, distanceM, 70),
    };
    objectIds.push(
      (await callFixture<{id: string}>(stack, 'registry.create_object', fields))
        .id,
    );
  }
  const {id: orderId} = await callFixture<{id: string}>(
    stack,
    'workorders.create_order',
    {assigneeId, objectIds: objectIds.slice(0, 2)},
  );
  await pressButton(page, /Clear culverts/);
  await pressButton(page, 'Mark done: Culvert 7020');
  await app.setState({isOnline: false});
  await page.getByLabel('Comment (optional)').fill('Dug out the inlet.');
  await pressButton(page, 'Take stamped photo');
  await takePhoto(page);
  await pressButton(page, 'Use photo');
  await captureApp('mark-done');

  await pressButton(page, 'Mark done');
  await waitForText(page, '1 of 2 objects done');
  await captureApp('last-object-offline');

  await pressButton(page, 'Complete order');
  await pressButton(page, 'Complete partly');
  await captureApp('partial-prompt');

  await page.getByLabel('Comment').fill('The outlet is frozen.');
  await pressButton(page, 'Complete partly');
  await pressButton(page, 'Undo: Culvert 7020');
  await captureApp('undo');

  await pressButton(page, 'Cancel');
  await callFixture(stack, 'workorders.update_order', {orderId, objectIds});
  await app.setState({isOnline: true});
  await waitForText(page, /Objects were added/);
  await captureApp('objects-added');

  await callFixture(stack, 'workorders.delete_order', {orderId});
  await waitForText(page, 'This order is not on the phone');
  await captureApp('removed');
});

test('read-only', async ({app, page, captureApp}) => {
  await app.openSignedIn('supervisor');
  await openTab(page, 'Work Orders');
  await waitForText(page, '14 of 40');
  await captureApp('supervisor');

  await pressButton(page, 'Any date');
  await page.getByRole('radio', {name: 'Today'}).click();
  await waitForText(page, 'No orders match');
  await captureApp('no-match');
});

test('registry', async ({app, page, captureApp}) => {
  const searchField = page.getByPlaceholder('Name, kind or reference');
  await app.openSignedIn();
  await openTab(page, 'Work Orders');
  await pressButton(page, 'Object Registry');
  await expect(page.getByTestId('object-list')).toBeVisible();
  await captureApp('registry', {landscape: true});

  await pressButton(page, 'Show on the map');
  await expect(page.getByLabel('Show my position')).toBeVisible();
  await captureApp('registry-map');

  await pressButton(page, 'Show as a list');
  await searchField.fill('ferry');
  await waitForText(page, 'No matching objects');
  await captureApp('registry-no-match');

  await searchField.fill('culvert 4101');
  await pressButton(page, /Culvert 4101/);
  await waitForText(page, 'Last work');
  await captureApp('object');

  await scrollToEnd(page, 'object-details');
  await captureApp('object-history');

  await pressButton(page, 'New registration');
  await pressButton(page, /^Object: /);
  await captureApp('nearest-objects');

  await page.getByRole('radio', {name: 'No object'}).click();
  await page
    .getByRole('button', {name: /^Culvert 4101 ·/})
    .scrollIntoViewIfNeeded();
  await captureApp('object-suggestion');
});

test('largest order', async ({app, page, captureApp, stack}) => {
  const account = await createAccount(stack);
  const {id: assigneeId, orgId} = account.user;
  await callFixture(stack, 'registry.create_objects', {orgId, count: 5000});
  await app.openSignedIn(account);
  const objects = await page.evaluate(async () => {
    const {database, sync} = window.preview.services.getUserServices();
    await sync.syncNow();
    return database.query<{id: string}>('SELECT id FROM objects');
  });
  await callFixture(stack, 'workorders.create_order', {
    assigneeId,
    title: 'Annual inspection',
    objectIds: objects.map(object => object.id),
  });
  await openTab(page, 'Work Orders');
  await pressButton(page, /Annual inspection/);
  await page
    .getByRole('button', {name: /^Mark done: /})
    .first()
    .click();
  await pressButton(page, 'Mark done');
  await waitForText(page, '1 of 5,000 objects done');
  await captureApp('largest-order');

  await pressButton(page, 'Back');
  await page.evaluate(() => {
    window.preview.phone.databases.statements.subscribe(sql => {
      if (sql.includes('GROUP BY kind')) {
        throw new Error('disk I/O error');
      }
    });
  });
  await pressButton(page, 'Object Registry');
  await waitForText(page, 'Could not load');
  await captureApp('registry-error');
});

test('shared position', async ({app, page, captureApp, stack}) => {
  const account = await createAccount(stack);
  for (const name of ['Speed limit 60', 'Moose crossing']) {
    await callFixture(stack, 'registry.create_object', {
      orgId: account.user.orgId,
      kind: 'sign_plate',
      name,
    });
  }
  await app.openSignedIn(account);
  await openTab(page, 'Work Orders');
  await pressButton(page, 'Object Registry');
  await pressButton(page, 'Show on the map');
  await expect(async () => {
    await page.getByLabel('2 objects').click({timeout: 2000});
    await expect(page.getByText('Moose crossing')).toBeVisible({timeout: 2000});
  }).toPass();
  await captureApp('shared-position');
});
