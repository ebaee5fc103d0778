import {Fragment, memo} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polyline} from 'react-native-maps';
import type {PolylineOverlay} from '../../MapView';
import {toLatLng} from './conversions';

interface NativePolylinesProps {
  polylines: readonly PolylineOverlay[];
}

/** Android reads a dash pattern in pixels. */
function toPatternUnits(lengthDp: number): number {
  return Platform.OS === 'android' ? lengthDp * PixelRatio.get() : lengthDp;
}

const NativePolyline = memo((polyline: PolylineOverlay) => (
  <Polyline
    coordinates={polyline.coordinates.map(toLatLng)}
    strokeColor={polyline.color}
    strokeWidth={polyline.widthDp}
    lineDashPattern={polyline.dashPatternDp?.map(toPatternUnits)}
    // With round caps, Android draws dots instead of dashes.
    lineCap={polyline.dashPatternDp ? 'butt' : 'round'}
    zIndex={polyline.zIndex}
  />
));

/**
 * MapKit ignores `zIndex` and draws the newest overlay on top, so on iOS a
 * layer is mounted again when the layers below it change.
 */
function getLayerKey(
  polylines: readonly PolylineOverlay[],
  zIndex: number,
): string {
  const lowerLines =
    Platform.OS === 'ios' ? polylines.filter(line => line.zIndex < zIndex) : [];
  const lowerKeys = lowerLines.map(
    line => `${line.id}:${line.coordinates.length}:${line.widthDp}`,
  );
  return [zIndex, ...lowerKeys].join();
}

const NativePolylines = ({polylines}: NativePolylinesProps) =>
  [...new Set(polylines.map(line => line.zIndex))]
    .sort((first, second) => first - second)
    .map(zIndex => (
      <Fragment key={getLayerKey(polylines, zIndex)}>
        {polylines
          .filter(line => line.zIndex === zIndex)
          .map(line => (
            // Android cannot remove the dash pattern of a mounted polyline.
            <NativePolyline
              key={`${line.id}:${line.dashPatternDp}`}
              {...line}
            />
          ))}
      </Fragment>
    ));

export default memo(NativePolylines);
