/** Runs `npm run dev` on a new database, signs in through the preview, and interrupts it. */
import assert from 'node:assert/strict';
import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {resolveLogin} from '../demoLogins';
import {
  deleteRedisKeys,
  DEVELOPMENT_DATABASE_NAME,
  dropDatabase,
  getDatabaseUrl,
} from '../stack/backingServices';
import {findFreePort, getLoopbackUrl} from '../stack/ports';
import {exitHandlers, runScript} from '../stack/runScript';
import {waitUntil} from '../stack/waitUntil';

const DATABASE_NAME = `${DEVELOPMENT_DATABASE_NAME}_first_start`;

/** Returns false if the process group of `child` has no member left. */
function signalGroup(child: ChildProcess, signal: 'SIGINT' | 0): boolean {
  try {
    return process.kill(-child.pid!, signal);
  } catch {
    return false;
  }
}

function waitForSummary(child: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    child.on('exit', code =>
      reject(new Error(`npm run dev exited with ${code}`)),
    );
    createInterface({input: child.stdout!}).on('line', line => {
      console.log(line);
      if (line.startsWith('Vegmeter is running')) {
        resolve();
      }
    });
  });
}

async function assertSuccess(
  port: number,
  path: string,
  body?: object,
): Promise<void> {
  const response = await fetch(getLoopbackUrl(port) + path, {
    method: body ? 'POST' : 'GET',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
  assert.equal(response.status, 200, `${path} answered ${response.status}`);
}

runScript(async () => {
  const [serverPort, previewPort, metroPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  await dropDatabase(DATABASE_NAME);
  // Its own process group receives the signal as it would from a terminal.
  const child = spawn('npm', ['run', 'dev'], {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATA_DIRECTORY: `${process.cwd()}/build/first-start`,
      DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
      SERVER_PORT: String(serverPort),
      PREVIEW_PORT: String(previewPort),
      RCT_METRO_PORT: String(metroPort),
    },
  });
  exitHandlers.add(async () => {
    signalGroup(child, 'SIGINT');
    await dropDatabase(DATABASE_NAME);
    await deleteRedisKeys(`${DATABASE_NAME}:`);
  });

  await waitForSummary(child);
  await assertSuccess(
    previewPort,
    '/api/auth/login',
    resolveLogin('fieldWorker'),
  );
  await assertSuccess(previewPort, '/phone/main.tsx');
  await assertSuccess(serverPort, '/health');
  await assertSuccess(metroPort, '/status');

  assert.equal(child.exitCode, null, 'npm run dev has stopped by itself');
  signalGroup(child, 'SIGINT');
  await once(child, 'exit');
  await waitUntil(() => !signalGroup(child, 0));
});
