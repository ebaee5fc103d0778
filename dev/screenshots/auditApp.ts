import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {listAxeViolations} from '../browser/portalSteps';
import {DEFAULT_APP_VARIANT, type Variant} from './variants';

const MIN_TARGET_SIZE_DP = 48;
/** Their `hitSlop` makes up the rest, but react-native-web ignores it. */
const HIT_SLOP_SELECTOR =
  '[data-testid=status-banner], [data-testid^=search-bar-]';
const NAME_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
];

/** Finds controls without a role, small touch targets and truncated button labels. */
function listControlProblems(page: Page): Promise<string[]> {
  return page.evaluate(
    ({minSize, hitSlopSelector}) => {
      const controls = document.querySelectorAll<HTMLElement>(
        '#root :is([tabindex="0"], input, textarea)',
      );
      return [...controls]
        .filter(
          control =>
            control.checkVisibility({visibilityProperty: true}) &&
            getComputedStyle(control).pointerEvents !== 'none' &&
            !control.closest('[aria-hidden=true]'),
        )
        .flatMap(control => {
          const size = Math.min(control.offsetWidth, control.offsetHeight);
          const label = control.querySelector('[data-testid=button-text]');
          return [
            !control.matches('[role], input, textarea') && 'has no role',
            size < minSize &&
              !control.matches(hitSlopSelector) &&
              `has a side of ${size} dp`,
            label && label.scrollWidth > label.clientWidth && 'is truncated',
          ]
            .filter(Boolean)
            .map(
              problem =>
                `"${control.ariaLabel ?? control.innerText}" ${problem}`,
            );
        });
    },
    {minSize: MIN_TARGET_SIZE_DP, hitSlopSelector: HIT_SLOP_SELECTOR},
  );
}

/** Returns the accessibility problems of the app's current state. */
export async function auditApp(
  page: Page,
  {viewport, languageCode}: Variant,
): Promise<string[]> {
  const problems = await listControlProblems(page);
  // axe is slow, so it runs once for each theme.
  if (
    viewport === DEFAULT_APP_VARIANT.viewport &&
    languageCode === DEFAULT_APP_VARIANT.languageCode
  ) {
    const isLoaded = await page.evaluate(() => 'axe' in window);
    // Evaluating the library's source takes longer than a run.
    const axeSource = isLoaded ? 'void 0' : undefined;
    const builder = new AxeBuilder({page, axeSource})
      .include('#root')
      .options({resultTypes: ['violations']})
      .withRules(['color-contrast', ...NAME_RULES]);
    problems.push(...(await listAxeViolations(builder)));
  }
  return problems;
}
