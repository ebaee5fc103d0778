import type {Page} from '@playwright/test';
import path from 'node:path';
import {test as browserTest, expect} from '../browser/browserTest';
import {SCREENSHOT_DIRECTORY} from '../stack/paths';
import {AppDisplay} from './AppDisplay';
import {auditApp} from './auditApp';
import {waitForStablePage} from './pageScripts';
import {
  DEFAULT_APP_VARIANT,
  getVariantName,
  isVariantSelected,
  listAppVariants,
  PORTAL_PHONE_VARIANT,
  PORTAL_VARIANTS,
  type Variant,
} from './variants';

export {expect, signInToPortal} from '../browser/browserTest';

interface ScreenshotFixtures {
  /** Saves and audits the app's current state in every size, theme and language. */
  captureApp(name: string, options?: {landscape?: boolean}): Promise<void>;
  capturePortal(
    name: string,
    options?: {fullPage?: boolean; phone?: boolean},
  ): Promise<void>;
}

/** Returns `screenshots/<scenarios file>/<variant>/<name>.png`. */
function getScreenshotPath(name: string, variant: Variant): string {
  return path.join(
    SCREENSHOT_DIRECTORY,
    path.basename(test.info().file, '.scenarios.ts'),
    getVariantName(variant),
    `${name}.png`,
  );
}

async function captureAppVariants(
  display: AppDisplay,
  name: string,
  variants: Variant[],
): Promise<void> {
  const {page} = display;
  const problems = new Set<string>();
  // A pointer that rests on a control would show its hover style.
  await page.mouse.move(0, 0);
  await waitForStablePage(page);
  for (const variant of variants.filter(isVariantSelected)) {
    await display.applyVariant(variant);
    await display.saveScreenshot(getScreenshotPath(name, variant));
    (await auditApp(page, variant)).forEach(problem => problems.add(problem));
  }
  await display.applyVariant(DEFAULT_APP_VARIANT);
  expect.soft([...problems], name).toEqual([]);
}

async function capturePortalVariants(
  portal: Page,
  name: string,
  variants: Variant[],
  fullPage?: boolean,
): Promise<void> {
  const applyVariant = async ({viewport, colorScheme}: Variant) => {
    await portal.setViewportSize(viewport);
    await portal.emulateMedia({colorScheme});
    await waitForStablePage(portal);
  };
  await portal.mouse.move(0, 0);
  for (const variant of variants.filter(isVariantSelected)) {
    await applyVariant(variant);
    await portal.screenshot({fullPage, path: getScreenshotPath(name, variant)});
  }
  await applyVariant(variants[0]);
}

export const test = browserTest.extend<ScreenshotFixtures>({
  captureApp: async ({page, context}, provide) => {
    const display = new AppDisplay(page, await context.newCDPSession(page));
    await provide((name, options) =>
      captureAppVariants(display, name, listAppVariants(options?.landscape)),
    );
  },
  capturePortal: ({portal}, provide) =>
    provide((name, options) =>
      capturePortalVariants(
        portal,
        name,
        [...PORTAL_VARIANTS, ...(options?.phone ? [PORTAL_PHONE_VARIANT] : [])],
        options?.fullPage,
      ),
    ),
});
