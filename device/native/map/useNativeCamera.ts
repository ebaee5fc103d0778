import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {Platform} from 'react-native';
import MapView from 'react-native-maps';
import type {MapViewProps as LibraryProps} from 'react-native-maps';
import {
  getRegion,
  MAX_ZOOM,
  MIN_ZOOM,
  resolveCamera,
  type MapCamera,
} from '../../../models/mapCamera';
import type {MapViewProps} from '../../MapView';
import {fromNativeRegion, toGoogleCamera, toNativeRegion} from './conversions';

const ANIMATION_DURATION_MS = 500;
/** A smaller change is rounding, which would accumulate in follow mode. */
const MIN_ZOOM_CHANGE = 0.02;
const IOS_CAMERA_RANGE_M = {
  minCenterCoordinateDistance: 200,
  maxCenterCoordinateDistance: 6_000_000,
};

/**
 * The props of react-native-maps that control and report its camera. The
 * camera is kept while `isMounted` is false.
 */
export function useNativeCamera(
  {ref, initialTarget, size, padding, onRegionChange}: MapViewProps,
  isMounted: boolean,
): LibraryProps & {ref: RefObject<MapView | null>} {
  const mapViewRef = useRef<MapView>(null);
  const [initialCamera, setInitialCamera] = useState(() =>
    resolveCamera(initialTarget, {size, padding}),
  );
  const cameraRef = useRef(initialCamera);
  const isReadyRef = useRef(false);

  useEffect(() => {
    if (!isMounted) {
      isReadyRef.current = false;
      setInitialCamera(cameraRef.current);
    }
  }, [isMounted]);

  const animateCamera = (camera: MapCamera, duration: number): void => {
    if (Platform.OS === 'android') {
      mapViewRef.current?.animateCamera(toGoogleCamera(camera), {duration});
    } else {
      mapViewRef.current?.animateToRegion(
        toNativeRegion(camera, size),
        duration,
      );
    }
  };

  useImperativeHandle(ref, () => ({
    moveTo: target => {
      const {zoom} = cameraRef.current;
      cameraRef.current = resolveCamera(target, {size, padding}, zoom);
      if (isReadyRef.current) {
        animateCamera(cameraRef.current, ANIMATION_DURATION_MS);
      }
    },
  }));

  return {
    ...(Platform.OS === 'android'
      ? {
          initialCamera: toGoogleCamera(initialCamera),
          minZoomLevel: MIN_ZOOM,
          maxZoomLevel: MAX_ZOOM,
        }
      : {
          initialRegion: toNativeRegion(initialCamera, size),
          cameraZoomRange: IOS_CAMERA_RANGE_M,
        }),
    ref: mapViewRef,
    onMapReady: () => {
      isReadyRef.current = true;
      // The native map ignores a command that arrives before this event.
      if (cameraRef.current !== initialCamera) {
        animateCamera(cameraRef.current, 0);
      }
      onRegionChange(getRegion(cameraRef.current, size));
    },
    onRegionChangeComplete: region => {
      if (!isReadyRef.current) {
        return;
      }
      const {center, zoom} = fromNativeRegion(region, size);
      const previousZoom = cameraRef.current.zoom;
      const hasZoomed = Math.abs(zoom - previousZoom) >= MIN_ZOOM_CHANGE;
      cameraRef.current = {center, zoom: hasZoomed ? zoom : previousZoom};
      onRegionChange(getRegion(cameraRef.current, size));
    },
  };
}
