import {existsSync} from 'node:fs';
import {
  createDatabase,
  DEVELOPMENT_DATABASE_NAME,
  hasDatabase,
  pingRedis,
} from './backingServices';
import {PYTHON_PATH} from './paths';
import {findFreePort} from './ports';
import {UsageError} from './runScript';

const INSTALL_ADVICE =
  "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";

function explainFailure<Result>(
  check: Promise<Result>,
  advice: string,
): Promise<Result> {
  return check.catch(({message}: Error) => {
    throw new UsageError(
      message.includes('ModuleNotFoundError')
        ? INSTALL_ADVICE
        : `${advice} (${message})`,
    );
  });
}

/** Rejects with one line that says what to install or start. */
export async function checkBackingServices(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new UsageError(INSTALL_ADVICE);
  }
  await Promise.all([
    explainFailure(
      hasDatabase(DEVELOPMENT_DATABASE_NAME),
      'Cannot connect to PostgreSQL. Start it and create your role with "sudo -u postgres createuser --createdb $USER", or set DATABASE_URL.',
    ),
    explainFailure(
      pingRedis(),
      'Cannot connect to Redis. Start redis-server, or set REDIS_URL.',
    ),
  ]);
}

export async function checkPortIsFree(
  port: number,
  variableName: string,
): Promise<void> {
  await explainFailure(
    findFreePort(port),
    `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
  );
}

export async function ensureDatabase(name: string): Promise<void> {
  if (!(await hasDatabase(name))) {
    await explainFailure(
      createDatabase(name),
      `Cannot create the database ${name}. Give your PostgreSQL role the CREATEDB attribute.`,
    );
  }
}
