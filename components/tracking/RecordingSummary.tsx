import {StyleSheet, View} from 'react-native';
import type {Recording} from '../../models/recording';
import {SECOND_MS} from '../../utils/time';
import ListRow from '../common/ListRow';
import {radius, useAppTheme} from '../common/theme';
import {useCurrentTime} from '../common/useCurrentTime';
import {useTrackTexts} from './useTrackTexts';

interface RecordingSummaryProps {
  track: Recording['track'];
}

const RecordingSummary = ({track}: RecordingSummaryProps) => {
  const {colors} = useAppTheme();
  const {formatProgress} = useTrackTexts();
  const elapsedMs = useCurrentTime(SECOND_MS) - track.startedAt;

  return (
    <View style={[styles.summary, {backgroundColor: colors.page}]}>
      <ListRow
        icon="record-circle"
        tone="error"
        title={track.name}
        description={formatProgress(elapsedMs, track.distanceM)}
      />
    </View>
  );
};

const styles = StyleSheet.create({summary: {borderRadius: radius.card}});

export default RecordingSummary;
