import {randomBytes} from 'node:crypto';
import {appendFileSync} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createDatabase,
  deleteRedisKeys,
  DEVELOPMENT_DATABASE_NAME,
  dropDatabase,
} from './backingServices';
import {DjangoServer} from './DjangoServer';
import {LOG_DIRECTORY} from './paths';
import {findFreePort, getLoopbackUrl} from './ports';
import {checkBackingServices} from './prerequisites';
import {ProcessGroup} from './ProcessGroup';
import {exitHandlers} from './runScript';

/** A server whose database, files and Redis keys are deleted by `stop`. */
export class ScratchServer extends DjangoServer {
  readonly dataDirectory: string;
  /** Holds one file for each e-mail that the server sends. */
  readonly mailDirectory: string;
  /** Its files take precedence over the Django apps' static files. */
  readonly staticDirectory: string;
  readonly fixtureUrl: string;

  constructor(
    readonly databaseName: string,
    port: number,
    private readonly fixturePort: number,
  ) {
    const logPath = path.join(LOG_DIRECTORY, `${databaseName}.log`);
    const processes = new ProcessGroup(line =>
      appendFileSync(logPath, `${line}\n`),
    );
    super({processes, port, databaseName});
    this.dataDirectory = path.join(tmpdir(), databaseName);
    this.mailDirectory = path.join(this.dataDirectory, 'mail');
    this.staticDirectory = path.join(this.dataDirectory, 'static');
    this.fixtureUrl = getLoopbackUrl(fixturePort);
    Object.assign(this.environment, {
      DATA_DIRECTORY: this.dataDirectory,
      DJANGO_DEBUG: '0',
      DJANGO_SETTINGS_MODULE: 'scratch_settings',
      EMAIL_URL: `filemail:///${this.mailDirectory}`,
      // A test must never reach the real NVDB.
      NVDB_BASE_URL: `${this.url}/no-nvdb`,
      STATICFILES_DIRS: this.staticDirectory,
    });
  }

  /** Starts the web server and the fixture server. */
  async startServing(): Promise<void> {
    const args = ['-m', 'fixtures', String(this.fixturePort)];
    await Promise.all([
      this.startWebServer(),
      this.processes.startService(
        this.buildCommand('fixtures', args),
        this.fixtureUrl,
      ),
    ]);
  }

  /** Runs `python ARGS...` on this database and parses its last line as JSON. */
  async runPythonScript<Result>(...args: string[]): Promise<Result> {
    const command = this.buildCommand('python', args);
    return JSON.parse(await this.processes.runCommand(command));
  }

  stop = async (): Promise<void> => {
    exitHandlers.delete(this.stop);
    await this.processes.stop();
    await Promise.all([
      dropDatabase(this.databaseName),
      deleteRedisKeys(this.environment.REDIS_KEY_PREFIX),
      rm(this.dataDirectory, {recursive: true, force: true}),
    ]);
  };
}

/**
 * Creates a database, empty or copied from `templateName`, and calls `setUp`.
 * A failure leaves nothing behind.
 */
export async function createScratchServer(
  setUp: (server: ScratchServer) => Promise<void>,
  templateName?: string,
): Promise<ScratchServer> {
  await checkBackingServices();
  const suffix = randomBytes(4).toString('hex');
  const server = new ScratchServer(
    `${DEVELOPMENT_DATABASE_NAME}_scratch_${suffix}`,
    await findFreePort(),
    await findFreePort(),
  );
  await createDatabase(server.databaseName, templateName);
  exitHandlers.add(server.stop);
  try {
    await mkdir(LOG_DIRECTORY, {recursive: true});
    await mkdir(server.mailDirectory, {recursive: true});
    await mkdir(server.staticDirectory, {recursive: true});
    await setUp(server);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}

export function startScratchServer(
  templateName?: string,
): Promise<ScratchServer> {
  return createScratchServer(async server => {
    await server.runManagementCommand('migrate');
    await server.startServing();
  }, templateName);
}
