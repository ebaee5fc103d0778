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

const INSTALL_INSTRUCTION =
  "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";

function convertToUsageError<Result>(
  check: Promise<Result>,
  instruction: string,
): Promise<Result> {
  return check.catch(({message}: Error) => {
    throw new UsageError(
      message.includes('ModuleNotFoundError')
        ? INSTALL_INSTRUCTION
        : `${instruction} (${message})`,
    );
  });
}

/** Rejects with one line that says what to install or start. */
export async function checkBackingServices(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new UsageError(INSTALL_INSTRUCTION);
  }
  await Promise.all([
    convertToUsageError(
      hasDatabase(DEVELOPMENT_DATABASE_NAME),
      'Cannot connect to PostgreSQL. Start it and create your role with "sudo -u postgres createuser --createdb $USER", or set DATABASE_URL.',
    ),
    convertToUsageError(
      pingRedis(),
      'Cannot connect to Redis. Start redis-server, or set REDIS_URL.',
    ),
  ]);
}

export async function checkPortIsFree(
  port: number,
  variableName: string,
): Promise<void> {
  await convertToUsageError(
    findFreePort(port),
    `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
  );
}

export async function ensureDatabase(name: string): Promise<void> {
  if (!(await hasDatabase(name))) {
    await convertToUsageError(
      createDatabase(name),
      `Cannot create the database ${name}. Give your PostgreSQL role the CREATEDB attribute.`,
    );
  }
}
