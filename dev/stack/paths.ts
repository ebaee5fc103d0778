import {existsSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

/** Recorded NVDB data and basemap polygons. The directory is optional. */
const REFERENCE_DATA_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.REFERENCE_DATA_DIRECTORY ?? '../shared',
);

export const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/logs');

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export function findReferencePath(relativePath: string): string | null {
  const filePath = path.join(REFERENCE_DATA_DIRECTORY, relativePath);
  return existsSync(filePath) ? filePath : null;
}
