import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gallery} from 'react-native-zoom-toolkit';
import {spacing} from '../../components/common/theme';
import {useLayoutSize} from '../../components/photos/useLayoutSize';
import type {CapturedPhoto} from '../../models/photo';
import ZoomablePhoto from './ZoomablePhoto';

const MAX_SCALE = 5;

interface PhotoPagerProps {
  photos: CapturedPhoto[];
  initialIndex?: number;
  onIndexChange?(index: number): void;
}

/** Swipes between photos, and zooms on a pinch or a double tap. */
const PhotoPager = ({photos, initialIndex, onIndexChange}: PhotoPagerProps) => {
  const [areaSize, handleLayout] = useLayoutSize();
  const renderPhoto = useCallback(
    (photo: CapturedPhoto) => (
      <ZoomablePhoto photo={photo} areaSize={areaSize} />
    ),
    [areaSize],
  );

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <Gallery
        data={photos}
        keyExtractor={photo => photo.id}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        onIndexChange={onIndexChange}
        maxScale={MAX_SCALE}
        windowSize={3}
        gap={spacing.lg}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1, overflow: 'hidden'},
});

// Gallery resets its zoom on each render, and a sync renders the viewer.
export default memo(PhotoPager);
