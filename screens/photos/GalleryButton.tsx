import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import type {CapturedPhoto} from '../../models/photo';
import {pickGalleryPhotos} from '../../redux/actions/photoActions';
import {useAppDispatch} from '../../redux/hooks';

interface GalleryButtonProps {
  maxCount: number;
  /** Called with at least one photo. */
  onPick(photos: CapturedPhoto[]): void;
}

const GalleryButton = ({maxCount, onPick}: GalleryButtonProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isImporting, setIsImporting] = useState(false);

  const pickPhotos = async () => {
    setIsImporting(true);
    const photos = await dispatch(pickGalleryPhotos(maxCount));
    setIsImporting(false);
    if (photos.length > 0) {
      onPick(photos);
    }
  };

  return (
    <ActionButton
      variant="tonal"
      icon="image-outline"
      label={t('photos.field.gallery')}
      isLoading={isImporting}
      onPress={pickPhotos}
    />
  );
};

export default GalleryButton;
