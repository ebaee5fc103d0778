import type {Unsubscribe} from '../../utils/EventEmitter';
import type {TestEnvironment} from './testApp';

const CORRUPT_FILE = new Uint8Array(8192).fill(1);

/** Kills the app and overwrites a database file, so that it fails to open. */
export function corruptFile({phone}: TestEnvironment, fileName: string): void {
  phone.terminateApp();
  phone.databases.importFile(fileName, CORRUPT_FILE);
}

/** Fails each statement on `tableName`, as a corrupt page in an open file does. */
export function corruptTable(
  {phone}: TestEnvironment,
  tableName: string,
): Unsubscribe {
  return phone.databases.statements.subscribe(sql => {
    if (sql.includes(tableName)) {
      throw new Error('database disk image is malformed');
    }
  });
}
