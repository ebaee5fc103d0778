/**
 * Prepares every statement that the Jest tests ran on the SQLite of Android 7.
 * Usage: checkSql.ts SQLITE3_PATH SQL_LOG_DIRECTORY
 */
import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {runScript, UsageError} from '../stack/runScript';

export interface RecordedStatement {
  sql: string;
  /** The CREATE statements of the database at the time. */
  schema: string[];
}

function readStatements(directory: string): RecordedStatement[] {
  const statements = readdirSync(directory).flatMap<RecordedStatement>(name =>
    JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
  );
  return [...new Map(statements.map(item => [item.sql, item])).values()];
}

function findError(
  sqlitePath: string,
  {sql, schema}: RecordedStatement,
): string | null {
  const input = [...schema, `EXPLAIN ${sql}`]
    .map(text => `${text};\n`)
    .join('');
  const {status, stderr, error} = spawnSync(sqlitePath, ['-bail'], {
    input,
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  return status === 0 ? null : `${error ?? stderr}${sql}`;
}

runScript(async () => {
  const [sqlitePath, logDirectory] = process.argv.slice(2);
  const statements = readStatements(logDirectory);
  if (statements.length === 0) {
    throw new UsageError(`No statement is recorded in ${logDirectory}.`);
  }
  const errors = statements.flatMap(item => findError(sqlitePath, item) ?? []);
  if (errors.length > 0) {
    throw new UsageError(errors.join('\n\n'));
  }
  console.log(`${statements.length} distinct statements are valid.`);
});
