import type {Database, OpenDatabase, SqlStatement} from '../../device/Database';
import {migrateDatabase} from './migrateDatabase';
import {ROAD_MIGRATIONS} from './migrations/roads';

export const ROAD_DATABASE_FILE_NAME = 'roads.db';

/** The road data that all users of the phone share. Call `open` first. */
export class RoadDatabase implements Database {
  private connection: Database | null = null;

  constructor(private readonly openDatabase: OpenDatabase) {}

  async open(): Promise<void> {
    this.connection ??= await this.openDatabase(ROAD_DATABASE_FILE_NAME);
    // Returns a removed county's space to the phone. It applies to a new file only.
    await this.connection.query('PRAGMA auto_vacuum = FULL');
    await migrateDatabase(this.connection, ROAD_MIGRATIONS);
  }

  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]> {
    return this.getConnection().query(sql, params);
  }

  executeBatch(statements: SqlStatement[]): Promise<void> {
    return this.getConnection().executeBatch(statements);
  }

  close(): Promise<void> {
    return this.getConnection().close();
  }

  private getConnection(): Database {
    if (!this.connection) {
      throw new Error(`${ROAD_DATABASE_FILE_NAME} is used before open()`);
    }
    return this.connection;
  }
}
