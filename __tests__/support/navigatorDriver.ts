import type {FixInput} from '../../dev/standIns/FakePhone';
import {actAsync, renderApp} from './renderApp';
import {launchAppWithRoadData} from './roadData';
import {emitFixes, type TestEnvironment} from './testApp';

/** Renders the whole app, signed in and with Nordland stored. */
export async function renderNavigator(environment?: TestEnvironment) {
  return renderApp(await launchAppWithRoadData(environment));
}

/** Delivers one fix per second. */
export function driveThrough(app: TestEnvironment, ...fixes: FixInput[]) {
  return actAsync(() => emitFixes(app, fixes));
}

export function setOnline({phone}: TestEnvironment, isOnline: boolean) {
  return actAsync(() => phone.network.setOnline(isOnline));
}
