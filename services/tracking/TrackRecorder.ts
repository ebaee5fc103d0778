import type {Recording} from '../../models/recording';
import {
  hasReachedPointLimit,
  type TrackSetup,
  trackSetupSchema,
} from '../../models/track';
import type {Unsubscribe} from '../../utils/EventEmitter';
import {ObservableValue} from '../../utils/ObservableValue';
import type {UserContext} from '../contexts';
import {
  findRecording,
  listLocalTracks,
} from '../database/repositories/recordingRepository';
import {findTrack} from '../database/repositories/trackRepository';
import {assertCanChange} from '../localWrite';
import {FixBuffer} from './FixBuffer';
import {RecordingWriter} from './RecordingWriter';

export class AlreadyRecordingError extends Error {
  name = 'AlreadyRecordingError';
}

export interface RecorderState {
  recording: Recording | null;
  /** Fixes cannot be stored. They wait in the native buffer. */
  hasStorageFailure: boolean;
  /** The native recorder refused to resume, as after a revoked permission. */
  hasLocationFailure: boolean;
}

export const IDLE_RECORDER_STATE: RecorderState = {
  recording: null,
  hasStorageFailure: false,
  hasLocationFailure: false,
};

/** Records the signed-in user's track, independently of React. */
export class TrackRecorder {
  readonly state = new ObservableValue(IDLE_RECORDER_STATE);
  private readonly buffer: FixBuffer;
  private readonly writer: RecordingWriter;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private queuedDrain: Promise<void> | null = null;
  private unsubscribe: Unsubscribe = () => {};

  constructor(private readonly context: UserContext) {
    this.buffer = new FixBuffer(context);
    this.writer = new RecordingWriter(context);
  }

  /** Resumes the track that owns the buffer, and ends any other whose Stop was not stored. */
  async start(): Promise<void> {
    for (const recording of await this.listUnstoppedRecordings()) {
      if (await this.buffer.isOwnedBy(recording.track.id)) {
        this.updateState({recording});
      } else {
        this.runExclusively(() => this.writer.writeStop(recording, null));
      }
    }
    if (this.state.get().recording) {
      this.resumeCollection();
      this.drainFixes();
    } else {
      // The native recorder restarts by itself, also when no track needs it.
      this.runExclusively(() => this.buffer.stopCollection());
    }
    this.unsubscribe = this.context.device.backgroundLocation.subscribe(() =>
      this.drainFixes(),
    );
  }

  /** Ends the user's session. A Stop that cannot be stored is completed by the next `start`. */
  async stop(): Promise<void> {
    this.unsubscribe();
    await this.stopTrack().catch(() => this.buffer.stopCollection());
  }

  /** Resolves to the id of the new track. */
  startTrack(input: TrackSetup): Promise<string> {
    return this.runExclusively(async () => {
      if (this.state.get().recording) {
        throw new AlreadyRecordingError(
          'startTrack requires that no track is recording',
        );
      }
      assertCanChange(this.context, {createdBy: this.context.user.id});
      const setup = trackSetupSchema.parse(input);
      const id = this.context.device.system.createUuid();
      try {
        await this.buffer.acquireOwnership(id);
        await this.buffer.startCollection(setup);
        this.updateState({recording: await this.writer.writeStart(id, setup)});
      } catch (error) {
        await this.buffer.stopCollection();
        throw error;
      }
      return id;
    });
  }

  /** Has no effect if no track records. If it rejects, the track is still recording. */
  stopTrack(): Promise<void> {
    return this.runExclusively(async () => {
      await this.storeBufferedFixes();
      await this.finishRecording(this.context.device.clock.now());
    });
  }

  /** Moves the buffered fixes to the database. Waiting calls share one run; it never rejects. */
  drainFixes(): Promise<void> {
    this.queuedDrain ??= this.runExclusively(async () => {
      this.queuedDrain = null;
      await this.storeBufferedFixes().catch(() =>
        this.updateState({hasStorageFailure: true}),
      );
    });
    return this.queuedDrain;
  }

  /** Restarts the native recorder, as after a change of permissions. It never rejects. */
  resumeCollection(): Promise<void> {
    return this.runExclusively(async () => {
      const {recording} = this.state.get();
      if (recording) {
        await this.buffer.startCollection(recording.track).then(
          () => this.updateState({hasLocationFailure: false}),
          () => this.updateState({hasLocationFailure: true}),
        );
      }
    });
  }

  private async listUnstoppedRecordings(): Promise<Recording[]> {
    const {database} = this.context;
    const localTracks = await listLocalTracks(database);
    const recordings = await Promise.all(
      localTracks
        .filter(({state}) => state === 'recording')
        .map(async ({id}) => {
          const track = await findTrack(database, id);
          return track && findRecording(database, track);
        }),
    );
    return recordings.filter(recording => !!recording);
  }

  private async storeBufferedFixes(): Promise<void> {
    const initialRecording = this.state.get().recording;
    if (!initialRecording) {
      return;
    }
    let recording = initialRecording;
    await this.buffer.consumeFixes(async fixes => {
      recording = await this.writer.writeFixes(recording, fixes);
      this.state.set({...IDLE_RECORDER_STATE, recording});
    });
    if (hasReachedPointLimit(recording.track)) {
      await this.finishRecording(null);
    }
  }

  private async finishRecording(time: number | null): Promise<void> {
    const {recording} = this.state.get();
    if (recording) {
      await this.writer.writeStop(recording, time);
      this.state.set(IDLE_RECORDER_STATE);
      await this.buffer.stopCollection();
    }
  }

  /** A rejection reaches only a caller that awaits the result. */
  private runExclusively<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }

  private updateState(fields: Partial<RecorderState>): void {
    this.state.set({...this.state.get(), ...fields});
  }
}
