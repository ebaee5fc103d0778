import {readdirSync} from 'node:fs';
import path from 'node:path';
import {getReferencePath} from '../stack/referenceServer';
import {readFixFile, type FixRow} from './readFixFile';

export function readReferenceDrives(): FixRow[][] {
  const directory = getReferencePath('nvdb/drives');
  return readdirSync(directory).map(fileName =>
    readFixFile(path.join(directory, fileName)),
  );
}
