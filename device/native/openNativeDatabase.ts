import SQLite from 'react-native-sqlite-storage';
import type {SQLError, SQLiteDatabase} from 'react-native-sqlite-storage';
import type {Database, SqlStatement, SqlValue} from '../Database';
import {StorageFullError} from '../StorageFullError';

/** The library's typings omit `sqlBatch`. */
interface Connection extends SQLiteDatabase {
  sqlBatch(statements: [string, SqlValue[]][]): Promise<unknown>;
}

/** The library rejects with plain objects, and Android gives no error code. */
function convertError({message}: SQLError): Error {
  return message.includes('database or disk is full')
    ? new StorageFullError(message)
    : new Error(message);
}

class NativeDatabase implements Database {
  private isClosed = false;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: Connection) {}

  async query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    const [result] = await this.runOperation(() =>
      this.connection.executeSql(sql, params),
    );
    return result.rows.raw();
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    await this.runOperation(() =>
      this.connection.sqlBatch(
        statements.map(({sql, params = []}) => [sql, params]),
      ),
    );
  }

  async close(): Promise<void> {
    this.isClosed = true;
    // The library runs operations in order and refuses to close during one.
    await Promise.allSettled([this.lastOperation]);
    await this.connection.close();
  }

  private async runOperation<Result>(
    startOperation: () => Promise<Result>,
  ): Promise<Result> {
    // The library would queue the operation until the file is opened again.
    if (this.isClosed) {
      throw new Error(`Database ${this.connection.dbname} is closed`);
    }
    const operation = startOperation().catch((error: SQLError) => {
      throw convertError(error);
    });
    this.lastOperation = operation;
    return operation;
  }
}

export async function openNativeDatabase(fileName: string): Promise<Database> {
  SQLite.enablePromise(true);
  // The library's own promise resolves before the file opens and hides a failure.
  const connection = await new Promise<SQLiteDatabase>((resolve, reject) => {
    // On iOS, `default` is a directory that is excluded from backups.
    SQLite.openDatabase({name: fileName, location: 'default'}, resolve, reject);
  });
  return new NativeDatabase(connection as Connection);
}

export async function deleteNativeDatabase(fileName: string): Promise<void> {
  SQLite.enablePromise(true);
  await SQLite.deleteDatabase({name: fileName, location: 'default'});
}
