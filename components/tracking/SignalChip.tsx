import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_TRACK_ACCURACY_M} from '../../models/outlierFilter';
import type {PositionState} from '../../models/positionState';
import StatusChip from '../common/StatusChip';

interface SignalChipProps {
  position: PositionState;
}

/** Says why no points can be recorded, and renders nothing while they can. */
const SignalChip = ({position}: SignalChipProps) => {
  const {t} = useTranslation();

  if (
    position.status === 'fresh' &&
    position.fix.accuracyM <= MAX_TRACK_ACCURACY_M
  ) {
    return null;
  }
  const reason = position.status === 'fresh' ? 'inaccurate' : position.status;
  return (
    <View style={styles.chip}>
      <StatusChip
        icon="crosshairs-off"
        tone={reason === 'waiting' ? 'info' : 'warning'}
        label={t(`tracking.live.${reason}`)}
      />
    </View>
  );
};

const styles = StyleSheet.create({chip: {alignSelf: 'flex-start'}});

export default SignalChip;
