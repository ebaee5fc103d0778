import type {OutboxChange, OutboxOperation} from '../../models/outbox';
import type {TrackRecord} from '../../models/track';
import {buildUpdate} from '../database/sqlBuilders';
import type {LocalWrite} from '../localWrite';

type TrackKey = Pick<TrackRecord, 'id' | 'name' | 'state'>;

export interface TrackItemPayload {
  /** The item is sent to `POST /tracks`, with the points that the server lacks by then. */
  hasPoints?: boolean;
  projectId?: string | null;
}

export function buildTrackChange(
  track: TrackKey,
  op: OutboxOperation,
  payload: TrackItemPayload = {},
): OutboxChange {
  return {
    entity: 'track',
    entityId: track.id,
    op,
    payload,
    title: track.name,
    parentIds: payload.projectId ? [payload.projectId] : [],
    isUncounted: track.state === 'recording' && op !== 'delete',
  };
}

export function buildProjectWrite(
  track: TrackKey,
  projectId: string | null,
): LocalWrite {
  return {
    statements: [
      buildUpdate('tracks', {id: track.id}, {project_id: projectId}),
    ],
    changes: [buildTrackChange(track, 'update', {projectId})],
  };
}
