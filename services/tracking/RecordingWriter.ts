import type {Fix} from '../../models/position';
import {createRecording, type Recording} from '../../models/recording';
import {
  EMPTY_TOTALS,
  type TrackRecord,
  type TrackSetup,
} from '../../models/track';
import {closeLeg} from '../../models/trackLeg';
import {SECOND_MS} from '../../utils/time';
import type {UserContext} from '../contexts';
import {findSuggestedProject} from '../database/repositories/projectRepository';
import {
  buildRecordingInsert,
  buildRecordingUpdate,
  hasRetryableItem,
} from '../database/repositories/recordingRepository';
import {
  buildSetupUpsert,
  buildTrackRow,
  findTrack,
} from '../database/repositories/trackRepository';
import {buildUpsert} from '../database/sqlBuilders';
import {type LocalWrite, mergeWrites} from '../localWrite';
import type {RoadMatcher} from '../roadData/RoadMatcher';
import {advanceRecording, type RecordingStep} from './advanceRecording';
import {buildProjectWrite, buildTrackChange} from './trackChanges';
import {findSetupProjectId} from './trackSetup';

const UPLOAD_INTERVAL_MS = 30 * SECOND_MS;

/** Stores each change to a recording in one transaction, and resolves to the result. */
export class RecordingWriter {
  private matcher: RoadMatcher;
  private uploadQueuedAt = 0;

  constructor(private readonly context: UserContext) {
    this.matcher = context.roads.network.createMatcher();
  }

  async writeStart(id: string, setup: TrackSetup): Promise<Recording> {
    const {database, device, outbox, roads, user} = this.context;
    const projectId = await findSetupProjectId(database, setup);
    const track: TrackRecord = {
      ...setup,
      ...EMPTY_TOTALS,
      id,
      projectId,
      state: 'recording',
      startedAt: device.clock.now(),
      stoppedAt: null,
      createdBy: user.id,
      createdByName: user.displayName,
    };
    const recording = createRecording(track);
    await outbox.commit(
      [
        buildUpsert('tracks', buildTrackRow(track)),
        buildRecordingInsert(recording),
        buildSetupUpsert(setup),
      ],
      [buildTrackChange(track, 'create', {hasPoints: true, projectId})],
    );
    this.matcher = roads.network.createMatcher();
    return recording;
  }

  async writeFixes(stored: Recording, fixes: Fix[]): Promise<Recording> {
    const step = await this.processFixes(stored, fixes, false);
    const write = await this.buildStepWrite(stored, step);
    if (step.points.length > 0 && (await this.claimUpload(stored))) {
      write.changes.push(
        buildTrackChange(stored.track, 'update', {hasPoints: true}),
      );
    }
    // An outbox commit reloads lists and starts a sync run, which is too slow for every fix.
    await (write.changes.length > 0
      ? this.context.outbox.commit(write.statements, write.changes)
      : this.context.database.executeBatch(write.statements));
    return step.recording;
  }

  /** The track ends at `time`, or at its last point if `time` is null or earlier. */
  async writeStop(stored: Recording, time: number | null): Promise<void> {
    const {recording, points} = await this.processFixes(stored, [], true);
    const {lastPointAt, startedAt} = recording.track;
    const track: Recording['track'] = {
      ...recording.track,
      state: 'stopped',
      stoppedAt: Math.max(time ?? startedAt, lastPointAt ?? startedAt),
    };
    const {statements, changes} = await this.buildStepWrite(stored, {
      recording: {...recording, track, shape: closeLeg(recording.shape)},
      points,
    });
    await this.context.outbox.commit(statements, [
      ...changes,
      buildTrackChange(track, 'update', {hasPoints: true}),
    ]);
  }

  private processFixes(
    stored: Recording,
    fixes: Fix[],
    isFinal: boolean,
  ): Promise<RecordingStep> {
    const intervalS = this.context.settings.values.get().gpsIntervalS;
    return advanceRecording(stored, fixes, {
      matcher: this.matcher,
      intervalS,
      isFinal,
    });
  }

  private async buildStepWrite(
    stored: Recording,
    {recording, points}: RecordingStep,
  ): Promise<LocalWrite> {
    const {database} = this.context;
    const writes: LocalWrite[] = [
      {
        statements: buildRecordingUpdate(stored, recording, points),
        changes: [],
      },
    ];
    if (points[0]?.seq === 0) {
      const track = await findTrack(database, stored.track.id);
      const project = await findSuggestedProject(database, points[0]);
      if (project && !track?.projectId) {
        writes.push(buildProjectWrite(recording.track, project.id));
      }
    }
    return mergeWrites(writes);
  }

  /** True once per interval, unless an earlier item of the track still waits. */
  private async claimUpload({track}: Recording): Promise<boolean> {
    const now = this.context.device.clock.now();
    if (Math.abs(now - this.uploadQueuedAt) < UPLOAD_INTERVAL_MS) {
      return false;
    }
    this.uploadQueuedAt = now;
    return !(await hasRetryableItem(this.context.database, track.id));
  }
}
