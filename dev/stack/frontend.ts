import {ROOT_DIRECTORY} from './paths';
import {getLoopbackUrl} from './ports';
import type {Command, ProcessGroup} from './ProcessGroup';
import type {ScratchServer} from './ScratchServer';

const PORTAL_CONFIG_PATH = `${ROOT_DIRECTORY}/server/portal/frontend/vite.config.mts`;

function buildNodeCommand(name: string, bin: string, args: string[]): Command {
  return {name, args: [process.execPath, `node_modules/.bin/${bin}`, ...args]};
}

function buildPortalCommand(...options: string[]): Command {
  return buildNodeCommand('portal', 'vite', [
    'build',
    `--config=${PORTAL_CONFIG_PATH}`,
    '--logLevel=warn',
    ...options,
  ]);
}

export async function buildPortalBundle(
  processes: ProcessGroup,
): Promise<void> {
  await processes.runCommand(buildPortalCommand());
}

/**
 * A separate build with its own mode and output directory, so that tests can
 * run while `npm run dev` watches and writes the default bundle.
 */
export async function buildTestPortalBundle({
  processes,
  staticDirectory,
}: ScratchServer): Promise<void> {
  await processes.runCommand(
    buildPortalCommand('--mode=test', `--outDir=${staticDirectory}/portal`),
  );
}

export async function watchPortalBundle(
  processes: ProcessGroup,
): Promise<void> {
  await processes.startService(buildPortalCommand('--watch'));
}

function buildPreviewCommand(serverUrl: string, ...args: string[]): Command {
  const command = buildNodeCommand('preview', 'vite', [
    ...args,
    '--config=dev/preview/vite.config.mts',
    '--logLevel=warn',
  ]);
  return {...command, environment: {SERVER_URL: serverUrl}};
}

export function startPreview(
  processes: ProcessGroup,
  port: number,
  serverUrl: string,
): Promise<void> {
  return processes.startService(
    buildPreviewCommand(serverUrl, `--port=${port}`),
    getLoopbackUrl(port),
  );
}

export async function startBuiltPreview(
  {processes, url, dataDirectory}: ScratchServer,
  port: number,
): Promise<void> {
  const outputOption = `--outDir=${dataDirectory}/preview`;
  await processes.runCommand(
    buildPreviewCommand(url, 'build', outputOption, '--emptyOutDir'),
  );
  await processes.startService(
    buildPreviewCommand(url, 'preview', outputOption, `--port=${port}`),
    getLoopbackUrl(port),
  );
}

export function startMetro(
  processes: ProcessGroup,
  port: number,
): Promise<void> {
  const args = ['start', `--port=${port}`, '--no-interactive'];
  return processes.startService(
    buildNodeCommand('metro', 'react-native', args),
    `http://localhost:${port}/status`,
  );
}
