import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {PORTAL_VIEWPORT} from './browserTest';

const MINIMUM_WIDTH = 768;

export async function setPortalLanguage(
  portal: Page,
  languageCode: 'en' | 'nb',
): Promise<void> {
  // The cookie leaves the account's own language, which other tests read, as it is.
  const url = new URL(portal.url()).origin;
  await portal
    .context()
    .addCookies([{name: 'django_language', value: languageCode, url}]);
  await portal.reload();
}

/** Returns the content security policy violations since the page loaded. */
export function listPolicyViolations(portal: Page): Promise<string[]> {
  return portal.evaluate(() => {
    const options = {types: ['csp-violation'], buffered: true};
    const observer = new ReportingObserver(() => {}, options);
    observer.observe();
    return observer.takeRecords().map(report => JSON.stringify(report.body));
  });
}

export async function listAxeViolations(
  builder: AxeBuilder,
): Promise<string[]> {
  // The default mode opens a second page for each run, to support frames.
  const {violations} = await builder.setLegacyMode().analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

async function measureOverflowPx(portal: Page, width: number): Promise<number> {
  const viewport = portal.viewportSize() ?? PORTAL_VIEWPORT;
  await portal.setViewportSize({...viewport, width});
  const overflowPx = await portal
    .locator('html')
    .evaluate(root => root.scrollWidth - root.clientWidth);
  await portal.setViewportSize(viewport);
  return overflowPx;
}

/** Checks the current state for accessibility, CSP violations and overflow. */
export async function auditPortalPage(
  portal: Page,
  minimumWidth = MINIMUM_WIDTH,
): Promise<void> {
  const problems = await listPolicyViolations(portal);
  await portal.emulateMedia({colorScheme: 'dark'});
  const contrastCheck = new AxeBuilder({page: portal}).withRules(
    'color-contrast',
  );
  problems.push(...(await listAxeViolations(contrastCheck)));
  await portal.emulateMedia({colorScheme: 'light'});
  problems.push(...(await listAxeViolations(new AxeBuilder({page: portal}))));
  const overflowPx = await measureOverflowPx(portal, minimumWidth);
  if (overflowPx > 0) {
    problems.push(
      `${overflowPx} px of horizontal overflow at ${minimumWidth} px`,
    );
  }
  expect.soft(problems, portal.url()).toEqual([]);
}
