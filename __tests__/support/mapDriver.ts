import {act, screen} from '@testing-library/react-native';
import {FAKE_MAP_TEST_ID} from '../../dev/standIns/FakeMapView';
import type {MapViewProps} from '../../device/MapView';
import type {MapCamera} from '../../models/mapCamera';
import type {Coordinate} from '../../models/position';

interface FakeMapProps extends MapViewProps {
  camera: MapCamera;
  onCameraChange(camera: MapCamera): void;
}

/** The overlays and camera of the topmost visible map. */
export function getMapProps(): FakeMapProps {
  return screen.getAllByTestId(FAKE_MAP_TEST_ID).at(-1)?.props as FakeMapProps;
}

export async function pressMap(coordinate: Coordinate) {
  await act(async () => getMapProps().onPress?.(coordinate));
}

export async function longPressMap(coordinate: Coordinate) {
  await act(async () => getMapProps().onLongPress?.(coordinate));
}

export async function dragPin(coordinate: Coordinate) {
  const pin = getMapProps().markers.find(marker => marker.onDragEnd);
  if (!pin) {
    throw new Error('The map has no draggable marker');
  }
  await act(async () => pin.onDragEnd?.(coordinate));
}

export async function panMap(center: Coordinate, zoom?: number) {
  await act(async () => getMapProps().onUserPan?.());
  const {camera, onCameraChange} = getMapProps();
  await act(async () => onCameraChange({center, zoom: zoom ?? camera.zoom}));
}
