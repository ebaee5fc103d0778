import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {PYTHON_PATH} from './paths';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///vegmeter';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
const SCRIPT_PATH = path.join(__dirname, 'backing_services.py');

export const DEVELOPMENT_DATABASE_NAME = new URL(DATABASE_URL).pathname.slice(
  1,
);

async function callPython(...args: string[]): Promise<unknown> {
  try {
    const runFile = promisify(execFile);
    const {stdout} = await runFile(PYTHON_PATH, [SCRIPT_PATH, ...args]);
    return JSON.parse(stdout);
  } catch (error) {
    const {stderr, message} = error as Error & {stderr?: string};
    throw new Error(stderr?.trim() || message);
  }
}

function runSql(sql: string): Promise<unknown> {
  return callPython('run_sql', DATABASE_URL, sql);
}

/** DATABASE_URL with its database replaced by `name`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function hasDatabase(name: string): Promise<boolean> {
  const sql = `SELECT 1 FROM pg_database WHERE datname = '${name}'`;
  return (await runSql(sql)) !== null;
}

export async function createDatabase(
  name: string,
  templateName = 'template0',
): Promise<void> {
  await runSql(
    `CREATE DATABASE "${name}" TEMPLATE "${templateName}" ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runSql(`DROP DATABASE IF EXISTS "${name}" WITH (FORCE)`);
}

export function getDatabaseComment(name: string): Promise<unknown> {
  return runSql(
    `SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = '${name}'`,
  );
}

export async function setDatabaseComment(
  name: string,
  comment: string,
): Promise<void> {
  await runSql(`COMMENT ON DATABASE "${name}" IS '${comment}'`);
}

export async function pingRedis(): Promise<void> {
  await callPython('ping_redis', REDIS_URL);
}

export async function deleteRedisKeys(keyPrefix: string): Promise<void> {
  await callPython('delete_redis_keys', REDIS_URL, keyPrefix);
}
