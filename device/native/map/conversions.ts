import type {Camera, LatLng, Region} from 'react-native-maps';
import {
  getRegion,
  TILE_SIZE_DP,
  type MapCamera,
  type MapSize,
} from '../../../models/mapCamera';
import type {Coordinate} from '../../../models/position';

export function toLatLng({lat, lon}: Coordinate): LatLng {
  return {latitude: lat, longitude: lon};
}

export function fromLatLng({latitude, longitude}: LatLng): Coordinate {
  return {lat: latitude, lon: longitude};
}

export function toGoogleCamera({center, zoom}: MapCamera): Camera {
  return {center: toLatLng(center), zoom, heading: 0, pitch: 0};
}

/** MapKit has no zoom levels, so on iOS a camera is passed as a region. */
export function toNativeRegion(camera: MapCamera, size: MapSize): Region {
  const {bounds} = getRegion(camera, size);
  return {
    ...toLatLng(camera.center),
    latitudeDelta: bounds.maxLat - bounds.minLat,
    longitudeDelta: bounds.maxLon - bounds.minLon,
  };
}

export function fromNativeRegion(region: Region, size: MapSize): MapCamera {
  const worldSizeDp = (size.width * 360) / region.longitudeDelta;
  return {
    center: fromLatLng(region),
    zoom: Math.log2(worldSizeDp / TILE_SIZE_DP),
  };
}
