import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import {discardPhoto} from '../../redux/actions/photoActions';
import {useAppDispatch} from '../../redux/hooks';
import type {Capture} from '../../services/photos/PhotoCapture';
import type {ScreenProps} from '../common/ScreenProps';
import {cameraResults} from '../common/screenResults';
import {useLeaveGuard} from '../common/useLeaveGuard';
import {useKeepGpsOn} from '../common/usePosition';
import PhotoDestinations from './PhotoDestinations';
import PhotoReview from './PhotoReview';
import PhotoSource from './PhotoSource';

const StampedCameraScreen = ({
  navigation,
  route,
}: ScreenProps<'StampedCamera'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [capture, setCapture] = useState<Capture | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const guard = useLeaveGuard(capture !== null);
  const requestId = route.params?.requestId;
  // Keeps GPS running during the review, so that a retake has a fresh fix.
  useKeepGpsOn();

  if (!capture) {
    return (
      <PhotoSource
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        onCapture={setCapture}
      />
    );
  }

  const closeCamera = () => {
    guard.allowLeave();
    navigation.goBack();
  };
  const retakePhoto = () => {
    dispatch(discardPhoto(capture.photo.id));
    setCapture(null);
  };

  return (
    <>
      <PhotoReview photo={capture.photo} onRetake={retakePhoto}>
        {requestId ? (
          <ActionButton
            icon="check"
            label={t('photos.review.use')}
            onPress={() => {
              cameraResults.emit({requestId, result: capture.photo});
              closeCamera();
            }}
          />
        ) : (
          <PhotoDestinations
            capture={capture}
            onSaved={closeCamera}
            onNewRegistration={() => {
              guard.allowLeave();
              navigation.replace('RegistrationForm', capture);
            }}
          />
        )}
      </PhotoReview>
      {guard.isAsking && (
        <ConfirmationSheet
          isDestructive
          title={t('photos.review.discardTitle')}
          message={t('photos.review.discardMessage')}
          confirmLabel={t('photos.review.discard')}
          onConfirm={() => {
            dispatch(discardPhoto(capture.photo.id));
            guard.confirmLeave();
          }}
          onCancel={guard.cancelLeave}
        />
      )}
    </>
  );
};

export default StampedCameraScreen;
