import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo, useRef, useState} from 'react';
import {useClusterMarkers} from '../../components/registry/useClusterMarkers';
import {MAX_ZOOM, type MapRegion} from '../../models/mapCamera';
import type {MapMarker} from '../../models/mapOverlay';
import type {ObjectCluster} from '../../models/objectCluster';
import {getLastFix} from '../../models/positionState';
import {
  type ClusterScope,
  useObjectClustersQuery,
} from '../../redux/queries/objectQueries';
import {usePosition} from '../common/usePosition';
import RoadMap, {type RoadMapHandle, type RoadMapProps} from '../map/RoadMap';
import ClusterSheet from './ClusterSheet';
import OwnPositionButton from './OwnPositionButton';

const CLUSTER_ZOOM_STEP = 2;

interface ClusterMapProps extends Pick<RoadMapProps, 'target' | 'padding'> {
  scope: ClusterScope;
  /** Adds the scale and a button that moves to the user's position. */
  hasControls?: boolean;
  /** Drawn beside the objects, and never clustered. */
  otherMarkers?: MapMarker[];
  onObjectPress(objectId: string): void;
  onOtherMarkerPress?(markerId: string): void;
}

/** Objects on a map. A cluster zooms in, or lists its objects when it cannot split. */
const ClusterMap = ({
  scope,
  hasControls,
  otherMarkers,
  onObjectPress,
  onOtherMarkerPress,
  ...mapProps
}: ClusterMapProps) => {
  const map = useRef<RoadMapHandle>(null);
  const fix = getLastFix(usePosition());
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [listedCluster, setListedCluster] = useState<ObjectCluster | null>(
    null,
  );
  const {data: clusters} = useObjectClustersQuery(
    region ? {scope, region} : skipToken,
  );
  const clusterMarkers = useClusterMarkers(clusters);
  const markers = useMemo(
    () => [...(otherMarkers ?? []), ...clusterMarkers],
    [clusterMarkers, otherMarkers],
  );

  const openMarker = (markerId: string) => {
    const cluster = clusters?.find(({id}) => id === markerId);
    const zoom = (region?.zoom ?? MAX_ZOOM) + CLUSTER_ZOOM_STEP;
    if (!cluster) {
      onOtherMarkerPress?.(markerId);
    } else if (cluster.objectCount === 1) {
      onObjectPress(cluster.id);
    } else if (zoom > MAX_ZOOM) {
      setListedCluster(cluster);
    } else {
      map.current?.moveTo({center: {lat: cluster.lat, lon: cluster.lon}, zoom});
    }
  };

  return (
    <>
      <RoadMap
        {...mapProps}
        ref={map}
        showsScale={hasControls}
        markers={markers}
        ownPosition={fix}
        onRegionChange={setRegion}
        onMarkerPress={openMarker}
      />
      {hasControls && fix && (
        <OwnPositionButton onPress={() => map.current?.moveTo({center: fix})} />
      )}
      {listedCluster && (
        <ClusterSheet
          scope={scope}
          cluster={listedCluster}
          onSelect={onObjectPress}
          onClose={() => setListedCluster(null)}
        />
      )}
    </>
  );
};

export default ClusterMap;
