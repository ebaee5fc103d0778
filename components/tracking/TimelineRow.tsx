import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDrivenRange, getRangeLengthM} from '../../models/drivenRange';
import type {TimelineEntry} from '../../models/trackDetail';
import ListRow from '../common/ListRow';
import {radius, useAppTheme} from '../common/theme';
import {useFormatter} from '../common/useFormatter';
import {useTrackTexts} from './useTrackTexts';

interface TimelineRowProps {
  entry: TimelineEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** A driven range or a gap. Consecutive rows form one card. */
const TimelineRow = ({entry, isFirst, isLast}: TimelineRowProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const timeSpan = useTrackTexts().formatTimeSpan(
    entry.startedAt,
    entry.endedAt,
  );
  const isRange = 'stretchLabel' in entry;
  const distance = useFormatter().formatDistance(
    isRange ? getRangeLengthM(entry) : entry.distanceM,
  );

  return (
    <View
      style={[
        {backgroundColor: colors.card},
        isFirst ? styles.first : styles.following,
        isLast && styles.last,
      ]}>
      <ListRow
        icon={isRange ? 'road-variant' : 'crosshairs-off'}
        tone={isRange ? 'brand' : 'neutral'}
        title={isRange ? formatDrivenRange(entry) : t('tracking.live.stale')}
        description={`${timeSpan} · ${distance}`}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  following: {marginTop: 1},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});

export default TimelineRow;
