import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import MapButton from '../../components/map/MapButton';
import {getFreshFix, getLastFix} from '../../models/positionState';
import {
  getFreshLocation,
  type RecordLocation,
} from '../../models/recordLocation';
import RoadMap, {type RoadMapProps} from '../map/RoadMap';
import {usePosition} from '../navigator/usePosition';

interface PinMapProps extends Pick<
  RoadMapProps,
  'pin' | 'target' | 'circles' | 'onPinMove'
> {
  onUseOwnPosition(location: RecordLocation): void;
}

/** A map with a draggable pin. Without `target`, it opens at the last known fix. */
const PinMap = ({target, onUseOwnPosition, ...mapProps}: PinMapProps) => {
  const {t} = useTranslation();
  const position = usePosition();
  const ownLocation = getFreshLocation(position);
  const [initialFix] = useState(getLastFix(position));

  return (
    <View style={styles.map}>
      <RoadMap
        {...mapProps}
        showsScale
        target={target ?? (initialFix ? {center: initialFix} : undefined)}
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
