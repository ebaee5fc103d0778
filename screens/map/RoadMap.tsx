import {useIsFocused} from '@react-navigation/native';
import {useImperativeHandle, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {useDependencies} from '../../components/common/DependenciesContext';
import {useAppTheme} from '../../components/common/theme';
import MapFooter from '../../components/map/MapFooter';
import type {MapViewHandle} from '../../device/MapView';
import type {
  MapPadding,
  MapRegion,
  MapSize,
  MapTarget,
} from '../../models/mapCamera';
import type {Coordinate} from '../../models/position';
import {useBaseMap} from './useBaseMap';
import {useMapTarget} from './useMapTarget';
import {useOverlays, type MapContent} from './useOverlays';

export type RoadMapHandle = MapViewHandle;

export interface RoadMapProps extends MapContent {
  ref?: Ref<RoadMapHandle>;
  /** The map moves here whenever the value changes. */
  target?: MapTarget;
  padding?: Partial<MapPadding>;
  isInteractive?: boolean;
  showsScale?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onUserPan?: () => void;
  onRegionChange?: (region: MapRegion) => void;
}

const NO_PADDING: MapPadding = {top: 0, right: 0, bottom: 0, left: 0};

/** The map of every screen. It fills its parent. */
const RoadMap = ({ref, isInteractive = true, ...props}: RoadMapProps) => {
  const {t} = useTranslation();
  const {MapView} = useDependencies().components;
  const {mapColors, dark} = useAppTheme();
  const isFocused = useIsFocused();
  // The window is the estimate until the first layout.
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const [region, setRegion] = useState<MapRegion | null>(null);
  const padding = {...NO_PADDING, ...props.padding};
  const {mapViewRef, initialTarget, moveTo, releaseTarget} = useMapTarget(
    props.target,
    {size, padding},
  );
  const {tiles, storedMap} = useBaseMap(region, size);
  const overlays = useOverlays(props, storedMap, region, moveTo);
  useImperativeHandle(ref, () => ({moveTo}));

  const handleLayout = ({nativeEvent}: LayoutChangeEvent): void => {
    const {width, height} = nativeEvent.layout;
    // A hidden screen has no size.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  };

  return (
    <View
      style={[
        styles.map,
        {backgroundColor: mapColors.land},
        !isInteractive && styles.static,
      ]}
      onLayout={handleLayout}>
      <MapView
        {...overlays}
        ref={mapViewRef}
        accessibilityLabel={t('map.label')}
        initialTarget={initialTarget}
        size={size}
        padding={padding}
        isDark={dark}
        isInteractive={isInteractive}
        isVisible={isFocused}
        backgroundColor={mapColors.land}
        tiles={tiles}
        onPress={coordinate => {
          props.onPinMove?.(coordinate);
          props.onPress?.(coordinate);
        }}
        onLongPress={props.onLongPress}
        onUserPan={() => {
          releaseTarget();
          props.onUserPan?.();
        }}
        onRegionChange={nextRegion => {
          setRegion(nextRegion);
          props.onRegionChange?.(nextRegion);
        }}
      />
      <MapFooter
        padding={padding}
        scaleCamera={props.showsScale ? region : null}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
  static: {pointerEvents: 'none'},
});

export default RoadMap;
