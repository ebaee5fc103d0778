import {useMemo} from 'react';
import {getKindIcon} from '../../components/registry/kindIcons';
import type {MapMarker} from '../../models/mapOverlay';
import {getLastFix} from '../../models/positionState';
import type {ObjectSummary} from '../../models/registryObject';
import {usePosition} from '../common/usePosition';
import RoadMap from '../map/RoadMap';

interface ObjectMapProps {
  object: ObjectSummary;
  bottomPadding: number;
}

const ObjectMap = ({
  object: {id, kind, name, lat, lon},
  bottomPadding,
}: ObjectMapProps) => {
  const markers = useMemo<MapMarker[]>(
    () => [
      {
        id,
        coordinate: {lat, lon},
        label: name,
        icon: getKindIcon(kind),
        tone: 'info',
        isSelected: true,
      },
    ],
    [id, kind, lat, lon, name],
  );
  return (
    <RoadMap
      target={{center: {lat, lon}}}
      padding={{bottom: bottomPadding}}
      markers={markers}
      ownPosition={getLastFix(usePosition())}
    />
  );
};

export default ObjectMap;
