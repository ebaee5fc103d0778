import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import FailureLayout from '../../components/common/FailureLayout';
import StopRecordingCard from '../tracking/StopRecordingCard';
import {useRecordingTrackId} from '../tracking/useRecorderState';

interface RenderErrorScreenProps {
  onRestart(): void;
}

/** Replaces navigation after a render error. The services keep running, so it offers Stop. */
const RenderErrorScreen = ({onRestart}: RenderErrorScreenProps) => {
  const {t} = useTranslation();
  const isRecording = !!useRecordingTrackId();

  return (
    <FailureLayout
      tone="warning"
      title={t('common.renderFailed.title')}
      message={t(
        isRecording
          ? 'common.renderFailed.recordingMessage'
          : 'common.renderFailed.message',
      )}>
      <ActionButton
        label={t('common.renderFailed.action')}
        onPress={onRestart}
      />
      <StopRecordingCard />
    </FailureLayout>
  );
};

export default RenderErrorScreen;
