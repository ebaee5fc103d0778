import path from 'node:path';
import {getDatabaseUrl} from './backingServices';
import {PYTHON_PATH, ROOT_DIRECTORY} from './paths';
import {getLoopbackUrl} from './ports';
import type {Command, ProcessGroup} from './ProcessGroup';

const MODULE_DIRECTORIES = ['server', 'dev/server', '.'];

interface DjangoServerOptions {
  processes: ProcessGroup;
  port: number;
  databaseName: string;
  environment?: Record<string, string>;
}

/** The server's processes on one database. */
export class DjangoServer {
  readonly url: string;
  readonly processes: ProcessGroup;
  /** A change applies to the processes that start afterwards. */
  readonly environment: Record<string, string>;
  private readonly port: number;

  constructor(options: DjangoServerOptions) {
    this.port = options.port;
    this.url = getLoopbackUrl(options.port);
    this.processes = options.processes;
    this.environment = {
      DATABASE_URL: getDatabaseUrl(options.databaseName),
      DJANGO_SETTINGS_MODULE: 'dev_settings',
      PUBLIC_URL: this.url,
      PYTHONPATH: MODULE_DIRECTORIES.map(directory =>
        path.join(ROOT_DIRECTORY, directory),
      ).join(path.delimiter),
      PYTHONUNBUFFERED: '1',
      REDIS_KEY_PREFIX: `${options.databaseName}:`,
      ...options.environment,
    };
  }

  /** `python ARGS...` with this server's settings and database. */
  buildCommand(name: string, args: string[]): Command {
    return {name, args: [PYTHON_PATH, ...args], environment: this.environment};
  }

  async runManagementCommand(name: string, ...args: string[]): Promise<void> {
    await this.processes.runCommand(
      this.buildCommand(name, ['-m', 'django', name, ...args]),
    );
  }

  startWebServer(...uvicornOptions: string[]): Promise<void> {
    const args = ['-m', 'uvicorn', 'config.asgi:application'];
    const options = [
      `--port=${this.port}`,
      '--lifespan=off',
      ...uvicornOptions,
    ];
    return this.processes.startService(
      this.buildCommand('server', [...args, ...options]),
      `${this.url}/health`,
    );
  }

  startWorker(): Promise<void> {
    return this.startCelery('worker', [
      '--concurrency=2',
      '--without-gossip',
      '--without-mingle',
    ]);
  }

  startScheduler(schedulePath: string): Promise<void> {
    return this.startCelery('beat', [`--schedule=${schedulePath}`]);
  }

  private startCelery(name: string, options: string[]): Promise<void> {
    const args = ['-m', 'celery', '--app=config', '--quiet', name, ...options];
    return this.processes.startService(this.buildCommand(name, args));
  }
}
