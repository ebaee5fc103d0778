import {
  type Track,
  type TrackSetup,
  trackSetupSchema,
} from '../../models/track';
import type {TrackDetail} from '../../models/trackDetail';
import {closeLeg} from '../../models/trackLeg';
import {DAY_MS} from '../../utils/time';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {
  buildRecordingDeletes,
  findRecording,
  listLocalTracks,
} from '../database/repositories/recordingRepository';
import {
  listMeanSpeeds,
  listRanges,
} from '../database/repositories/trackPointRepository';
import {
  buildSetupUpsert,
  findTrack,
} from '../database/repositories/trackRepository';
import {assertCanChange} from '../localWrite';
import {buildProjectWrite, buildTrackChange} from './trackChanges';

/** A season of nightly tracks would take several hundred megabytes. */
const POINT_RETENTION_MS = 30 * DAY_MS;

function parseTimes<Part extends {startedAt: string; endedAt: string}>(
  part: Part,
): Omit<Part, 'startedAt' | 'endedAt'> & {startedAt: number; endedAt: number} {
  return {
    ...part,
    startedAt: Date.parse(part.startedAt),
    endedAt: Date.parse(part.endedAt),
  };
}

/** Everything about tracks except recording them. */
export class TrackService {
  constructor(private readonly context: UserContext) {}

  async saveSetup(setup: TrackSetup): Promise<void> {
    const {changes, database} = this.context;
    await database.executeBatch([
      buildSetupUpsert(trackSetupSchema.parse(setup)),
    ]);
    changes.emit(['tracks']);
  }

  /** Needs the server unless this phone holds the points of `track`. */
  async loadDetail(track: Track): Promise<TrackDetail> {
    const {api, database} = this.context;
    const recording = await findRecording(database, track);
    if (recording) {
      return {
        legs: closeLeg(recording.shape).legs,
        ranges: await listRanges(database, track.id),
        speedsMps: await listMeanSpeeds(database, track),
      };
    }
    const {legs, ranges, speedsMps} = await api.get<Schemas['TrackDetail']>(
      `/tracks/${track.id}`,
    );
    return {
      legs: legs.map(parseTimes),
      ranges: ranges.map(parseTimes),
      speedsMps,
    };
  }

  async changeProject(id: string, projectId: string | null): Promise<void> {
    const track = await this.findOwnTrack(id);
    if (track && track.projectId !== projectId) {
      const {statements, changes} = buildProjectWrite(track, projectId);
      await this.context.outbox.commit(statements, changes);
    }
  }

  /** Hides the track at once. Its unsent points are uploaded before its deletion. */
  async deleteTrack(id: string): Promise<void> {
    const track = await this.findOwnTrack(id);
    if (track?.state === 'recording') {
      throw new Error(`Track ${id} must be stopped before it is deleted`);
    }
    if (track) {
      await this.context.outbox.commit([], [buildTrackChange(track, 'delete')]);
    }
  }

  /** Deletes the points of old tracks that the server holds completely. */
  async deleteExpiredPoints(): Promise<void> {
    const {database, device} = this.context;
    const expiryTime = device.clock.now() - POINT_RETENTION_MS;
    for (const {id, state, startedAt} of await listLocalTracks(database)) {
      if (state === 'synced' && startedAt < expiryTime) {
        await database.executeBatch(buildRecordingDeletes(id));
      }
    }
  }

  private async findOwnTrack(id: string): Promise<Track | null> {
    const track = await findTrack(this.context.database, id);
    if (track) {
      assertCanChange(this.context, track);
    }
    return track;
  }
}
