import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import MapButton from '../../components/map/MapButton';
import {getLastFix} from '../../models/positionState';
import {usePosition} from '../common/usePosition';
import RoadMap from '../map/RoadMap';
import {useRouteProgressLines} from './useRouteProgressLines';
import {useTrackLayer} from './useTrackLayer';

const FOLLOW_ZOOM = 14;

/** It follows the vehicle or fits the track, and so needs no gestures. */
const LiveMap = () => {
  const {t} = useTranslation();
  const fix = getLastFix(usePosition()) ?? undefined;
  const {lines: trackLines, markers} = useTrackLayer();
  const routeLines = useRouteProgressLines();
  const lines = useMemo(
    () => [...trackLines, ...routeLines],
    [routeLines, trackLines],
  );
  const [isFollowing, setIsFollowing] = useState(true);
  const target = useMemo(
    () =>
      isFollowing && fix
        ? {center: fix, zoom: FOLLOW_ZOOM}
        : {coordinates: lines.flatMap(line => line.coordinates)},
    [fix, isFollowing, lines],
  );

  return (
    <>
      <RoadMap
        isInteractive={false}
        target={target}
        ownPosition={fix}
        lines={lines}
        markers={markers}
      />
      {lines.length > 0 && (
        <View style={styles.button}>
          <MapButton
            icon={isFollowing ? 'arrow-expand-all' : 'crosshairs-gps'}
            label={t(
              isFollowing
                ? 'tracking.live.showWholeTrack'
                : 'tracking.live.follow',
            )}
            onPress={() => setIsFollowing(!isFollowing)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.sm, top: spacing.sm},
});

export default LiveMap;
