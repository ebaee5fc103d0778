import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import RecordingSummary from '../../components/tracking/RecordingSummary';
import {stopTrack} from '../../redux/actions/trackActions';
import {useAppDispatch} from '../../redux/hooks';
import MissedStretches from './MissedStretches';
import {useRecordingTrack} from './useRecorderState';

interface StopTrackSheetProps {
  onStopped(trackId: string): void;
  onClose(): void;
}

const StopTrackSheet = ({onStopped, onClose}: StopTrackSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const track = useRecordingTrack();
  const [isStopping, setIsStopping] = useState(false);

  if (!track) {
    return null;
  }

  const confirmStop = async () => {
    setIsStopping(true);
    const isStopped = await dispatch(stopTrack());
    onClose();
    if (isStopped) {
      onStopped(track.id);
    }
  };

  return (
    <ConfirmationSheet
      isDestructive
      title={t('tracking.stopSheet.title')}
      message={t('tracking.stopSheet.message')}
      confirmLabel={t('tracking.stopSheet.confirm')}
      cancelLabel={t('tracking.stopSheet.cancel')}
      isLoading={isStopping}
      onConfirm={confirmStop}
      onCancel={onClose}>
      <RecordingSummary track={track} />
      <MissedStretches />
    </ConfirmationSheet>
  );
};

export default StopTrackSheet;
