import {StyleSheet, View} from 'react-native';
import {spacing} from '../../components/common/theme';
import SignalChip from '../../components/tracking/SignalChip';
import StatusBanners from '../common/StatusBanners';
import {usePosition} from '../common/usePosition';
import RouteProgressChip from './RouteProgressChip';

const LiveBanners = () => (
  <View style={styles.row}>
    <View style={styles.pills}>
      <StatusBanners shape="pill" />
    </View>
    <SignalChip position={usePosition()} />
    <RouteProgressChip />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  pills: {maxWidth: '100%'},
});

export default LiveBanners;
