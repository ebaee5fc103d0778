import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import SyncStateChip from '../../components/common/SyncStateChip';
import {radius, spacing, touchSize} from '../../components/common/theme';
import type {CapturedPhoto, Photo} from '../../models/photo';
import {STAMP_COLORS} from '../../models/photoStamp';
import PhotoThumbnail from './PhotoThumbnail';

export const PHOTO_COLUMN_COUNT = 3;

interface PhotoTileProps {
  /** The photos that the viewer pages through. */
  photos: (CapturedPhoto | Photo)[];
  index: number;
  columnCount?: number;
  onRemove?(photo: CapturedPhoto): void;
}

/** A cell of a photo grid. It opens the viewer. */
const PhotoTile = ({
  photos,
  index,
  columnCount = PHOTO_COLUMN_COUNT,
  onRemove,
}: PhotoTileProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const photo = photos[index];
  const number = index + 1;
  // Rounding up would wrap the last cell of a row.
  const widthPercent = Math.floor(1000 / columnCount) / 10;

  return (
    <View style={[styles.cell, {width: `${widthPercent}%`}]}>
      <Pressable
        role="button"
        aria-label={t('photos.numbered', {number, total: photos.length})}
        onPress={() => navigate('PhotoViewer', {photos, initialIndex: index})}
        style={({pressed}) => [styles.tile, pressed && styles.pressed]}>
        <PhotoThumbnail photoId={photo.id} />
        {'syncState' in photo && photo.syncState !== 'synced' && (
          <View style={styles.chip}>
            <SyncStateChip state={photo.syncState} />
          </View>
        )}
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t('photos.field.remove', {number})}
          onPress={() => onRemove(photo)}
          style={({pressed}) => [
            styles.removeButton,
            pressed && styles.pressed,
          ]}>
          <View style={styles.removeIcon}>
            <Icon source="close" size={20} color={STAMP_COLORS.text} />
          </View>
        </Pressable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {padding: spacing.xs},
  tile: {aspectRatio: 1, borderRadius: radius.control, overflow: 'hidden'},
  pressed: {opacity: 0.7},
  chip: {position: 'absolute', bottom: spacing.xs, alignSelf: 'center'},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: touchSize.minimum,
    height: touchSize.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: STAMP_COLORS.band,
  },
});

export default PhotoTile;
