import {ROOT_DIRECTORY} from './paths';
import {getLoopbackUrl} from './ports';
import type {Command, ProcessGroup} from './ProcessGroup';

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

export async function watchPortalBundle(
  processes: ProcessGroup,
): Promise<void> {
  await processes.startService(
    buildPortalCommand('--watch', '--no-emptyOutDir'),
  );
}

export function startPreview(
  processes: ProcessGroup,
  port: number,
  serverUrl: string,
): Promise<void> {
  const command = buildNodeCommand('preview', 'vite', [
    '--config=dev/preview/vite.config.mts',
    '--logLevel=warn',
    `--port=${port}`,
  ]);
  return processes.startService(
    {...command, environment: {SERVER_URL: serverUrl}},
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
