import {FakeDisk} from '../../../dev/standIns/FakeDisk';
import {SqlJsStorage} from '../../../dev/standIns/SqlJsStorage';
import {StorageFullError} from '../../../device/StorageFullError';

const INSERT = {sql: 'INSERT INTO items VALUES (?)', params: [1]};

async function createDatabase() {
  const disk = new FakeDisk();
  const storage = new SqlJsStorage(disk);
  const database = await storage.openDatabase('test.db');
  await database.executeBatch([{sql: 'CREATE TABLE items (id UNIQUE)'}]);
  return {disk, storage, database};
}

test('binds a number as text in a SELECT, as Android does', async () => {
  const {database} = await createDatabase();

  const rows = await database.query('SELECT typeof(?) AS type', [1]);

  expect(rows).toEqual([{type: 'text'}]);
});

test('binds a number as a number in an INSERT', async () => {
  const {database} = await createDatabase();

  await database.executeBatch([INSERT]);

  expect(await database.query('SELECT id FROM items')).toEqual([{id: 1}]);
});

test('rejects more than 999 variables', async () => {
  const {database} = await createDatabase();
  const params = Array(1000).fill(1);

  const query = database.query(
    `SELECT 1 IN (${params.map(() => '?')})`,
    params,
  );

  await expect(query).rejects.toThrow('too many SQL variables');
});

test('rolls back a batch in which a statement fails', async () => {
  const {database} = await createDatabase();

  await expect(database.executeBatch([INSERT, INSERT])).rejects.toThrow(
    'UNIQUE',
  );

  expect(await database.query('SELECT id FROM items')).toEqual([]);
});

test('rejects an INSERT on a full disk', async () => {
  const {database, disk} = await createDatabase();
  disk.setFull(true);

  await expect(database.executeBatch([INSERT])).rejects.toThrow(
    StorageFullError,
  );
});

test('a reopened file has its committed rows', async () => {
  const {database, storage} = await createDatabase();
  await database.executeBatch([INSERT]);
  await database.close();

  const reopened = await storage.openDatabase('test.db');

  expect(await reopened.query('SELECT id FROM items')).toEqual([{id: 1}]);
});
