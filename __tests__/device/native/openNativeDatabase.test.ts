import {NativeModules} from 'react-native';
import {
  deleteNativeDatabase,
  openNativeDatabase,
} from '../../../device/native/openNativeDatabase';
import {StorageFullError} from '../../../device/StorageFullError';

interface Statement {
  sql: string;
  params: unknown[];
}

type Callback = (result?: unknown) => void;

/** Replaces only the native module, so the library's patched JavaScript runs. */
async function openDatabase(errorMessages: Record<string, string> = {}) {
  const statements: Statement[] = [];
  const executeStatement = ({sql, params}: Statement) => {
    statements.push({sql, params});
    return sql in errorMessages
      ? {type: 'error', result: {message: errorMessages[sql]}}
      : {type: 'success', result: {rows: [{name: params[0]}]}};
  };
  const reportSuccess = (_options: unknown, onSuccess: Callback) => onSuccess();
  NativeModules.SQLite = {
    open: jest.fn(reportSuccess),
    close: jest.fn(reportSuccess),
    backgroundExecuteSqlBatch: (
      {executes}: {executes: Statement[]},
      onSuccess: Callback,
    ) => setImmediate(() => onSuccess(executes.map(executeStatement))),
  };
  return {database: await openNativeDatabase('roads.db'), statements};
}

test('opens the file in the directory that iOS excludes from backups', async () => {
  await openDatabase();

  expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({
    name: 'roads.db',
    dblocation: 'nosync',
  });
});

test('rejects with the cause when the file cannot be opened', async () => {
  NativeModules.SQLite = {
    open: (_options: unknown, _onSuccess: Callback, onError: Callback) =>
      setImmediate(() => onError('file is not a database')),
  };

  await expect(openNativeDatabase('corrupt.db')).rejects.toThrow(
    'file is not a database',
  );
});

test('deletes a file from the directory that it was opened in', async () => {
  NativeModules.SQLite = {
    delete: jest.fn((_options, onSuccess: Callback) => onSuccess()),
  };

  await deleteNativeDatabase('roads.db');

  expect(NativeModules.SQLite.delete.mock.calls[0][0]).toEqual({
    path: 'roads.db',
    dblocation: 'nosync',
  });
});

test('returns the rows of a query', async () => {
  const {database} = await openDatabase();

  const rows = await database.query('SELECT ? AS name', ['Brøyting 🚜']);

  expect(rows).toEqual([{name: 'Brøyting 🚜'}]);
});

test('runs a batch in one transaction', async () => {
  const {database, statements} = await openDatabase();
  const insert = {
    sql: 'INSERT INTO a VALUES (?, ?)',
    params: [1_800_000_000_000, null],
  };

  await database.executeBatch([insert, {sql: 'DELETE FROM b'}]);

  expect(statements).toEqual([
    {sql: 'BEGIN', params: []},
    insert,
    {sql: 'DELETE FROM b', params: []},
    {sql: 'COMMIT', params: []},
  ]);
});

test('rolls a batch back when a statement fails', async () => {
  const {database, statements} = await openDatabase({
    'DELETE FROM b': 'no such table: b',
  });

  const batch = database.executeBatch([{sql: 'DELETE FROM b'}]);

  await expect(batch).rejects.toThrow('no such table: b');
  expect(statements.at(-1)?.sql).toBe('ROLLBACK');
});

test.each(['DELETE FROM b', 'COMMIT'])(
  'reports a full disk at %s although the rollback fails too',
  async sql => {
    const {database} = await openDatabase({
      [sql]: 'database or disk is full (code 13 SQLITE_FULL)',
      ROLLBACK: 'cannot rollback - no transaction is active',
    });

    const batch = database.executeBatch([{sql: 'DELETE FROM b'}]);

    await expect(batch).rejects.toBeInstanceOf(StorageFullError);
  },
);

test('commits a pending batch before closing', async () => {
  const {database, statements} = await openDatabase();
  database.executeBatch([{sql: 'DELETE FROM b'}]);

  await database.close();

  expect(statements.at(-1)?.sql).toBe('COMMIT');
});

test('rejects a query after closing', async () => {
  const {database} = await openDatabase();

  await database.close();

  await expect(database.query('SELECT 1')).rejects.toThrow(
    'roads.db is closed',
  );
});
