import {StyleSheet, View} from 'react-native';
import {MAX_CONTENT_WIDTH, spacing} from '../../components/common/theme';
import type {CapturedPhoto} from '../../models/photo';
import PhotoTile from './PhotoTile';

interface PhotoGridProps {
  photos: CapturedPhoto[];
  onRemove?(photo: CapturedPhoto): void;
}

const PhotoGrid = ({photos, onRemove}: PhotoGridProps) =>
  photos.length > 0 && (
    <View style={styles.grid}>
      {photos.map(({id}, index) => (
        <PhotoTile key={id} photos={photos} index={index} onRemove={onRemove} />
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
