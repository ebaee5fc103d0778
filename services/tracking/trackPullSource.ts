import type {SqlStatement} from '../../device/Database';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {buildDiscardStatements} from '../database/repositories/outboxStatements';
import {
  buildRecordingDeletes,
  listLocalTracks,
} from '../database/repositories/recordingRepository';
import {buildTrackRow} from '../database/repositories/trackRepository';
import {buildPulledUpsert, buildSyncStateSql} from '../database/syncSql';
import type {PullSource} from '../sync/syncTypes';

function parseOptionalTime(text: string | null): number | null {
  return text === null ? null : Date.parse(text);
}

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

/** Deletes the track, its points and its queued changes, since a delete wins over any edit. */
export function buildTrackDeletes(id: string): SqlStatement[] {
  return [
    ...buildDiscardStatements(id),
    ...buildRecordingDeletes(id),
    {sql: 'DELETE FROM tracks WHERE id = ?', params: [id]},
  ];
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
        // The upload after Stop makes the server report the removal again.
        ...removedIds
          .filter(id => localStates.get(id) !== 'recording')
          .flatMap(buildTrackDeletes),
      ];
    },
  };
}
