import {expect, type Page} from '@playwright/test';
import {callFixture, createAccount} from '../stack/fixtures';
import type {TestStack} from '../stack/testStack';

/** A new organisation with a supervisor, a driver and a project. */
export async function createContract(stack: TestStack) {
  const supervisor = await createAccount(stack, {
    role: 'supervisor',
    displayName: 'Supervisor North',
  });
  const driver = await createAccount(stack, {
    orgId: supervisor.user.orgId,
    displayName: 'Truck 12',
  });
  const {id: projectId} = await callFixture<{id: string}>(
    stack,
    'route_coverage.create_project',
    {userId: supervisor.user.id},
  );
  return {supervisor, driver, projectId};
}

/** Clicks the longest line on the map at `fraction` of its length. */
export async function clickMapLine(
  portal: Page,
  fraction: number,
): Promise<void> {
  const {x, y} = await locateMapLine(portal, fraction);
  await portal.mouse.click(x, y);
}

export async function locateMapLine(
  portal: Page,
  fraction: number,
): Promise<{x: number; y: number}> {
  const lines = portal.locator('.map-line');
  await expect(lines).not.toHaveCount(0);
  return lines.evaluateAll((paths: SVGPathElement[], offset) => {
    const [path] = paths.sort(
      (first, second) => second.getTotalLength() - first.getTotalLength(),
    );
    const {x, y} = path
      .getPointAtLength(offset * path.getTotalLength())
      .matrixTransform(path.getScreenCTM()!);
    return {x, y};
  }, fraction);
}
