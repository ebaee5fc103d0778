import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {getEndTime, type Track} from '../../models/track';
import ContentCard from '../common/ContentCard';
import IconBadge from '../common/IconBadge';
import SecondaryText from '../common/SecondaryText';
import {spacing, tabularDigits, useAppTheme} from '../common/theme';
import {useFormatter} from '../common/useFormatter';
import {ICON_BY_ACTIVITY} from './activityIcons';
import TrackStateChip from './TrackStateChip';
import {useTrackTexts} from './useTrackTexts';

interface TrackCardProps {
  track: Track;
  onPress(): void;
}

const TrackCard = ({track, onPress}: TrackCardProps) => {
  const {colors} = useAppTheme();
  const texts = useTrackTexts();
  const distance = useFormatter().formatDistance(track.distanceM);

  return (
    <ContentCard onPress={onPress} contentStyle={styles.card}>
      <IconBadge icon={ICON_BY_ACTIVITY[track.activity]} size={48} />
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={2}>
          {track.name}
        </Text>
        <SecondaryText numberOfLines={1}>
          {texts.formatWork(track)}
        </SecondaryText>
        <View style={styles.footer}>
          <Text
            variant="titleSmall"
            style={[tabularDigits, {color: colors.brandText}]}>
            {`${texts.formatTimeSpan(track.startedAt, getEndTime(track))} · ${distance}`}
          </Text>
          <TrackStateChip track={track} />
        </View>
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    gap: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  texts: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default TrackCard;
