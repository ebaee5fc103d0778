import {loadDemoBasemap, startDemoNvdbServer} from './demoData';
import {buildTestPortalBundle, startBuiltPreview} from './frontend';
import {findFreePort, getLoopbackUrl} from './ports';
import {createScratchServer, type ScratchServer} from './ScratchServer';

/** The addresses of a running stack, as JSON in the TEST_STACK variable. */
export interface TestStack {
  serverUrl: string;
  fixtureUrl: string;
  /** Served only in a stack that was started with `hasFrontend`. */
  previewUrl: string;
  mailDirectory: string;
}

interface TestStackOptions {
  /** Adds the preview and the portal's bundle. */
  hasFrontend?: boolean;
  /** Adds the demo accounts and their records. */
  hasDemoData?: boolean;
}

export function getTestStack(): TestStack {
  if (!process.env.TEST_STACK) {
    throw new Error('TEST_STACK is not set: setUpTestStack has not run');
  }
  return JSON.parse(process.env.TEST_STACK);
}

export function setTestStack(server: ScratchServer, previewUrl = ''): void {
  const {url: serverUrl, fixtureUrl, mailDirectory} = server;
  const stack: TestStack = {serverUrl, fixtureUrl, previewUrl, mailDirectory};
  process.env.TEST_STACK = JSON.stringify(stack);
}

export async function loadData(
  server: ScratchServer,
  {hasDemoData}: TestStackOptions,
): Promise<void> {
  await server.runManagementCommand('migrate');
  await Promise.all([
    startDemoNvdbServer(server),
    loadDemoBasemap(server, server.dataDirectory),
  ]);
  await server.runManagementCommand('mirror_road_data', '--all');
  if (hasDemoData) {
    await server.runManagementCommand('load_demo_data');
  }
}

/**
 * Starts a server and a worker on the demo district, and sets TEST_STACK for
 * the test processes. If it is already set, that stack is used instead.
 * The result stops what was started.
 */
export async function setUpTestStack(
  options: TestStackOptions = {},
): Promise<() => Promise<void>> {
  if (process.env.TEST_STACK) {
    return async () => {};
  }
  const previewPort = await findFreePort();
  const scratchServer = await createScratchServer(async server => {
    await Promise.all([
      loadData(server, options),
      options.hasFrontend && buildTestPortalBundle(server),
      options.hasFrontend && startBuiltPreview(server, previewPort),
    ]);
    await Promise.all([server.startServing(), server.startWorker()]);
  });
  setTestStack(scratchServer, getLoopbackUrl(previewPort));
  return scratchServer.stop;
}
