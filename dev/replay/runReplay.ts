import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Fix} from '../../models/position';
import {ApiError} from '../../services/api/ApiError';
import {resolveLogin} from '../demoLogins';
import {getLoopbackUrl} from '../stack/ports';
import {runScript, UsageError} from '../stack/runScript';
import {downloadAreas} from './downloadAreas';
import {launchNodeApp} from '../standIns/launchNodeApp';
import {matchFixes} from './matchFixes';
import {readFixFile} from './readFixFile';
import {replayTrack} from './replayTrack';

const USAGE =
  'Usage: npm run -s replay -- [--areas 18,46 | --track] FILE.csv...';
const SERVER_URL = getLoopbackUrl(Number(process.env.SERVER_PORT ?? 8000));
// npm runs a script in the project root, with the caller's directory in INIT_CWD.
const WORKING_DIRECTORY = process.env.INIT_CWD ?? '.';

function convertSignInError(error: unknown): never {
  throw error instanceof ApiError
    ? new UsageError(
        `Sign-in at ${SERVER_URL} failed with code ${error.code}. Start the server with npm run dev.`,
      )
    : error;
}

async function replayLabels(
  files: Fix[][],
  areaCodes?: string[],
): Promise<string[]> {
  const {services} = await launchNodeApp(
    SERVER_URL,
    resolveLogin('fieldWorker'),
  ).catch(convertSignInError);
  await downloadAreas(services, areaCodes);
  const labels = await Promise.all(
    files.map(fixes => matchFixes(services.roads.network, fixes)),
  );
  return labels.flat();
}

function parseCommandLine(): {
  values: {areas?: string; track?: boolean};
  positionals: string[];
} {
  try {
    return parseArgs({
      allowPositionals: true,
      options: {areas: {type: 'string'}, track: {type: 'boolean'}},
    });
  } catch {
    throw new UsageError(USAGE);
  }
}

runScript(async () => {
  const {values, positionals} = parseCommandLine();
  if (positionals.length === 0) {
    throw new UsageError(USAGE);
  }
  const files = positionals.map(filePath =>
    readFixFile(path.resolve(WORKING_DIRECTORY, filePath), {
      isTimeRequired: values.track,
    }).map(({fix}) => fix),
  );
  const lines = values.track
    ? files.map(fixes => JSON.stringify(replayTrack(fixes)))
    : await replayLabels(files, values.areas?.split(','));
  const output = lines.map(line => `${line}\n`).join('');
  await new Promise(resolve => process.stdout.write(output, resolve));
});
