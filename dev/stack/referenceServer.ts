import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  createDatabase,
  DEVELOPMENT_DATABASE_NAME,
  dropDatabase,
  getDatabaseComment,
  setDatabaseComment,
} from './backingServices';
import {loadBasemap, startNvdbServer} from './demoData';
import {findReferencePath, ROOT_DIRECTORY} from './paths';
import {UsageError} from './runScript';
import {
  createScratchServer,
  startScratchServer,
  type ScratchServer,
} from './ScratchServer';

const REFERENCE_AREA_CODES = ['18', '46', '50', '55'];

export function getReferencePath(relativePath: string): string {
  const filePath = findReferencePath(relativePath);
  if (!filePath) {
    throw new UsageError(
      `Set REFERENCE_DATA_DIRECTORY to a directory that contains ${relativePath}.`,
    );
  }
  return filePath;
}

async function mirrorReferenceData(server: ScratchServer): Promise<void> {
  await startNvdbServer(server, [getReferencePath('nvdb/serve_nvdb.py')]);
  // Only the road tables, so that other apps' migrations cannot make it stale.
  await server.runManagementCommand('migrate', 'tiles');
  await loadBasemap(server, getReferencePath('basemap'));
  await server.runManagementCommand(
    'mirror_road_data',
    ...REFERENCE_AREA_CODES,
  );
}

function hashImporterSource(): string {
  const directory = path.join(ROOT_DIRECTORY, 'server/roads');
  const hash = createHash('sha256');
  readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.py') && !file.includes('tests'))
    .sort()
    .forEach(file => hash.update(readFileSync(path.join(directory, file))));
  return hash.digest('hex');
}

/** Mirrors into a template database, unless the same source has already done so. */
async function prepareTemplateDatabase(): Promise<string> {
  const templateName = `${DEVELOPMENT_DATABASE_NAME}_reference`;
  const sourceHash = hashImporterSource();
  if ((await getDatabaseComment(templateName)) !== sourceHash) {
    console.error(`Mirroring the reference data into ${templateName}`);
    const scratchServer = await createScratchServer(async server => {
      await mirrorReferenceData(server);
      await dropDatabase(templateName);
      await createDatabase(templateName, server.databaseName);
      await setDatabaseComment(templateName, sourceHash);
    });
    await scratchServer.stop();
  }
  return templateName;
}

/**
 * Starts a server on its own copy of the real road data. REFERENCE_DATABASE
 * names a database to copy without checking whether it is current.
 */
export async function startReferenceServer(): Promise<ScratchServer> {
  return startScratchServer(
    process.env.REFERENCE_DATABASE ?? (await prepareTemplateDatabase()),
  );
}
