import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../components/common/useFormatter';
import DarkHeader from '../../components/photos/DarkHeader';
import DarkLayout from '../../components/photos/DarkLayout';
import {usePhotoQuery} from '../../redux/queries/photoQueries';
import type {ScreenProps} from '../common/ScreenProps';
import PhotoActions from './PhotoActions';
import PhotoPager from './PhotoPager';

const PhotoViewerScreen = ({navigation, route}: ScreenProps<'PhotoViewer'>) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {photos, initialIndex} = route.params;
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const captionParts = [
    usePhotoQuery(photo.id).currentData?.createdByName,
    formatter.formatDateTime(photo.takenAt),
    !photo.stampText && t('photos.fromGallery'),
  ];

  return (
    <DarkLayout>
      <DarkHeader
        title={t('photos.numbered', {number: index + 1, total: photos.length})}
        subtitle={captionParts.filter(Boolean).join(' · ')}
        onClose={navigation.goBack}>
        <PhotoActions photoId={photo.id} />
      </DarkHeader>
      <PhotoPager
        photos={photos}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
      />
    </DarkLayout>
  );
};

export default PhotoViewerScreen;
