/** Device and sync events for a rendered app. */
import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import type {FixInput} from '../../dev/standIns/FakePhone';
import {actAsync} from './renderApp';
import {emitFixes, type SignedInApp, type TestEnvironment} from './testApp';

/** Delivers one fix per second. */
export function driveThrough(app: TestEnvironment, ...fixes: FixInput[]) {
  return actAsync(() => emitFixes(app, fixes));
}

/** Emits a fix at `EV6 S141D1 m<metre>`, one second later. */
export function driveToMetre(app: TestEnvironment, metre: number) {
  return driveThrough(app, getE6Coordinate(metre));
}

export function setOnline({phone}: TestEnvironment, isOnline: boolean) {
  return actAsync(() => phone.network.setOnline(isOnline));
}

export function setForeground({phone}: TestEnvironment, isForeground: boolean) {
  return actAsync(() => phone.lifecycle.setForeground(isForeground));
}

export function syncRenderedApp({userServices}: SignedInApp) {
  return actAsync(() => userServices.sync.syncNow());
}
