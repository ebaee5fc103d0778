import {constants} from 'node:os';

/** A failure whose one-line message says what to do. */
export class UsageError extends Error {}

/** Functions that `runScript` awaits before the process exits. */
export const exitHandlers = new Set<() => Promise<void>>();

/** Runs a command-line script, and `exitHandlers` when it ends or is interrupted. */
export async function runScript(main: () => Promise<unknown>): Promise<never> {
  const interruption = new Promise<number>(resolve => {
    for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
  const exitCode = await Promise.race([
    main().then(() => 0),
    interruption,
  ]).catch(error => {
    console.error(error instanceof UsageError ? error.message : error);
    return 1;
  });
  await Promise.all([...exitHandlers].map(handleExit => handleExit()));
  process.exit(exitCode);
}
