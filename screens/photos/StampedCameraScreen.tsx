import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import type {ScreenProps} from '../common/ScreenProps';
import {useLeaveGuard} from '../common/useLeaveGuard';
import {useKeepGpsOn} from '../common/usePosition';
import PhotoDestinations from './PhotoDestinations';
import PhotoReview from './PhotoReview';
import PhotoSource from './PhotoSource';
import {usePhotoReview} from './usePhotoReview';

const StampedCameraScreen = ({
  navigation,
  route,
}: ScreenProps<'StampedCamera'>) => {
  const {t} = useTranslation();
  const requestId = route.params?.requestId;
  const {review, startReview, releasePhoto, endReview} =
    usePhotoReview(requestId);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const guard = useLeaveGuard(review !== null);
  // Keeps GPS running during the review, so that a retake has a fresh fix.
  useKeepGpsOn();

  if (!review) {
    return (
      <PhotoSource
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        onCapture={startReview}
      />
    );
  }

  const closeCamera = () => {
    guard.allowLeave();
    navigation.goBack();
  };
  const retakePhoto = () => {
    releasePhoto(review);
    endReview();
  };

  return (
    <>
      <PhotoReview photo={review.photo} onRetake={retakePhoto}>
        {requestId ? (
          <ActionButton
            icon="check"
            label={t('photos.review.use')}
            onPress={closeCamera}
          />
        ) : (
          <PhotoDestinations
            capture={review}
            onSaved={closeCamera}
            onNewRegistration={() => {
              guard.allowLeave();
              navigation.replace('RegistrationForm', {
                photoDraft: review.draft,
              });
            }}
          />
        )}
      </PhotoReview>
      {guard.needsConfirmation && (
        <ConfirmationSheet
          isDestructive
          title={t('photos.review.discardTitle')}
          message={t('photos.review.discardMessage')}
          confirmLabel={t('photos.review.discard')}
          onConfirm={() => {
            releasePhoto(review);
            guard.confirmLeave();
          }}
          onCancel={guard.cancelLeave}
        />
      )}
    </>
  );
};

export default StampedCameraScreen;
