import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {EventEmitter} from '../../utils/EventEmitter';
import {ROOT_DIRECTORY} from './paths';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;
const ERROR_LINE_COUNT = 40;

export interface Command {
  /** Labels the process's output. */
  name: string;
  /** The executable and its arguments. */
  args: string[];
  environment?: Record<string, string>;
}

/** Child processes that are stopped together, at the latest with this one. */
export class ProcessGroup {
  private readonly failures = new EventEmitter<Error>();
  private firstFailure: Error | null = null;
  private isStopping = false;
  private readonly children = new Set<ChildProcess>();

  constructor(private readonly logLine: (line: string) => void) {
    process.once('exit', () => this.sendSignal('SIGTERM'));
  }

  /** Resolves to the last line of standard output if the exit code is 0. */
  async runCommand({name, args, environment}: Command): Promise<string> {
    if (this.isStopping) {
      throw new Error(`${name} was not started: its group has been stopped`);
    }
    const child = spawn(args[0], args.slice(1), {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let lastLines: string[] = [];
    let result = '';
    [child.stdout, child.stderr].forEach(input =>
      createInterface({input}).on('line', line => {
        lastLines = [...lastLines, line].slice(-ERROR_LINE_COUNT);
        result = input === child.stdout ? line : result;
        this.logLine(`[${name}] ${line}`);
      }),
    );
    this.children.add(child);
    child.once('exit', () => this.children.delete(child));
    const [exitCode, signal] = await once(child, 'close');
    if (exitCode !== 0) {
      const output = lastLines.join('\n');
      throw new Error(`${name} exited with ${exitCode ?? signal}\n${output}`);
    }
    return result;
  }

  /** Starts a process that runs until `stop`, and waits for `readyUrl`. */
  async startService(command: Command, readyUrl?: string): Promise<void> {
    this.runCommand(command).then(
      () => this.reportFailure(new Error(`${command.name} exited with 0`)),
      error => this.reportFailure(error),
    );
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (readyUrl && !(await isResponding(readyUrl))) {
      if (this.firstFailure) {
        throw this.firstFailure;
      }
      if (this.isStopping || Date.now() > deadline) {
        throw new Error(`${command.name} did not answer at ${readyUrl}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Resolves when a service exits before `stop`. */
  async waitForFailure(): Promise<Error> {
    return this.firstFailure ?? new Promise(this.failures.subscribe);
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    const exits = [...this.children].map(child => once(child, 'exit'));
    this.sendSignal('SIGTERM');
    const timer = setTimeout(() => this.sendSignal('SIGKILL'), STOP_TIMEOUT_MS);
    await Promise.all(exits);
    clearTimeout(timer);
  }

  private sendSignal(signal: NodeJS.Signals): void {
    this.children.forEach(child => child.kill(signal));
  }

  private reportFailure(error: Error): void {
    if (!this.isStopping) {
      this.firstFailure ??= error;
      this.failures.emit(error);
    }
  }
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}
