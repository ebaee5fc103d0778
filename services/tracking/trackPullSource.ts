import type {SqlStatement} from '../../device/Database';
import {parseOptionalTime} from '../../utils/time';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {
  buildTrackDeletes,
  listLocalTracks,
} from '../database/repositories/recordingRepository';
import {buildTrackRow} from '../database/repositories/trackRepository';
import {buildPulledUpsert, buildSyncStateSql} from '../database/syncSql';
import type {PullSource} from '../sync/syncTypes';

function buildTrackUpsert(item: Schemas['Track']): SqlStatement {
  return buildPulledUpsert(
    'tracks',
    buildTrackRow({
      ...item,
      startedAt: Date.parse(item.startedAt),
      stoppedAt: parseOptionalTime(item.stoppedAt),
      lastPointAt: parseOptionalTime(item.lastPointAt),
    }),
  );
}

function buildProjectUpdate({id, projectId}: Schemas['Track']): SqlStatement {
  return {
    sql: `UPDATE tracks SET project_id = ?
      WHERE id = ? AND ${buildSyncStateSql('tracks.id')} = 'synced'`,
    params: [projectId, id],
  };
}

/** The phone that holds a track's points is ahead of the server in all but the project. */
export function createTrackPullSource({
  database,
}: UserContext): PullSource<Schemas['Track']> {
  return {
    topic: 'tracks',
    path: '/tracks',
    async buildStatements(items, removedIds) {
      const localTracks = await listLocalTracks(database);
      const localStates = new Map(
        localTracks.map(({id, state}) => [id, state]),
      );
      return [
        ...items.map(item =>
          localStates.has(item.id)
            ? buildProjectUpdate(item)
            : buildTrackUpsert(item),
        ),
        // Unsent points are deleted only when the server answers their upload with a deletion.
        ...removedIds
          .filter(id => (localStates.get(id) ?? 'synced') === 'synced')
          .flatMap(buildTrackDeletes),
      ];
    },
  };
}
