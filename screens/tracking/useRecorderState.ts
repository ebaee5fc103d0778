import {useCallback, useSyncExternalStore} from 'react';
import type {Recording} from '../../models/recording';
import {
  IDLE_RECORDER_STATE,
  type RecorderState,
} from '../../services/tracking/TrackRecorder';
import {useServices} from '../common/ServicesContext';

/**
 * Reads the recorder, whose points bypass Redux. `selectValue` must not create
 * objects. Nothing renders while the app is in the background.
 */
export function useRecorderState<Value>(
  selectValue: (state: RecorderState) => Value,
): Value {
  const {device, session} = useServices();
  const state = session.current.get()?.services.tracking.recorder.state;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const {lifecycle} = device;
      const subscriptions = [
        state?.subscribe(() => lifecycle.isForeground() && onChange()),
        lifecycle.subscribe(onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [device, state],
  );
  return useSyncExternalStore(subscribe, () =>
    selectValue(state?.get() ?? IDLE_RECORDER_STATE),
  );
}

export function useRecordingTrackId(): string | undefined {
  return useRecorderState(({recording}) => recording?.track.id);
}

/** Renders again for each new point. */
export function useRecordingTrack(): Recording['track'] | undefined {
  return useRecorderState(({recording}) => recording?.track);
}
