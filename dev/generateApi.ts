/** Writes server/openapi.yaml from the Django views, then the app's API types from it. */
import {execFileSync} from 'node:child_process';

const SCHEMA_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'services/api/schema.ts';

execFileSync(
  'server/.venv/bin/python',
  [
    'server/manage.py',
    'spectacular',
    '--settings=config.settings.test',
    '--validate',
    '--fail-on-warn',
    `--file=${SCHEMA_PATH}`,
  ],
  {stdio: 'inherit'},
);
execFileSync(
  'node_modules/.bin/openapi-typescript',
  [SCHEMA_PATH, '--default-non-nullable=false', `--output=${TYPES_PATH}`],
  {stdio: 'inherit'},
);
