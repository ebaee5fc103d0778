import type {Device} from '../../device/Dependencies';
import type {ResumableRoute} from '../../models/route';
import {HOUR_MS} from '../../utils/time';
import {readJson, writeJson} from '../storedJson';

const STORAGE_KEY = 'route';
/** An older route belongs to an earlier shift. */
const MAX_ROUTE_AGE_MS = 12 * HOUR_MS;

interface StoredRoute {
  userId: string;
  savedAt: number;
  route: ResumableRoute;
}

export function saveRoute(
  {clock, keyValueStore}: Device,
  userId: string,
  route: ResumableRoute,
): Promise<void> {
  const stored: StoredRoute = {userId, savedAt: clock.now(), route};
  return writeJson(keyValueStore, STORAGE_KEY, stored);
}

export async function loadRoute(
  {clock, keyValueStore}: Device,
  userId: string,
): Promise<ResumableRoute | null> {
  const stored = await readJson<StoredRoute>(keyValueStore, STORAGE_KEY);
  return stored?.userId === userId &&
    clock.now() - stored.savedAt < MAX_ROUTE_AGE_MS
    ? stored.route
    : null;
}

export function deleteRoute({keyValueStore}: Device): Promise<void> {
  return keyValueStore.removeItem(STORAGE_KEY);
}
