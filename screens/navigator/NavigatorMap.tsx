import {useState} from 'react';
import {useIsLandscape} from '../../components/common/useIsLandscape';
import {
  STREET_ZOOM,
  type MapPadding,
  type MapRegion,
} from '../../models/mapCamera';
import type {Coordinate} from '../../models/position';
import {getLastFix} from '../../models/positionState';
import {usePosition} from '../common/usePosition';
import RoadMap from '../map/RoadMap';
import PointSheet from './PointSheet';
import {useCameraTarget} from './useCameraTarget';
import type {NavigatorCamera} from './useNavigatorCamera';
import {useNavigatorLayers} from './useNavigatorLayers';

const ZOOM_TOLERANCE = 0.3;
/** The part of the map that `PointSheet` covers in portrait. */
const SHEET_HEIGHT = 260;

interface NavigatorMapProps {
  camera: NavigatorCamera;
  padding: MapPadding;
}

const NavigatorMap = ({camera, padding}: NavigatorMapProps) => {
  const isLandscape = useIsLandscape();
  const position = usePosition();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [selectedPoint, setSelectedPoint] = useState<Coordinate>();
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
    <>
      <RoadMap
        {...layers}
        showsScale
        target={selectedPoint ? {center: selectedPoint} : target}
        padding={
          selectedPoint && !isLandscape
            ? {...padding, bottom: SHEET_HEIGHT}
            : padding
        }
        ownPosition={getLastFix(position)}
        pin={selectedPoint}
        onLongPress={setSelectedPoint}
        onUserPan={() => camera.setMode('free')}
        onRegionChange={updateRegion}
      />
      {selectedPoint && (
        <PointSheet
          coordinate={selectedPoint}
          onClose={() => setSelectedPoint(undefined)}
        />
      )}
    </>
  );
};

export default NavigatorMap;
