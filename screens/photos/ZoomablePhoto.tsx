import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {fitContainer} from 'react-native-zoom-toolkit';
import InlineAlert from '../../components/common/InlineAlert';
import {darkTheme, spacing} from '../../components/common/theme';
import type {CapturedPhoto, ImageSize} from '../../models/photo';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import {usePhotoUri} from './usePhotoUri';

interface ZoomablePhotoProps {
  photo: CapturedPhoto;
  areaSize: ImageSize;
}

/** A page of `PhotoPager`. It shows the thumbnail until the full image is there. */
const ZoomablePhoto = ({photo, areaSize}: ZoomablePhotoProps) => {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const image = usePhotoUri(photo.id, 'image');
  const thumbnail = usePhotoUri(photo.id, 'thumbnail');
  const uri = image.uri ?? thumbnail.uri;

  return (
    <View
      style={[
        styles.frame,
        fitContainer(photo.width / photo.height, areaSize),
      ]}>
      {!!uri && (
        <Image
          accessible
          role="img"
          aria-label={photo.stampText || t('photos.fromGallery')}
          source={{uri}}
          // Android would otherwise decode at the view's size, which blurs the zoom.
          resizeMethod="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {image.hasFailed ? (
        <InlineAlert
          tone="warning"
          icon="cloud-off-outline"
          message={t(
            isOnline ? 'photos.viewer.failed' : 'photos.viewer.offline',
          )}
        />
      ) : (
        !image.uri && (
          <ActivityIndicator
            style={styles.spinner}
            size="large"
            aria-label={t('common.loading')}
          />
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  spinner: {flex: 1},
  frame: {
    padding: spacing.lg,
    backgroundColor: darkTheme.colors.card,
  },
});

export default ZoomablePhoto;
