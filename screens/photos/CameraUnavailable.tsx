import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import DarkHeader from '../../components/photos/DarkHeader';
import DarkLayout from '../../components/photos/DarkLayout';
import type {Capture} from '../../services/photos/PhotoCapture';
import GalleryButton from './GalleryButton';

interface CameraUnavailableProps {
  cause: 'denied' | 'failed';
  retryLabel: string;
  onRetry(): void;
  onCapture(capture: Capture): void;
}

const CameraUnavailable = ({
  cause,
  retryLabel,
  onRetry,
  onCapture,
}: CameraUnavailableProps) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();

  return (
    <DarkLayout>
      <DarkHeader title={t('photos.camera.title')} onClose={goBack} />
      <StateMessage
        icon="camera-off-outline"
        tone="warning"
        title={t(`photos.camera.${cause}.title`)}
        message={t(`photos.camera.${cause}.message`)}>
        <ActionButton label={retryLabel} onPress={onRetry} />
        <GalleryButton
          maxCount={1}
          onPick={([photo]) => onCapture({photo, location: null})}
        />
      </StateMessage>
    </DarkLayout>
  );
};

export default CameraUnavailable;
