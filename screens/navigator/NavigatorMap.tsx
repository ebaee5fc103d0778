import {useState} from 'react';
import {
  STREET_ZOOM,
  type MapPadding,
  type MapRegion,
} from '../../models/mapCamera';
import type {Coordinate} from '../../models/position';
import {getLastFix} from '../../models/positionState';
import {usePosition} from '../common/usePosition';
import RoadMap from '../map/RoadMap';
import {useCameraTarget} from './useCameraTarget';
import type {NavigatorCamera} from './useNavigatorCamera';
import {useNavigatorLayers} from './useNavigatorLayers';

const ZOOM_TOLERANCE = 0.3;

interface NavigatorMapProps {
  camera: NavigatorCamera;
  padding: MapPadding;
  selectedPoint: Coordinate | undefined;
  onSelectPoint(coordinate: Coordinate): void;
}

const NavigatorMap = ({
  camera,
  padding,
  selectedPoint,
  onSelectPoint,
}: NavigatorMapProps) => {
  const position = usePosition();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const target = useCameraTarget(camera, position);
  const layers = useNavigatorLayers(region);

  const updateRegion = (nextRegion: MapRegion) => {
    setRegion(nextRegion);
    if (
      camera.mode === 'recentre' &&
      Math.abs(nextRegion.zoom - STREET_ZOOM) < ZOOM_TOLERANCE
    ) {
      camera.setMode('follow');
    }
  };

  return (
    <RoadMap
      {...layers}
      showsScale
      target={selectedPoint ? {center: selectedPoint} : target}
      padding={padding}
      ownPosition={getLastFix(position)}
      pin={selectedPoint}
      onLongPress={onSelectPoint}
      onUserPan={() => camera.setMode('free')}
      onRegionChange={updateRegion}
    />
  );
};

export default NavigatorMap;
