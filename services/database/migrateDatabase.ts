import type {Database} from '../../device/Database';

/** The SQL statements of one schema version. */
export type Migration = string[];

/**
 * Applies the migrations after the stored `user_version`, each in its own
 * transaction. A failed migration leaves the previous version intact.
 */
export async function migrateDatabase(
  database: Database,
  migrations: Migration[],
): Promise<void> {
  const [{user_version: storedVersion}] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version=${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await database.executeBatch([
      ...migrations[index].map(sql => ({sql})),
      {sql: `PRAGMA user_version = ${index + 1}`},
    ]);
  }
}
