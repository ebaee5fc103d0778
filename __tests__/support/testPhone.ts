import type {Clock} from '../../device/Clock';
import {FakePhone} from '../../dev/standIns/FakePhone';
import {nodeGraphics} from '../../dev/standIns/nodeGraphics';
import type {ServerConnection} from '../../dev/standIns/ServerConnection';

const phones: FakePhone[] = [];

afterEach(() => phones.splice(0).forEach(phone => phone.terminateApp()));

export function terminateAfterTest(phone: FakePhone): void {
  phones.push(phone);
}

export function createTestPhone(
  clock: Clock,
  connection: ServerConnection,
): FakePhone {
  const phone = new FakePhone({clock, connection, graphics: nodeGraphics});
  terminateAfterTest(phone);
  return phone;
}
