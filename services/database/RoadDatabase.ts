import type {Database, SqlStatement} from '../../device/Database';
import type {Device} from '../../device/Dependencies';
import {readJson, writeJson} from '../storedJson';
import {migrateDatabase} from './migrateDatabase';
import {ROAD_MIGRATIONS} from './migrations/roads';

export const ROAD_DATABASE_FILE_NAME = 'roads.db';

const IS_CORRUPT_KEY = 'isRoadDatabaseCorrupt';

/** Matches the messages of SQLITE_CORRUPT and SQLITE_NOTADB; Android gives no code. */
function isCorruptionError(error: unknown): boolean {
  return /malformed|not a database/.test(String(error));
}

/**
 * The road data that all users of the phone share. It can be downloaded again,
 * so `open` replaces a corrupt file with an empty one.
 */
export class RoadDatabase implements Database {
  private connection: Database | null = null;

  constructor(private readonly device: Device) {}

  async open(): Promise<void> {
    if (await readJson<boolean>(this.device.keyValueStore, IS_CORRUPT_KEY)) {
      await this.deleteFile();
    }
    try {
      await this.openFile();
    } catch (error) {
      if (!isCorruptionError(error)) {
        throw error;
      }
      await this.deleteFile();
      await this.openFile();
    }
  }

  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]> {
    return this.runOperation(connection => connection.query<Row>(sql, params));
  }

  executeBatch(statements: SqlStatement[]): Promise<void> {
    return this.runOperation(connection => connection.executeBatch(statements));
  }

  async close(): Promise<void> {
    await this.connection?.close();
    this.connection = null;
  }

  private async openFile(): Promise<void> {
    this.connection ??= await this.device.openDatabase(ROAD_DATABASE_FILE_NAME);
    // Returns a removed county's space to the phone. It applies to a new file only.
    await this.connection.query('PRAGMA auto_vacuum = FULL');
    await migrateDatabase(this.connection, ROAD_MIGRATIONS);
  }

  private async deleteFile(): Promise<void> {
    await this.device.keyValueStore.removeItem(IS_CORRUPT_KEY);
    await this.close();
    await this.device.deleteDatabase(ROAD_DATABASE_FILE_NAME);
  }

  private async runOperation<Result>(
    operation: (connection: Database) => Promise<Result>,
  ): Promise<Result> {
    if (!this.connection) {
      throw new Error(`${ROAD_DATABASE_FILE_NAME} is used before open()`);
    }
    try {
      return await operation(this.connection);
    } catch (error) {
      // A download can be writing to the file, so the next `open` replaces it.
      if (isCorruptionError(error)) {
        await writeJson(this.device.keyValueStore, IS_CORRUPT_KEY, true);
      }
      throw error;
    }
  }
}
