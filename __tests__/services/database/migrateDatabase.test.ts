import {SqlJsStorage} from '../../../dev/standIns/SqlJsStorage';
import {
  migrateDatabase,
  type Migration,
} from '../../../services/database/migrateDatabase';

const CREATE_NOTES = [
  'CREATE TABLE notes (body TEXT)',
  "INSERT INTO notes VALUES ('stored')",
];
const ADD_AUTHOR = ["ALTER TABLE notes ADD COLUMN author TEXT DEFAULT 'none'"];
const INVALID_MIGRATION = ['DELETE FROM notes', 'ALTER TABLE missing ADD x'];

async function openDatabaseAt(migrations: Migration[]) {
  const database = await new SqlJsStorage().openDatabase('test.db');
  await migrateDatabase(database, migrations);
  return database;
}

test('applies only the migrations after the stored version', async () => {
  const database = await openDatabaseAt([CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, ADD_AUTHOR]);

  expect(await database.query('SELECT * FROM notes')).toEqual([
    {body: 'stored', author: 'none'},
  ]);
});

test('a failed migration keeps the stored rows', async () => {
  const database = await openDatabaseAt([CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, INVALID_MIGRATION]).catch(
    () => {},
  );

  expect(await database.query('SELECT * FROM notes')).toEqual([
    {body: 'stored'},
  ]);
});

test('a failed migration keeps the stored version', async () => {
  const database = await openDatabaseAt([CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, INVALID_MIGRATION]).catch(
    () => {},
  );

  expect(await database.query('PRAGMA user_version')).toEqual([
    {user_version: 1},
  ]);
});

test('rejects a database from a newer release', async () => {
  const database = await openDatabaseAt([CREATE_NOTES, ADD_AUTHOR]);

  await expect(migrateDatabase(database, [CREATE_NOTES])).rejects.toThrow(
    'user_version=2',
  );
});
