import {renderApp} from './renderApp';
import {launchAppWithRoadData} from './roadData';
import type {SignedInApp} from './testApp';
import {openTab, pressButton} from './userActions';

export async function renderTrackingTab(
  signedInApp?: SignedInApp,
): Promise<SignedInApp> {
  const app = signedInApp ?? (await launchAppWithRoadData());
  await renderApp(app);
  await openTab('Tracking');
  return app;
}

export async function pressStop(): Promise<void> {
  await pressButton('Stop');
  await pressButton('Stop tracking');
}
