import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

/** Resolves to a port that was free a moment ago; 0 lets the system choose. */
export async function findFreePort(requestedPort = 0): Promise<number> {
  const server = createServer().listen(requestedPort, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
