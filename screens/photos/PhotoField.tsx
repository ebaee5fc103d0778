import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import InlineAlert from '../../components/common/InlineAlert';
import SectionTitle from '../../components/common/SectionTitle';
import {spacing} from '../../components/common/theme';
import {LIMITS} from '../../models/limits';
import type {CapturedPhoto} from '../../models/photo';
import {useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {cameraResults, useScreenResult} from '../common/screenResults';
import {useKeepGpsOn} from '../common/usePosition';
import GalleryButton from './GalleryButton';
import PhotoGrid from './PhotoGrid';

interface PhotoFieldProps {
  photos: CapturedPhoto[];
  onChange(photos: CapturedPhoto[]): void;
}

/** A form's photos: from the stamped camera, or from the gallery if it is denied. */
const PhotoField = ({photos, onChange}: PhotoFieldProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isCameraBlocked =
    useAppSelector(selectPermissions).camera === 'blocked';
  const requestId = useScreenResult(cameraResults, ({photo, isDiscarded}) =>
    onChange(
      isDiscarded
        ? photos.filter(({id}) => id !== photo.id)
        : [...photos, photo],
    ),
  );
  const [photoToRemove, setPhotoToRemove] = useState<CapturedPhoto | null>(
    null,
  );
  const max = LIMITS.photosPerRegistration;
  const canAddPhoto = photos.length < max;
  // A quick shot would otherwise be stamped before GPS has started.
  useKeepGpsOn();

  const removePhoto = () => {
    onChange(photos.filter(photo => photo.id !== photoToRemove?.id));
    setPhotoToRemove(null);
  };

  return (
    <View style={styles.field}>
      <SectionTitle
        title={t('photos.field.title', {count: photos.length, max})}
      />
      <PhotoGrid photos={photos} onRemove={setPhotoToRemove} />
      {canAddPhoto && isCameraBlocked && (
        <>
          <GalleryButton
            maxCount={max - photos.length}
            onPick={picked => onChange([...photos, ...picked])}
          />
          <InlineAlert
            tone="neutral"
            icon="camera-off-outline"
            message={t('photos.field.galleryHint')}
          />
        </>
      )}
      {canAddPhoto && !isCameraBlocked && (
        <ActionButton
          variant="tonal"
          icon="camera-plus"
          label={t('photos.field.take')}
          onPress={() => navigate('StampedCamera', {requestId})}
        />
      )}
      {photoToRemove && (
        <ConfirmationSheet
          isDestructive
          title={t('photos.field.removeTitle')}
          message={t('photos.field.removeMessage')}
          confirmLabel={t('photos.field.removeConfirm')}
          onConfirm={removePhoto}
          onCancel={() => setPhotoToRemove(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});

export default PhotoField;
