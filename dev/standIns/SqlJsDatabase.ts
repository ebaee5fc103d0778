import type {Database as Connection} from 'sql.js';
import type {Database, SqlStatement, SqlValue} from '../../device/Database';
import type {FakeDisk} from './FakeDisk';

const MAX_VARIABLE_COUNT = 999;

interface SqlJsDatabaseOptions {
  connection: Connection;
  disk: FakeDisk;
  /** Called before each statement. An exception fails that statement. */
  onStatement(sql: string): void;
  onCommit(): void;
}

/** SQLite in WebAssembly, with the limits and parameter binding of Android. */
export class SqlJsDatabase implements Database {
  private isClosed = false;

  constructor(private readonly options: SqlJsDatabaseOptions) {}

  async query<Row>(
    sql: string,
    params: (string | number)[] = [],
  ): Promise<Row[]> {
    return this.runStatement(sql, params) as Row[];
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const {connection, onCommit} = this.options;
    connection.run('BEGIN');
    try {
      statements.forEach(({sql, params}) =>
        this.runStatement(sql, params ?? []),
      );
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
    onCommit();
  }

  /** The connection stays open, because it holds the file's content. */
  async close(): Promise<void> {
    this.isClosed = true;
  }

  private runStatement(sql: string, params: SqlValue[]): unknown[] {
    this.validateStatement(sql, params);
    const statement = this.options.connection.prepare(sql);
    try {
      this.options.onStatement(sql);
      statement.bind(convertParams(sql, params));
      const rows: unknown[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  private validateStatement(sql: string, params: SqlValue[]): void {
    if (this.isClosed) {
      throw new Error(`The database is closed: ${sql}`);
    }
    if (params.length > MAX_VARIABLE_COUNT) {
      throw new Error(
        `too many SQL variables: ${params.length} exceeds ${MAX_VARIABLE_COUNT}`,
      );
    }
    if (/^\s*(INSERT|UPDATE|CREATE|ALTER)\b/i.test(sql)) {
      this.options.disk.assertFreeSpace(1);
    }
  }
}

/** Android keeps the types of `params` only in INSERT, UPDATE and DELETE. */
function convertParams(sql: string, params: SqlValue[]): SqlValue[] {
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? params
    : params.map(value => String(value ?? ''));
}
