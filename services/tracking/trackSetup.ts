import type {Database} from '../../device/Database';
import {
  type TrackSetup,
  trackSetupSchema,
  type TrackStretch,
} from '../../models/track';
import {
  findStoredSetup,
  listRecentStretches,
  listTracks,
} from '../database/repositories/trackRepository';

const MAX_RECENT_STRETCH_COUNT = 20;

/** The last choices on this phone, or else those of the user's latest track. */
export async function findNextSetup(
  database: Database,
): Promise<TrackSetup | null> {
  const setup =
    (await findStoredSetup(database)) ??
    (await listTracks(database, {}, {limit: 1}))[0];
  return trackSetupSchema.safeParse(setup).data ?? null;
}

/** The stretches that the driver can pick from. */
export function listStretches(database: Database): Promise<TrackStretch[]> {
  return listRecentStretches(database, MAX_RECENT_STRETCH_COUNT);
}

export async function findSetupProjectId(
  _database: Database,
  _setup: TrackSetup,
): Promise<string | null> {
  return null;
}
