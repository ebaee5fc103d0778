import path from 'node:path';
import type {DjangoServer} from './DjangoServer';
import {findFreePort, getLoopbackUrl} from './ports';

const COUNTIES_PATH = '/omrader/api/v4/fylker';

/** Starts a stand-in for NVDB with `python ARGS...`, and points `server` at it. */
export async function startNvdbServer(
  server: DjangoServer,
  args: string[],
): Promise<void> {
  const port = await findFreePort();
  const url = getLoopbackUrl(port);
  server.environment.NVDB_BASE_URL = url;
  await server.processes.startService(
    server.buildCommand('nvdb', [...args, `--port=${port}`]),
    url + COUNTIES_PATH,
  );
}

export function startDemoNvdbServer(server: DjangoServer): Promise<void> {
  return startNvdbServer(server, ['-m', 'dev.nvdb.server']);
}

export async function loadDemoBasemap(
  server: DjangoServer,
  outputDirectory: string,
): Promise<void> {
  await server.processes.runCommand(
    server.buildCommand('basemap', ['-m', 'dev.nvdb.basemap', outputDirectory]),
  );
  await loadBasemap(server, outputDirectory);
}

export function loadBasemap(
  server: DjangoServer,
  directory: string,
): Promise<void> {
  const filePath = path.join(directory, 'municipalities.geojson');
  return server.runManagementCommand('load_basemap', filePath);
}
