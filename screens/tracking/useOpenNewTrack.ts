import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {refuseSecondTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks';
import {useRecordingTrackId} from './useRecorderState';

/** The result opens the form for a new track, or refuses while one records. */
export function useOpenNewTrack(): (workOrderId?: string) => void {
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const isRecording = !!useRecordingTrackId();

  return useCallback(
    workOrderId =>
      isRecording
        ? dispatch(refuseSecondTrack())
        : navigate('TrackSetup', {mode: 'start', workOrderId}),
    [dispatch, isRecording, navigate],
  );
}
