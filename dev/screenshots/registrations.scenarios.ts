import type {Page} from '@playwright/test';
import type {PreviewDriver} from '../browser/PreviewDriver';
import {
  pressButton,
  selectCategory,
  takePhoto,
} from '../browser/registrationSteps';
import {createAccount} from '../stack/fixtures';
import {expect, test} from './screenshotTest';

const STALE_FIX_OFFSET_MS = 45_000;

async function openRegister(
  app: PreviewDriver,
  ...options: Parameters<PreviewDriver['openSignedIn']>
): Promise<void> {
  await app.openSignedIn(...options);
  await app.getPosition();
  await app.page.getByRole('tab', {name: 'Register'}).click();
}

/** Waits until the toast is gone, because it keeps the language that it opened in. */
async function waitForToast(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText(text)).toBeHidden();
}

async function saveForm(
  page: Page,
  record: 'registration' | 'project',
): Promise<void> {
  await pressButton(page, `Save ${record}`);
  await waitForToast(page, `${record} saved`);
}

test('camera and form', async ({app, page, stack, captureApp}) => {
  await openRegister(
    app,
    await createAccount(stack, {displayName: 'Truck 12'}),
  );
  await expect(page.getByText('No registrations yet')).toBeVisible();
  await captureApp('list-empty');
  await pressButton(page, 'Create first registration');
  await expect(
    page.getByRole('button', {name: 'Adjust position'}),
  ).toBeVisible();
  await captureApp('form-new');
  await pressButton(page, 'Close');

  await page.getByRole('tab', {name: 'Navigator'}).click();
  await app.setState({isOnline: false});
  await pressButton(page, 'Take stamped photo');
  await captureApp('camera', {landscape: true});
  await takePhoto(page);
  await captureApp('camera-review', {landscape: true});
  await pressButton(page, 'New registration');
  await page.getByRole('radio', {name: 'Damage'}).click();
  await captureApp('form-category');
  await page.getByRole('radio', {name: 'Guardrail'}).click();
  await page
    .getByRole('textbox', {name: 'Comment'})
    .fill('Two posts bent, right side.');
  await page.emulateMedia({colorScheme: 'dark'});
  await pressButton(page, 'Take stamped photo');
  await takePhoto(page);
  await page.emulateMedia({colorScheme: 'light'});
  await captureApp('camera-review-night');
  await pressButton(page, 'Use photo');
  await captureApp('form-filled');
  await pressButton(page, 'Adjust position');
  await captureApp('form-pin');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await captureApp('form-leave');
  await pressButton(page, 'Close');
  await saveForm(page, 'registration');

  await page.getByRole('tab', {name: 'Register'}).click();
  await pressButton(page, /Guardrail/);
  await captureApp('detail');
  await pressButton(page, 'Photo 1 of 2');
  await captureApp('viewer', {landscape: true});
  await page.mouse.dblclick(280, 500, {delay: 30});
  await captureApp('viewer-zoomed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureApp('detail-delete');
});

test('list', async ({app, page, stack, captureApp}) => {
  await openRegister(
    app,
    await createAccount(stack, {displayName: 'Truck 12'}),
  );
  const findings = [
    ['Condition', 'Road markings'],
    ['Deviation', 'Landslide or rockfall'],
    ['Work performed', 'Cleaning'],
    ['Damage', 'Guardrail'],
  ];
  for (const [index, [type, category]] of findings.entries()) {
    await app.fastForwardDrive(15);
    await app.setState({isOnline: type !== 'Damage'});
    await pressButton(page, /Create first registration|New registration/);
    await selectCategory(page, type, category);
    if (index % 2 === 1) {
      await pressButton(page, 'Take stamped photo');
      await takePhoto(page);
      await pressButton(page, 'Use photo');
    }
    await saveForm(page, 'registration');
  }
  await captureApp('list');

  await pressButton(page, 'New registration');
  await expect(page.getByText('1 registration within 50 m')).toBeVisible();
  await captureApp('form-nearby');
  await selectCategory(page, 'Damage', 'Sign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');
  await captureApp('list-draft');
  await pressButton(page, 'Type');
  await captureApp('list-type-filter');
  await pressButton(page, 'Close');

  await page.getByRole('tab', {name: 'Navigator'}).click();
  await pressButton(page, 'Take stamped photo');
  await takePhoto(page);
  await pressButton(page, 'Add to existing');
  await captureApp('camera-attach');
});

test('without GPS, camera or space', async ({app, page, stack, captureApp}) => {
  await openRegister(app, await createAccount(stack));
  await app.setState({gps: 'lost', clockOffsetMs: STALE_FIX_OFFSET_MS});
  await pressButton(page, 'Create first registration');
  await captureApp('form-locating');
  await pressButton(page, 'Take stamped photo');
  await captureApp('camera-no-gps');
  await app.setState({permissions: {camera: 'blocked'}});
  await captureApp('camera-denied');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save registration');
  await captureApp('form-no-gps');

  await pressButton(page, 'Type reference');
  const label = await page.evaluate(
    async position => {
      const match =
        await window.preview.services.roads.network.findNearest(position);
      return match.status === 'matched' ? match.reference.label : '';
    },
    await app.getPosition(),
  );
  await page.getByPlaceholder('Road reference').fill(label.toLowerCase());
  await captureApp('form-typed-reference');
  await pressButton(page, new RegExp(label));
  await pressButton(page, 'Use this position');
  await app.setState({isDiskFull: true});
  await pressButton(page, 'Save registration');
  await captureApp('form-disk-full');
});

test('projects', async ({app, page, stack, captureApp}) => {
  await openRegister(
    app,
    await createAccount(stack, {displayName: 'Truck 12'}),
  );
  await pressButton(page, 'Projects');
  await captureApp('projects-empty');
  await pressButton(page, 'New project');
  await page.getByLabel('Radius in metres').fill('20');
  await pressButton(page, 'Save project');
  await captureApp('project-form-errors');
  await page.getByLabel('Name').fill('Solvik centre');
  await page.getByLabel('Radius in metres').fill('800');
  await captureApp('project-form');
  await pressButton(page, 'Close');
  await captureApp('project-discard');
  await pressButton(page, 'Cancel');
  await saveForm(page, 'project');

  await pressButton(page, /Solvik centre/);
  await captureApp('project-detail-empty');
  await pressButton(page, 'Delete');
  await captureApp('project-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /Photo list/);
  await captureApp('project-photos-empty');
  await pressButton(page, 'Take stamped photo');
  await takePhoto(page);
  await pressButton(page, 'Keep in project');
  await captureApp('camera-keep');
  await page.getByRole('radio', {name: 'Solvik centre'}).click();
  await waitForToast(page, 'Photo kept');
  await captureApp('project-photos');
  await pressButton(page, 'Photo 1 of 1');
  await captureApp('viewer-own-photo');
});

test('supervisor', async ({app, page, captureApp}) => {
  await openRegister(app, 'supervisor');
  const row = page.getByRole('button', {name: /Damage ·/}).first();
  await expect(row).toBeVisible();
  await captureApp('list-read-only');
  await row.click();
  await captureApp('detail-read-only');
  await pressButton(page, 'Back');
  await pressButton(page, 'Projects');
  await captureApp('projects');
  await page
    .getByRole('button', {name: /Radius/})
    .first()
    .click();
  await captureApp('project-detail', {landscape: true});
});

test('photos without coverage', async ({app, page, captureApp}) => {
  await openRegister(app, 'supervisor');
  await page
    .getByRole('button', {name: /Damage ·/})
    .first()
    .click();
  await expect(page.getByRole('button', {name: /Photo 1 of/})).toBeVisible();
  await app.setState({isOnline: false});
  await pressButton(page, /Photo 1 of/);
  await captureApp('viewer-offline');
});

test('refused input', async ({app, page, stack, captureApp}) => {
  await openRegister(app, await createAccount(stack), {accuracyM: 40});
  await page.route('**/api/sync/outbox', route =>
    route.fulfill({status: 400, json: {code: 'validation_error'}}),
  );
  await pressButton(page, 'Create first registration');
  await selectCategory(page, 'Damage', 'Pothole');
  const comment = page.getByRole('textbox', {name: 'Comment'});
  await comment.fill('Deep hole in the right wheel track. '.repeat(56));
  await captureApp('form-long-comment');
  await comment.fill('Deep hole in the right wheel track.');
  await saveForm(page, 'registration');
  await pressButton(page, /Pothole.*Failed/);
  await captureApp('detail-failed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Type');
  await page.getByRole('radio', {name: 'Deviation'}).click();
  await captureApp('list-no-match');
});
