/** Converts between a `FakePhone` and a directory in releases/. */
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import type {FakeServer} from '../../dev/fakeServer/createFakeServer';
import type {FakePhone} from '../../dev/standIns/FakePhone';
import type {Database} from '../../device/Database';
import type {Schemas, User} from '../../services/api/types';

export const RELEASES_DIRECTORY = path.join(__dirname, 'releases');

export interface Manifest {
  user: User;
  time: number;
  keyValues: Record<string, string>;
  /** The key of the secure store under which the release kept the token. */
  tokenKey: string;
  photoPaths: string[];
  /** The supervisor's records that the pending uploads refer to. */
  order: Schemas['WorkOrder'];
  object: Schemas['RegistryObject'];
  /** What the server held after the release itself had uploaded everything. */
  expectedUploads: Record<string, object[]>;
}

async function dumpRows(database: Database, table: string): Promise<string[]> {
  const columns = await database.query<{name: string}>(
    `PRAGMA table_info(${table})`,
  );
  const values = columns
    .map(({name}) => `quote("${name}")`)
    .join(" || ', ' || ");
  const rows = await database.query<{text: string}>(
    `SELECT ${values} AS text FROM ${table}`,
  );
  return rows.map(({text}) => `INSERT INTO ${table} VALUES (${text})`);
}

async function dumpDatabase(database: Database): Promise<string> {
  const [{user_version: version}] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  const statements = [`PRAGMA user_version = ${version}`];
  // A virtual table creates its own shadow tables, and those hold its rows.
  const schema = await database.query<{name: string; sql: string}>(
    `SELECT name, replace(sql, 'CREATE TABLE', 'CREATE TABLE IF NOT EXISTS') AS sql
    FROM sqlite_master WHERE name NOT GLOB 'sqlite_*'`,
  );
  for (const {name, sql} of schema) {
    statements.push(
      sql,
      ...(sql.startsWith('CREATE TABLE') ? await dumpRows(database, name) : []),
    );
  }
  return statements.map(statement => `${statement};\n`).join('');
}

/** SQL text by database file name. */
export async function dumpDatabases({
  databases,
}: FakePhone): Promise<Map<string, string>> {
  const dumps = new Map<string, string>();
  for (const fileName of databases.getFileNames()) {
    dumps.set(
      fileName,
      await dumpDatabase(await databases.openDatabase(fileName)),
    );
  }
  return dumps;
}

/** Everything that phones upload, without the times of arrival. */
export function listUploads(server: FakeServer): Manifest['expectedUploads'] {
  const uploads = {
    projects: server.projects.listRecords(),
    registrations: server.registrations.listRecords(),
    photos: server.photos.listRecords(),
    tracks: server.tracks.listRecords(),
    trackPoints: [...server.trackPoints.values()].flat(),
    workOrders: server.workOrders.listRecords(),
  };
  return JSON.parse(
    JSON.stringify(uploads, (key, value) =>
      key === 'updatedAt' ? undefined : value,
    ),
  );
}

export async function writePhone(
  phone: FakePhone,
  outputDirectory: string,
): Promise<void> {
  // Not recursive, so that it fails instead of overwriting an earlier release.
  mkdirSync(outputDirectory);
  for (const [fileName, sql] of await dumpDatabases(phone)) {
    writeFileSync(path.join(outputDirectory, `${fileName}.sql`), sql);
  }
  for (const filePath of phone.fileSystem.listFilePaths('photos')) {
    const outputPath = path.join(outputDirectory, filePath);
    mkdirSync(path.dirname(outputPath), {recursive: true});
    writeFileSync(outputPath, phone.fileSystem.getBase64(filePath)!, 'base64');
  }
}

export async function restorePhone(
  phone: FakePhone,
  directory: string,
  manifest: Manifest,
): Promise<void> {
  const sqlJs = await initSqlJs();
  for (const dumpName of readdirSync(directory).filter(name =>
    name.endsWith('.sql'),
  )) {
    const connection = new sqlJs.Database();
    connection.exec(readFileSync(path.join(directory, dumpName), 'utf8'));
    phone.databases.importFile(
      path.basename(dumpName, '.sql'),
      connection.export(),
    );
    connection.close();
  }
  for (const filePath of manifest.photoPaths) {
    await phone.fileSystem.writeBase64(
      filePath,
      readFileSync(path.join(directory, filePath), 'base64'),
    );
  }
  for (const [key, value] of Object.entries(manifest.keyValues)) {
    await phone.keyValueStore.setItem(key, value);
  }
}
