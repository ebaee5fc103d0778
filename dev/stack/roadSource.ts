import {UsageError} from './runScript';

export const DEMO_SOURCE = 'demo district';

function isDemoSource(source: string): boolean {
  return source.startsWith(DEMO_SOURCE);
}

/**
 * Throws if `source` would add real roads to the demo district or the reverse.
 * Their coordinates and labels overlap, so references would be wrong.
 */
export function checkRoadSource(
  databaseName: string,
  mirroredSource: string,
  source: string,
): void {
  if (isDemoSource(mirroredSource) !== isDemoSource(source)) {
    const condition = isDemoSource(mirroredSource) ? 'without' : 'with';
    throw new UsageError(
      `The database ${databaseName} was created ${condition} NVDB_BASE_URL, and demo roads cannot be mixed with real ones. Run "dropdb ${databaseName}", or name a new database in DATABASE_URL.`,
    );
  }
}
