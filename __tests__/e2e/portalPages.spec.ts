import type {Page} from '@playwright/test';
import {expect, signInToPortal, test} from '../../dev/browser/browserTest';
import {
  auditPortalPage,
  listPolicyViolations,
  setPortalLanguage,
} from '../../dev/browser/portalSteps';
import {SMALL_PHONE} from '../../dev/preview/phoneSizes';

/** Gives all records of one kind the same key. */
function getRouteKey(url: string): string {
  return new URL(url).pathname.replace(/\/([\da-f-]{36}|\d+)(?=\/|$)/g, '/:id');
}

function listPageLinks(portal: Page): Promise<string[]> {
  return portal
    .locator('a[href^="/portal/"]:not([download])')
    .evaluateAll(links =>
      links.map(
        link => new URL(link.getAttribute('href') ?? '', link.baseURI).href,
      ),
    );
}

/** Opens one page of each route that links lead to, and returns the routes. */
async function crawlPortal(
  portal: Page,
  checkPage?: (page: Page) => Promise<void>,
): Promise<string[]> {
  const urlsByRoute = new Map([[getRouteKey(portal.url()), portal.url()]]);
  // A Map's iterator also visits the entries that the loop adds.
  for (const url of urlsByRoute.values()) {
    const response = await portal.request.get(url, {maxRedirects: 0});
    expect.soft(response.status(), url).toBeLessThan(400);
    if (
      !response.ok() ||
      !response.headers()['content-type'].includes('html')
    ) {
      continue;
    }
    await portal.goto(url);
    await checkPage?.(portal);
    for (const link of await listPageLinks(portal)) {
      const route = getRouteKey(link);
      urlsByRoute.set(route, urlsByRoute.get(route) ?? link);
    }
  }
  return [...urlsByRoute.keys()];
}

const CRAWLS = [
  {login: 'supervisor', expectedRoute: '/portal/people/:id'},
  {
    login: 'licenceAdmin',
    expectedRoute: '/portal/organisations/:id',
  },
] as const;

for (const {login, expectedRoute} of CRAWLS) {
  test(`every page of the ${login} passes the audit`, async ({portal}) => {
    test.slow();
    await signInToPortal(portal, login);
    // Bokmål has the longer words, so it is the worst case for overflow.
    await setPortalLanguage(portal, 'nb');

    const routes = await crawlPortal(portal, auditPortalPage);

    expect(routes).toContain(expectedRoute);
  });
}

test('no link leads a client to an error page', async ({portal}) => {
  await signInToPortal(portal, 'client');

  const routes = await crawlPortal(portal);

  expect(routes).toContain('/portal/tracks/:id');
});

test("a field worker's pages pass the audit on a phone", async ({portal}) => {
  await portal.setViewportSize(SMALL_PHONE);
  await signInToPortal(portal, 'fieldWorker');

  for (const path of [
    'account',
    'account/password',
    'sign-in',
    'password-reset',
    'password-reset/sent',
    'password/unknown/expired',
    'map',
  ]) {
    await portal.goto(`/portal/${path}`);
    await auditPortalPage(portal, SMALL_PHONE.width);
  }
});

test('the browser blocks and reports an inline style', async ({portal}) => {
  await portal.goto('/portal/sign-in');
  const heading = portal.getByRole('heading');

  await heading.evaluate(element =>
    element.setAttribute('style', 'display: none'),
  );

  await expect(heading).toBeVisible();
  await expect.poll(() => listPolicyViolations(portal)).toHaveLength(1);
});
