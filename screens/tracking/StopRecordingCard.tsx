import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import RecordingSummary from '../../components/tracking/RecordingSummary';
import {useAppDispatch} from '../../redux/hooks';
import {showToast} from '../../redux/slices/noticeSlice';
import StopTrackSheet from './StopTrackSheet';
import {useRecordingTrack} from './useRecorderState';

/** Stop for the Licence Blocked screen, where the Tracking tab is unavailable. */
const StopRecordingCard = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const track = useRecordingTrack();
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);

  return (
    track && (
      <>
        <RecordingSummary track={track} />
        <ActionButton
          variant="danger"
          icon="stop"
          label={t('tracking.stop')}
          onPress={() => setIsStopSheetOpen(true)}
        />
        {isStopSheetOpen && (
          <StopTrackSheet
            onStopped={() => dispatch(showToast(t('tracking.stopSheet.saved')))}
            onClose={() => setIsStopSheetOpen(false)}
          />
        )}
      </>
    )
  );
};

export default StopRecordingCard;
