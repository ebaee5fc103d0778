import {startReferenceServer} from '../../../dev/stack/referenceServer';
import {setTestStack} from '../../../dev/stack/testStack';

export default async function startReferenceStack(): Promise<void> {
  const server = await startReferenceServer();
  setTestStack(server);
  globalThis.stopTestStack = server.stop;
}
