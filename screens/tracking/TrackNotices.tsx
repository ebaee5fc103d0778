import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import InlineAlert from '../../components/common/InlineAlert';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import type {Track} from '../../models/track';
import {useAppSelector} from '../../redux/hooks';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import {useRecordingTrackId} from './useRecorderState';

interface TrackNoticesProps {
  track: Track;
}

/** Explains why a track is incomplete. */
const TrackNotices = ({track}: TrackNoticesProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isDriver = useAppSelector(selectCanWrite);
  const isRecordedHere = useRecordingTrackId() === track.id;
  const isRecording = track.state === 'recording';

  return (
    <>
      {track.syncState === 'failed' && (
        <RowGroup>
          <ListRow
            icon="cloud-alert-outline"
            tone="error"
            title={t('tracking.detail.uploadFailed')}
            description={t('tracking.detail.showReason')}
            onPress={() => navigate('FailedUploads')}
          />
        </RowGroup>
      )}
      {isRecording && isDriver && !isRecordedHere && (
        <InlineAlert
          tone="info"
          icon="cellphone"
          message={t('tracking.detail.otherPhone')}
        />
      )}
      {track.state === 'interrupted' && (
        <InlineAlert
          tone="warning"
          message={t('tracking.detail.interrupted')}
        />
      )}
      {!isRecording && track.pointCount === 0 && (
        <InlineAlert tone="warning" message={t('tracking.detail.noPoints')} />
      )}
    </>
  );
};

export default TrackNotices;
