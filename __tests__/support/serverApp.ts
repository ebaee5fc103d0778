import type {Login} from '../../dev/stack/fixtures';
import {getTestStack} from '../../dev/stack/testStack';
import {launchNodeApp, type NodeApp} from '../../dev/standIns/launchNodeApp';
import {terminateAfterTest} from './testPhone';

export async function launchAppOnServer(login: Login): Promise<NodeApp> {
  const app = await launchNodeApp(getTestStack().serverUrl, login);
  terminateAfterTest(app.phone);
  return app;
}
