import type {Database, SqlStatement} from '../../device/Database';
import type {Device} from '../../device/Dependencies';
import {EventEmitter} from '../../utils/EventEmitter';
import {migrateDatabase} from './migrateDatabase';
import {ROAD_MIGRATIONS} from './migrations/roads';

export const ROAD_DATABASE_FILE_NAME = 'roads.db';

/** Matches the messages of SQLITE_CORRUPT and SQLITE_NOTADB; Android gives no code. */
function isCorruptionError(error: unknown): boolean {
  return /malformed|not a database/.test(String(error));
}

/** The road data that all users of the phone share. */
export class RoadDatabase implements Database {
  readonly corruptionDetected = new EventEmitter();
  private connection: Database | null = null;

  constructor(private readonly device: Device) {}

  /** After a failure, every statement rejects until a later call succeeds. */
  async open(): Promise<void> {
    if (this.connection) {
      return;
    }
    const connection = await this.device.openDatabase(ROAD_DATABASE_FILE_NAME);
    try {
      // Returns a removed county's space to the phone. It applies to a new file only.
      await connection.query('PRAGMA auto_vacuum = FULL');
      await migrateDatabase(connection, ROAD_MIGRATIONS);
    } catch (error) {
      await connection.close();
      throw error;
    }
    this.connection = connection;
  }

  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]> {
    return this.runOperation(connection => connection.query<Row>(sql, params));
  }

  executeBatch(statements: SqlStatement[]): Promise<void> {
    return this.runOperation(connection => connection.executeBatch(statements));
  }

  async close(): Promise<void> {
    const {connection} = this;
    this.connection = null;
    await connection?.close();
  }

  async deleteFile(): Promise<void> {
    await this.close();
    await this.device.deleteDatabase(ROAD_DATABASE_FILE_NAME);
  }

  private async runOperation<Result>(
    operation: (connection: Database) => Promise<Result>,
  ): Promise<Result> {
    if (!this.connection) {
      throw new Error(`${ROAD_DATABASE_FILE_NAME} is not open`);
    }
    try {
      return await operation(this.connection);
    } catch (error) {
      if (isCorruptionError(error)) {
        this.corruptionDetected.emit();
      }
      throw error;
    }
  }
}
