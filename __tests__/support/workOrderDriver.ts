import {renderOnRoad} from './navigatorDriver';
import {launchAppWithRoadData} from './roadData';
import type {SignedInApp, TestEnvironment} from './testApp';
import {openTab, pressButton} from './userActions';

/** Opens the Work Orders tab at `EV6 S141D1 m4219`, after the first sync. */
export async function renderOrderList(
  environment: TestEnvironment,
): Promise<SignedInApp> {
  const app = await launchAppWithRoadData(environment);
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
