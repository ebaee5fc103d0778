import type {TrackSetup} from '../../models/track';
import {AlreadyRecordingError} from '../../services/tracking/TrackRecorder';
import type {AppThunk} from '../createStore';
import {showNotice} from '../slices/noticeSlice';
import {reportError, runOperation, runUserOperation} from './noticeActions';

export function refuseSecondTrack(): AppThunk {
  return async (dispatch, _getState, {translator}) => {
    dispatch(
      showNotice({
        tone: 'warning',
        title: translator.t('tracking.alreadyRecording.title'),
        message: translator.t('tracking.alreadyRecording.message'),
      }),
    );
  };
}

export function startTrack(setup: TrackSetup): AppThunk<boolean> {
  return async (dispatch, _getState, services) => {
    try {
      await services.getUserServices().tracking.recorder.startTrack(setup);
      return true;
    } catch (error) {
      await dispatch(
        error instanceof AlreadyRecordingError
          ? refuseSecondTrack()
          : reportError(error),
      );
      return false;
    }
  };
}

export function stopTrack(): AppThunk<boolean> {
  return runUserOperation(({tracking}) => tracking.recorder.stopTrack());
}

/** Restarts the native recorder and stores the fixes that wait in its buffer. */
export function resumeRecording(): AppThunk {
  return async (_dispatch, _getState, services) => {
    const {recorder} = services.getUserServices().tracking;
    await recorder.resumeCollection();
    await recorder.drainFixes();
  };
}

export function saveTrackSetup(setup: TrackSetup): AppThunk<boolean> {
  return runUserOperation(({tracking}) => tracking.tracks.saveSetup(setup));
}

export function changeTrackProject(
  id: string,
  projectId: string | null,
): AppThunk<boolean> {
  return runUserOperation(({tracking}) =>
    tracking.tracks.changeProject(id, projectId),
  );
}

export function deleteTrack(id: string): AppThunk<boolean> {
  return runUserOperation(({tracking}) => tracking.tracks.deleteTrack(id));
}

export function openBatterySettings(): AppThunk<boolean> {
  return runOperation(({device}) =>
    device.backgroundLocation.openBatterySettings(),
  );
}
