import type {CDPSession, Page} from '@playwright/test';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {PreviewDriver} from '../browser/PreviewDriver';
import {scaleText, waitForStablePage} from './pageScripts';
import {DEFAULT_APP_VARIANT, type Variant} from './variants';

/** A change of variant renders again, but loads no records. */
const QUIET_PERIOD_MS = 30;
/** On the web, new safe area insets are reported after a 50 ms CSS transition. */
const RESIZE_QUIET_PERIOD_MS = 100;

/** Changes the size, theme and language of the running app. */
export class AppDisplay {
  private variant = DEFAULT_APP_VARIANT;

  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async applyVariant(variant: Variant): Promise<void> {
    const {page, variant: previous} = this;
    const {viewport, colorScheme, languageCode, textScale} = variant;
    this.variant = variant;
    if (previous.textScale) {
      await scaleText(page, 1);
    }
    if (viewport !== previous.viewport) {
      await page.setViewportSize(viewport);
      await waitForStablePage(page, RESIZE_QUIET_PERIOD_MS);
    }
    if (languageCode !== previous.languageCode) {
      await new PreviewDriver(page).setState({languageCode});
    }
    if (colorScheme !== previous.colorScheme) {
      // The app's own setting, because it misses some emulated media changes.
      await page.evaluate(
        isDark =>
          window.preview.services.settings.updateSettings({
            colorScheme: isDark ? 'dark' : 'system',
          }),
        colorScheme === 'dark',
      );
    }
    await waitForStablePage(page, QUIET_PERIOD_MS);
    if (textScale) {
      await scaleText(page, textScale);
      await waitForStablePage(page, QUIET_PERIOD_MS);
    }
  }

  /** `page.screenshot` needs more round trips and compresses slowly. */
  async saveScreenshot(filePath: string): Promise<void> {
    const {data} = await this.session.send('Page.captureScreenshot', {
      optimizeForSpeed: true,
    });
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, data, 'base64');
  }
}
