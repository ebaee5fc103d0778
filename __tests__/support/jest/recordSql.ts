/** With SQL_LOG_DIRECTORY set, records the input of dev/checks/checkSql.ts. */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import type {Database} from 'sql.js';
import type {RecordedStatement} from '../../../dev/checks/checkSql';
import {allStatements} from '../../../dev/standIns/SqlJsStorage';

function readSchema(connection: Database): string[] {
  // A virtual table creates its own shadow tables, which SQLite lists too.
  const [result] = connection.exec(
    `SELECT replace(sql, 'CREATE TABLE', 'CREATE TABLE IF NOT EXISTS')
    FROM sqlite_master WHERE name NOT GLOB 'sqlite_*'`,
  );
  return result?.values.map(([sql]) => String(sql)) ?? [];
}

function recordStatements(outputDirectory: string): void {
  const statements = new Map<string, RecordedStatement>();
  allStatements.subscribe(({sql, connection}) => {
    // Only tests of query plans send EXPLAIN, which the check cannot nest.
    if (!statements.has(sql) && !sql.startsWith('EXPLAIN')) {
      statements.set(sql, {sql, schema: readSchema(connection)});
    }
  });
  afterAll(() =>
    writeFileSync(
      path.join(outputDirectory, `${crypto.randomUUID()}.json`),
      JSON.stringify([...statements.values()]),
    ),
  );
}

if (process.env.SQL_LOG_DIRECTORY) {
  recordStatements(process.env.SQL_LOG_DIRECTORY);
}
