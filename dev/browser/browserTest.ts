import {test as baseTest, expect, type Page} from '@playwright/test';
import {resolveLogin, type DemoAccountKey} from '../demoLogins';
import type {Login} from '../stack/fixtures';
import {getTestStack, type TestStack} from '../stack/testStack';
import {PreviewDriver} from './PreviewDriver';

export const PORTAL_VIEWPORT = {width: 1440, height: 900};

interface BrowserFixtures {
  stack: TestStack;
  /** The app, in `page`. */
  app: PreviewDriver;
  /** A desktop browser in which relative URLs lead to the server. */
  portal: Page;
}

/** Fails the test if a script on `page` throws during `runTest`. */
async function assertNoPageErrors(
  page: Page,
  runTest: () => Promise<void>,
): Promise<void> {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  await runTest();
  expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = baseTest.extend<BrowserFixtures>({
  stack: ({}, provide) => provide(getTestStack()),
  app: ({page}, provide) =>
    assertNoPageErrors(page, () => provide(new PreviewDriver(page))),
  portal: async ({browser, stack}, provide) => {
    const context = await browser.newContext({
      baseURL: stack.serverUrl,
      deviceScaleFactor: 1,
      viewport: PORTAL_VIEWPORT,
    });
    const page = await context.newPage();
    await assertNoPageErrors(page, () => provide(page));
    await context.close();
  },
});

export async function signInToPortal(
  portal: Page,
  login: DemoAccountKey | Login = 'supervisor',
  serverUrl = '',
): Promise<void> {
  const {email, password} = resolveLogin(login);
  await portal.goto(`${serverUrl}/portal/sign-in`);
  await portal.locator('[name=username]').fill(email);
  await portal.locator('[name=password]').fill(password);
  await portal.keyboard.press('Enter');
  await expect(portal).not.toHaveURL(/sign-in/);
}

export {expect};
