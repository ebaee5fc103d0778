import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import InlineAlert from '../../components/common/InlineAlert';
import SecondaryText from '../../components/common/SecondaryText';
import {spacing, tabularDigits} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import SpeedChart from '../../components/tracking/SpeedChart';
import StatisticsGrid from '../../components/tracking/StatisticsGrid';
import TrackStateChip from '../../components/tracking/TrackStateChip';
import {useTrackTexts} from '../../components/tracking/useTrackTexts';
import {getEndTime, type Track} from '../../models/track';
import type {TrackDetail} from '../../models/trackDetail';
import TrackFacts from './TrackFacts';
import TrackNotices from './TrackNotices';

interface TrackOverviewProps {
  track: Track;
  detail: TrackDetail | undefined;
}

const TrackOverview = ({track, detail}: TrackOverviewProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {formatTimeSpan} = useTrackTexts();
  const {startedAt} = track;
  const endedAt = getEndTime(track);
  const days = isSameDay(startedAt, endedAt)
    ? formatter.formatLongDate(startedAt)
    : `${formatter.formatDate(startedAt)} – ${formatter.formatDate(endedAt)}`;

  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <View>
          <Text variant="titleLarge" style={tabularDigits}>
            {formatTimeSpan(startedAt, endedAt)}
          </Text>
          <SecondaryText>{days}</SecondaryText>
        </View>
        <TrackStateChip track={track} />
      </View>
      <TrackNotices track={track} />
      <StatisticsGrid track={track} />
      {track.gapDistanceM > 0 && (
        <InlineAlert
          tone="neutral"
          icon="information-outline"
          message={t('tracking.detail.gapNote', {
            distance: formatter.formatDistance(track.gapDistanceM),
          })}
        />
      )}
      {detail && detail.speedsMps.length > 1 && track.pointCount > 1 && (
        <SpeedChart track={track} detail={detail} />
      )}
      <TrackFacts track={track} />
    </View>
  );
};

const styles = StyleSheet.create({
  overview: {gap: spacing.md},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
});

export default TrackOverview;
