import {useTranslation} from 'react-i18next';
import InlineAlert from '../../components/common/InlineAlert';
import type {Track} from '../../models/track';
import {useAppSelector} from '../../redux/hooks';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import FailedUploadLink from '../common/FailedUploadLink';
import {useRecordingTrackId} from './useRecorderState';

interface TrackNoticesProps {
  track: Track;
}

/** Explains why a track is incomplete. */
const TrackNotices = ({track}: TrackNoticesProps) => {
  const {t} = useTranslation();
  const isDriver = useAppSelector(selectCanWrite);
  const isRecordingLocally = useRecordingTrackId() === track.id;
  const isRecording = track.state === 'recording';

  return (
    <>
      {track.syncState === 'failed' && <FailedUploadLink />}
      {isRecording && isDriver && !isRecordingLocally && (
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
