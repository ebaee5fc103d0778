import type {Database, SqlStatement} from '../../../device/Database';
import type {ChangeTopic} from '../../changes';
import {buildUpsert} from '../sqlBuilders';

export async function findPullCursor(
  database: Database,
  topic: ChangeTopic,
): Promise<string | undefined> {
  const [row] = await database.query<{cursor: string}>(
    'SELECT cursor FROM pull_cursors WHERE topic = ?',
    [topic],
  );
  return row?.cursor;
}

export async function findLastPullTime(
  database: Database,
): Promise<number | null> {
  const [{time}] = await database.query<{time: number | null}>(
    'SELECT MAX(pulled_at) AS time FROM pull_cursors',
  );
  return time;
}

export function buildSaveCursorStatement(
  topic: ChangeTopic,
  cursor: string,
  now: number,
): SqlStatement {
  return buildUpsert('pull_cursors', {topic, cursor, pulled_at: now});
}
