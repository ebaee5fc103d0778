import {Fragment} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {
  Circle,
  UrlTile,
  type MapViewProps as LibraryProps,
} from 'react-native-maps';
import {NORWAY_CAMERA} from '../../models/mapCamera';
import type {MapViewProps} from '../MapView';
import {fromLatLng, toLatLng} from './map/conversions';
import NativeMarker from './map/NativeMarker';
import NativePolylines from './map/NativePolylines';
import {useNativeCamera} from './map/useNativeCamera';

const TILE_SIZE_PX = 512;
const MAX_SERVER_ZOOM = 20;
const BACKGROUND_RADIUS_M = 2_500_000;

/** Keeps the provider's logo visible, as its terms require. */
function getProviderProps({padding, size}: MapViewProps): LibraryProps {
  const bottom = Math.min(padding.bottom, size.height / 3);
  const insets = {top: 0, right: 0, bottom, left: 0};
  return Platform.OS === 'android'
    ? // Equal padding at the top leaves the centre of the camera unchanged.
      {mapType: 'none', mapPadding: {...insets, top: bottom}}
    : {legalLabelInsets: insets, appleLogoInsets: insets};
}

const NativeMapView = (props: MapViewProps) => {
  const {tiles, isInteractive, onPress, onLongPress, onUserPan} = props;
  // Android detaches a covered screen. On return the library restores outdated
  // polylines, or no tiles and overlays at all if the map was not yet ready.
  const isMounted = props.isVisible || Platform.OS !== 'android';
  const cameraProps = useNativeCamera(props, isMounted);

  if (!isMounted) {
    return null;
  }
  return (
    <MapView
      {...cameraProps}
      {...getProviderProps(props)}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      userInterfaceStyle={props.isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({nativeEvent}) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(fromLatLng(nativeEvent.coordinate));
        }
      }}
      onLongPress={event =>
        onLongPress?.(fromLatLng(event.nativeEvent.coordinate))
      }
      onPanDrag={onUserPan && (() => onUserPan())}>
      {/* A new theme needs new marker bitmaps, and its own URL and cache at once. */}
      <Fragment key={tiles.urlTemplate}>
        {/* Without a tile, Android shows a light grid, also in dark mode. */}
        {Platform.OS === 'android' && (
          <Circle
            center={toLatLng(NORWAY_CAMERA.center)}
            radius={BACKGROUND_RADIUS_M}
            fillColor={props.backgroundColor}
            strokeWidth={0}
            zIndex={0}
          />
        )}
        <UrlTile
          urlTemplate={tiles.urlTemplate}
          tileCachePath={tiles.cachePath}
          tileCacheMaxAge={tiles.cacheMaxAgeS}
          offlineMode={tiles.isOffline}
          tileSize={TILE_SIZE_PX}
          minimumZ={tiles.minZoom}
          maximumNativeZ={MAX_SERVER_ZOOM}
          shouldReplaceMapContent
          zIndex={1}
        />
        <NativePolylines polylines={props.polylines} />
        {props.circles.map(circle => (
          <Circle
            key={circle.id}
            center={toLatLng(circle.center)}
            radius={circle.radiusM}
            fillColor={circle.fillColor}
            strokeColor={circle.strokeColor}
            strokeWidth={circle.strokeWidthDp}
            zIndex={circle.zIndex}
          />
        ))}
        {props.markers.map(marker => (
          <NativeMarker
            key={`${marker.id}:${marker.contentKey}`}
            marker={marker}
          />
        ))}
      </Fragment>
    </MapView>
  );
};

export default NativeMapView;
