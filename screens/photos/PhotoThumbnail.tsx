import {Image, StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {useAppTheme} from '../../components/common/theme';
import {usePhotoUri} from './usePhotoUri';

interface PhotoThumbnailProps {
  photoId: string;
}

/** Fills its parent. */
const PhotoThumbnail = ({photoId}: PhotoThumbnailProps) => {
  const {colors} = useAppTheme();
  const {uri, hasFailed} = usePhotoUri(photoId, 'thumbnail');

  return (
    <View style={[styles.frame, {backgroundColor: colors.neutralContainer}]}>
      {uri ? (
        <Image testID="photo-thumbnail" source={{uri}} style={styles.image} />
      ) : (
        hasFailed && (
          <Icon source="cloud-off-outline" size={28} color={colors.outline} />
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // Crops the stamp, which is illegible at this size.
  image: {position: 'absolute', top: 0, width: '100%', height: '125%'},
});

export default PhotoThumbnail;
