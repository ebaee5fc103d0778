import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import SecondaryText from '../../components/common/SecondaryText';
import {spacing} from '../../components/common/theme';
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
        onClose={navigation.goBack}>
        <PhotoActions photoId={photo.id} />
      </DarkHeader>
      <PhotoPager
        photos={photos}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
      />
      <SecondaryText style={styles.caption}>
        {captionParts.filter(Boolean).join(' · ')}
      </SecondaryText>
    </DarkLayout>
  );
};

const styles = StyleSheet.create({
  caption: {padding: spacing.md, textAlign: 'center'},
});

export default PhotoViewerScreen;
