import {createServices, type Services} from '../../services/createServices';
import type {UserServices} from '../../services/createUserServices';
import type {Login} from '../stack/fixtures';
import {connectToServer} from './connectToServer';
import {FakePhone} from './FakePhone';
import {nodeGraphics} from './nodeGraphics';
import {OffsetClock} from './OffsetClock';

export interface NodeApp {
  clock: OffsetClock;
  phone: FakePhone;
  services: Services;
  userServices: UserServices;
}

/** Signs in on a new phone that runs in real time against a real server. */
export async function launchNodeApp(
  serverUrl: string,
  login: Login,
  connection = connectToServer(serverUrl),
): Promise<NodeApp> {
  const clock = new OffsetClock();
  const phone = new FakePhone({clock, connection, graphics: nodeGraphics});
  const services = createServices(phone.launchApp());
  await services.start();
  await services.session.signIn(login.email, login.password);
  return {clock, phone, services, userServices: services.getUserServices()};
}
