import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import MapButton from '../../components/map/MapButton';
import type {MapTarget} from '../../models/mapCamera';
import {getFreshFix} from '../../models/positionState';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import {useAppSelector} from '../../redux/hooks';
import {selectStoredAreaCorners} from '../../redux/slices/roadDataSlice';
import {useInitialFix, usePosition} from '../common/usePosition';
import RoadMap, {type RoadMapProps} from '../map/RoadMap';

interface PinMapProps extends Pick<
  RoadMapProps,
  'pin' | 'target' | 'circles' | 'onPinMove'
> {
  onUseOwnPosition(location: RecordLocation): void;
}

/** The last known fix when the map opens, or else the stored counties. */
function useInitialTarget(): MapTarget {
  const fix = useInitialFix();
  const areaCorners = useAppSelector(selectStoredAreaCorners);
  return fix ? {center: fix} : {coordinates: areaCorners};
}

/** A map with a draggable pin, and a button for the user's own position. */
const PinMap = ({target, onUseOwnPosition, ...mapProps}: PinMapProps) => {
  const {t} = useTranslation();
  const position = usePosition();
  const ownLocation = getFreshLocation(position);
  const initialTarget = useInitialTarget();

  return (
    <View style={styles.map}>
      <RoadMap
        {...mapProps}
        showsScale
        target={target ?? initialTarget}
        ownPosition={getFreshFix(position) ?? undefined}
      />
      {ownLocation && (
        <View style={styles.button}>
          <MapButton
            icon="crosshairs-gps"
            label={t('registrations.location.useOwn')}
            onPress={() => onUseOwnPosition(ownLocation)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1},
  button: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});

export default PinMap;
