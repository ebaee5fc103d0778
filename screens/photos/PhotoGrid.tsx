import {StyleSheet, View} from 'react-native';
import {MAX_CONTENT_WIDTH, spacing} from '../../components/common/theme';
import type {CapturedPhoto} from '../../models/photo';
import PhotoTile from './PhotoTile';

interface PhotoGridProps {
  photos: CapturedPhoto[];
  columnCount?: number;
  onRemove?(photo: CapturedPhoto): void;
}

const PhotoGrid = ({photos, ...tileProps}: PhotoGridProps) =>
  photos.length > 0 && (
    <View style={styles.grid}>
      {photos.map(({id}, index) => (
        <PhotoTile key={id} photos={photos} index={index} {...tileProps} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  grid: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.xs,
  },
});

export default PhotoGrid;
