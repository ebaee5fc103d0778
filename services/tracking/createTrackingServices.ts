import type {OutboxItem} from '../../models/outbox';
import type {UserContext} from '../contexts';
import type {SyncHandlers} from '../sync/syncTypes';
import {maintenanceRoutePullSource} from './maintenanceRoutePullSource';
import type {TrackItemPayload} from './trackChanges';
import {createTrackPullSource} from './trackPullSource';
import {TrackRecorder} from './TrackRecorder';
import {TrackService} from './TrackService';
import {uploadTrack} from './uploadTrack';

export interface TrackingServices extends SyncHandlers {
  recorder: TrackRecorder;
  tracks: TrackService;
  /** Resumes a recording track. */
  start(): Promise<void>;
  /** Stops a recording track, because its user is leaving the phone. */
  stop(): Promise<void>;
}

export function createTrackingServices(context: UserContext): TrackingServices {
  const recorder = new TrackRecorder(context);
  const tracks = new TrackService(context);
  return {
    recorder,
    tracks,
    uploaders: {
      track: (item, signal) =>
        uploadTrack(context, item as OutboxItem<TrackItemPayload>, signal),
    },
    pullSources: [maintenanceRoutePullSource, createTrackPullSource(context)],
    async start() {
      await recorder.start();
      // It must neither delay nor prevent the start, and the next start repeats it.
      tracks.deleteExpiredPoints().catch(() => {});
    },
    stop: () => recorder.stop(),
  };
}
