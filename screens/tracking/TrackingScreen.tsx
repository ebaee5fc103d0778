import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import LocationGate from '../common/LocationGate';
import ActiveTracking from './ActiveTracking';
import IdleTracking from './IdleTracking';
import TrackHistory from './TrackHistory';
import {useOpenNewTrack} from './useOpenNewTrack';
import {useRecordingTrackId} from './useRecorderState';

export interface TrackingScreenParams {
  /** Opens the form for a new track on this order, once. */
  workOrderId?: string;
}

interface TrackingScreenProps {
  route: {params?: TrackingScreenParams};
  navigation: {setParams(params: TrackingScreenParams): void};
}

const TrackingScreen = ({route, navigation}: TrackingScreenProps) => {
  const {t} = useTranslation();
  const canWrite = useAppSelector(selectCanWrite);
  const isRecording = !!useRecordingTrackId();
  const hasLocation = useAppSelector(selectPermissions).location === 'granted';
  const openNewTrack = useOpenNewTrack();
  const workOrderId = route.params?.workOrderId;

  useEffect(() => {
    // The form waits behind the permission screen until location is allowed.
    if (workOrderId && (hasLocation || isRecording)) {
      navigation.setParams({workOrderId: undefined});
      openNewTrack(workOrderId);
    }
  }, [hasLocation, isRecording, navigation, openNewTrack, workOrderId]);

  // Stop must stay available, also after the role or a permission has changed.
  if (isRecording) {
    return <ActiveTracking />;
  }
  return canWrite ? (
    <LocationGate title={t('common.tabs.tracking')}>
      <IdleTracking />
    </LocationGate>
  ) : (
    <TrackHistory kind="tab" />
  );
};

export default TrackingScreen;
