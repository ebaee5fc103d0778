import type {Page} from '@playwright/test';
import path from 'node:path';
import {test as browserTest} from '../browser/browserTest';
import {PreviewDriver} from '../browser/PreviewDriver';
import {SCREENSHOT_DIRECTORY} from '../stack/paths';
import {scaleText, waitForStablePage} from './pageScripts';
import {
  getVariantName,
  isVariantSelected,
  LANDSCAPE_VARIANTS,
  PORTAL_PHONE_VARIANT,
  PORTAL_VARIANTS,
  PORTRAIT_VARIANTS,
  type Variant,
} from './variants';

export {expect, signInToPortal} from '../browser/browserTest';

interface ScreenshotFixtures {
  /** Saves the app's current state in every size, theme and language. */
  captureApp(name: string, options?: {landscape?: boolean}): Promise<void>;
  capturePortal(
    name: string,
    options?: {fullPage?: boolean; phone?: boolean},
  ): Promise<void>;
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const {viewport, colorScheme, languageCode, textScale} = variant;
  await page.setViewportSize(viewport);
  if (languageCode) {
    await new PreviewDriver(page).setState({languageCode});
    // The app's own setting, because it misses some emulated media changes.
    await page.evaluate(
      isDark =>
        window.preview.services.settings.updateSettings({
          colorScheme: isDark ? 'dark' : 'system',
        }),
      colorScheme === 'dark',
    );
  } else {
    await page.emulateMedia({colorScheme});
  }
  await waitForStablePage(page);
  if (textScale) {
    await scaleText(page, textScale);
    await waitForStablePage(page);
  }
}

/** Writes `screenshots/<scenarios file>/<variant>/<name>.png`. */
async function captureVariants(
  page: Page,
  name: string,
  variants: Variant[],
  options?: {fullPage?: boolean},
): Promise<void> {
  const feature = path.basename(test.info().file, '.scenarios.ts');
  const directory = path.join(SCREENSHOT_DIRECTORY, feature);
  // A pointer that rests on a control would show its hover style.
  await page.mouse.move(0, 0);
  for (const variant of variants.filter(isVariantSelected)) {
    await applyVariant(page, variant);
    await page.screenshot({
      ...options,
      path: path.join(directory, getVariantName(variant), `${name}.png`),
    });
    if (variant.textScale) {
      await scaleText(page, 1);
    }
  }
  await applyVariant(page, variants[0]);
}

export const test = browserTest.extend<ScreenshotFixtures>({
  captureApp: ({page}, provide) =>
    provide((name, options) =>
      captureVariants(page, name, [
        ...PORTRAIT_VARIANTS,
        ...(options?.landscape ? LANDSCAPE_VARIANTS : []),
      ]),
    ),
  capturePortal: ({portal}, provide) =>
    provide((name, options) =>
      captureVariants(
        portal,
        name,
        [...PORTAL_VARIANTS, ...(options?.phone ? [PORTAL_PHONE_VARIANT] : [])],
        {fullPage: options?.fullPage},
      ),
    ),
});
