import type {Page} from '@playwright/test';

const QUIET_PERIOD_MS = 200;
// A looping animation never stops changing the page.
const STABILITY_TIMEOUT_MS = 1500;
const TILE_TIMEOUT_MS = 4000;

/** Waits for fonts, map tiles and animations. */
export async function waitForStablePage(
  page: Page,
  minQuietMs = QUIET_PERIOD_MS,
): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, stabilityTimeoutMs, tileTimeoutMs]) => {
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const observer = new MutationObserver(records => {
        if (
          records.some(
            ({target}) => !target.parentElement?.closest('[role=progressbar]'),
          )
        ) {
          lastChangeTime = performance.now();
        }
      });
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      let isWaiting = true;
      while (isWaiting) {
        await new Promise(requestAnimationFrame);
        // `onLayout` handlers run in a timer after the frame.
        await new Promise(resolve => setTimeout(resolve, 10));
        await new Promise(requestAnimationFrame);
        const now = performance.now();
        const isLoadingTiles = document.querySelector(
          '.leaflet-tile:not(.leaflet-tile-loaded)',
        );
        isWaiting = isLoadingTiles
          ? now - startTime < tileTimeoutMs
          : now - lastChangeTime < quietPeriodMs &&
            now - startTime < stabilityTimeoutMs;
      }
      observer.disconnect();
      document
        .getAnimations()
        .filter(animation => animation instanceof CSSTransition)
        .forEach(transition => transition.finish());
      await document.fonts.ready;
    },
    [minQuietMs, STABILITY_TIMEOUT_MS, TILE_TIMEOUT_MS],
  );
}

/** Imitates the system's font size setting, which react-native-web lacks. */
export async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate(scale => {
    document.adoptedStyleSheets = [];
    if (scale === 1) {
      return;
    }
    const sheet = new CSSStyleSheet();
    const selector = '[dir=auto], [dir=auto] span, input, textarea';
    document.querySelectorAll<HTMLElement>(selector).forEach((text, index) => {
      const {fontFamily, fontSize, lineHeight} = getComputedStyle(text);
      text.dataset.textIndex = String(index);
      if (!fontFamily.includes('Icons')) {
        sheet.insertRule(`[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`);
      }
    });
    document.adoptedStyleSheets = [sheet];
  }, textScale);
}
