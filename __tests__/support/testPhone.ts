import type {Clock} from '../../device/Clock';
import {FakePhone} from '../../dev/standIns/FakePhone';
import {nodeGraphics} from '../../dev/standIns/nodeGraphics';
import type {ServerConnection} from '../../dev/standIns/ServerConnection';

const phones: FakePhone[] = [];

afterEach(() => phones.splice(0).forEach(phone => phone.terminateApp()));

/** The phone's app is terminated when the test ends. */
export function createTestPhone(
  clock: Clock,
  connection: ServerConnection,
): FakePhone {
  const phone = new FakePhone({clock, connection, graphics: nodeGraphics});
  phones.push(phone);
  return phone;
}
