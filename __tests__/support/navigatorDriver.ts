import {driveToMetre} from './appEvents';
import {renderApp} from './renderApp';
import {launchAppWithRoadData} from './roadData';
import type {SignedInApp, TestEnvironment} from './testApp';

/** Renders the whole app, signed in and with Nordland stored. */
export async function renderNavigator(environment?: TestEnvironment) {
  return renderApp(await launchAppWithRoadData(environment));
}

/** Shows the Navigator with a fresh fix at `EV6 S141D1 m4219`, at 09:00:01. */
export async function renderOnRoad(app?: SignedInApp): Promise<SignedInApp> {
  const renderedApp = await renderApp(app ?? (await launchAppWithRoadData()));
  await driveToMetre(renderedApp, 4219);
  return renderedApp;
}
