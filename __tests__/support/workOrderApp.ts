import {launchAppWithRoads, renderOnRoad} from './fieldApp';
import {actAsync} from './renderApp';
import type {SignedInApp, TestEnvironment} from './testApp';
import {openTab, pressButton} from './userActions';

/** Opens the Work Orders tab at `EV6 S141D1 m4219`, after the first sync. */
export async function renderOrderList(
  environment: TestEnvironment,
): Promise<SignedInApp> {
  const app = await launchAppWithRoads(environment);
  await app.userServices.sync.syncNow();
  await renderOnRoad(app);
  await openTab('Work Orders');
  return app;
}

/** Opens the order "Clear culverts". */
export async function renderOrder(
  environment: TestEnvironment,
): Promise<SignedInApp> {
  const app = await renderOrderList(environment);
  await pressButton(/Clear culverts/);
  return app;
}

export function syncRenderedApp(app: SignedInApp): Promise<void> {
  return actAsync(() => app.userServices.sync.syncNow());
}
