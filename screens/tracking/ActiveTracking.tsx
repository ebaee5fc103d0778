import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import RecordButton from '../../components/tracking/RecordButton';
import {resumeRecording} from '../../redux/actions/trackActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {useKeepAwake} from '../common/useKeepAwake';
import RecordingFigures from './RecordingFigures';
import StopTrackSheet from './StopTrackSheet';
import TrackingFrame from './TrackingFrame';
import {useRecorderState} from './useRecorderState';

const ActiveTracking = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const {location, backgroundLocation} = useAppSelector(selectPermissions);
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  const subtitle = useRecorderState(({recording}) =>
    recording
      ? `${recording.track.name} · ${t(`tracking.activities.${recording.track.activity}`)}`
      : '',
  );
  useKeepAwake();

  // The native recorder is configured for the permissions that it started with.
  useEffect(() => {
    dispatch(resumeRecording());
  }, [backgroundLocation, dispatch, location]);

  return (
    <>
      <TrackingFrame
        subtitle={subtitle}
        summary={<RecordingFigures />}
        button={
          <RecordButton
            action="stop"
            onPress={() => setIsStopSheetOpen(true)}
          />
        }
        caption={t('tracking.captions.recording')}
      />
      {isStopSheetOpen && (
        <StopTrackSheet
          onStopped={trackId => navigate('TrackDetail', {trackId})}
          onClose={() => setIsStopSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ActiveTracking;
