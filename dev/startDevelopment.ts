/** `npm run dev`: prepares the database and runs every process until Ctrl-C. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {DEMO_PASSWORD, listDemoLogins} from './demoLogins';
import {
  DEVELOPMENT_DATABASE_NAME as DATABASE_NAME,
  getDatabaseComment,
  setDatabaseComment,
} from './stack/backingServices';
import {
  loadBasemap,
  loadDemoBasemap,
  startDemoNvdbServer,
} from './stack/demoData';
import {DjangoServer} from './stack/DjangoServer';
import {
  buildPortalBundle,
  startMetro,
  startPreview,
  watchPortalBundle,
} from './stack/frontend';
import {findReferencePath, ROOT_DIRECTORY} from './stack/paths';
import {getLoopbackUrl} from './stack/ports';
import {
  checkBackingServices,
  checkPortIsFree,
  ensureDatabase,
} from './stack/prerequisites';
import {ProcessGroup} from './stack/ProcessGroup';
import {checkRoadSource, DEMO_SOURCE} from './stack/roadSource';
import {exitHandlers, runScript} from './stack/runScript';

const {env} = process;
const PORTS = {
  SERVER_PORT: Number(env.SERVER_PORT ?? 8000),
  PREVIEW_PORT: Number(env.PREVIEW_PORT ?? 5173),
  RCT_METRO_PORT: Number(env.RCT_METRO_PORT ?? 8081),
};
const LOG_LEVEL = env.LOG_LEVEL ?? 'WARNING';
const DATA_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  env.DATA_DIRECTORY ?? 'server/var',
);

async function checkPrerequisites(): Promise<void> {
  await checkBackingServices();
  for (const [variableName, port] of Object.entries(PORTS)) {
    await checkPortIsFree(port, variableName);
  }
}

/** The database's comment records the source, so that each is mirrored once. */
async function mirrorRoadData(server: DjangoServer): Promise<void> {
  const counties = env.NVDB_COUNTIES?.split(',') ?? ['--all'];
  const source = `${env.NVDB_BASE_URL ?? DEMO_SOURCE} ${counties}`;
  const mirroredSource = await getDatabaseComment(DATABASE_NAME);
  if (mirroredSource === source) {
    return;
  }
  if (typeof mirroredSource === 'string') {
    checkRoadSource(DATABASE_NAME, mirroredSource, source);
  }
  const basemapDirectory = findReferencePath('basemap');
  if (!env.NVDB_BASE_URL) {
    await loadDemoBasemap(server, DATA_DIRECTORY);
  } else if (basemapDirectory) {
    await loadBasemap(server, basemapDirectory);
  }
  await server.runManagementCommand('mirror_road_data', ...counties);
  await setDatabaseComment(DATABASE_NAME, source);
}

async function prepareDatabase(server: DjangoServer): Promise<void> {
  await mkdir(DATA_DIRECTORY, {recursive: true});
  await ensureDatabase(DATABASE_NAME);
  await Promise.all([
    server.runManagementCommand('migrate', '--verbosity=0'),
    !env.NVDB_BASE_URL && startDemoNvdbServer(server),
  ]);
  await mirrorRoadData(server);
  await server.runManagementCommand('load_demo_data');
}

async function startServices(server: DjangoServer): Promise<void> {
  const {processes} = server;
  await Promise.all([
    server.startWebServer(
      `--host=${env.SERVER_HOST ?? '127.0.0.1'}`,
      `--log-level=${LOG_LEVEL.toLowerCase()}`,
      '--reload',
      '--reload-dir=server',
      '--timeout-graceful-shutdown=2',
    ),
    server.startWorker(),
    server.startScheduler(path.join(DATA_DIRECTORY, 'celerybeat-schedule')),
    watchPortalBundle(processes),
    startPreview(processes, PORTS.PREVIEW_PORT, server.url),
    startMetro(processes, PORTS.RCT_METRO_PORT),
  ]);
}

function printSummary(serverUrl: string): void {
  const logins = listDemoLogins().map(
    ({email, description}) => `  ${email.padEnd(30)}${description}`,
  );
  console.log(`
Vegmeter is running. Ctrl-C stops it.

  App preview   ${getLoopbackUrl(PORTS.PREVIEW_PORT)}
  Portal        ${serverUrl}/portal/
  API           ${serverUrl}
  Metro         ${getLoopbackUrl(PORTS.RCT_METRO_PORT)}

Test logins, all with the password ${DEMO_PASSWORD}:

${logins.join('\n')}
`);
}

runScript(async () => {
  await checkPrerequisites();
  const processes = new ProcessGroup(console.log);
  exitHandlers.add(() => processes.stop());
  const server = new DjangoServer({
    processes,
    port: PORTS.SERVER_PORT,
    databaseName: DATABASE_NAME,
    environment: {LOG_LEVEL},
  });
  console.log(`Preparing the database ${DATABASE_NAME}`);
  await Promise.all([prepareDatabase(server), buildPortalBundle(processes)]);
  await startServices(server);
  printSummary(server.url);
  throw await processes.waitForFailure();
});
