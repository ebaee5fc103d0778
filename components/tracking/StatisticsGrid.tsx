import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {
  getAverageSpeedMps,
  getDurationMs,
  type Track,
} from '../../models/track';
import ContentCard from '../common/ContentCard';
import SecondaryText from '../common/SecondaryText';
import {spacing, tabularDigits, useAppTheme} from '../common/theme';
import {useFormatter} from '../common/useFormatter';
import {useTrackTexts} from './useTrackTexts';

const MIN_CELL_WIDTH = 92;

interface StatisticsGridProps {
  track: Track;
}

const StatisticsGrid = ({track}: StatisticsGridProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const formatter = useFormatter();
  const {formatSpeed} = useTrackTexts();
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  const cells = [
    [
      'distance',
      'map-marker-distance',
      formatter.formatDistance(track.distanceM),
    ],
    [
      'duration',
      'timer-outline',
      formatter.formatElapsedTime(getDurationMs(track)),
    ],
    ['points', 'vector-polyline', formatter.formatNumber(track.pointCount)],
    [
      'averageSpeed',
      'speedometer-medium',
      formatSpeed(getAverageSpeedMps(track)),
    ],
    ['topSpeed', 'speedometer', formatSpeed(track.maxSpeedMps)],
    ['gaps', 'crosshairs-off', formatter.formatNumber(track.gapCount)],
  ] as const;

  return (
    <ContentCard contentStyle={styles.grid}>
      {cells.map(([name, icon, value]) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`tracking.detail.${name}`)}: ${value}`}
          style={[styles.cell, {minWidth}]}>
          <Icon source={icon} size={20} color={colors.brandText} />
          <Text variant="titleMedium" style={tabularDigits}>
            {value}
          </Text>
          <SecondaryText>{t(`tracking.detail.${name}`)}</SecondaryText>
        </View>
      ))}
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  cell: {flexGrow: 1, flexBasis: '33%', alignItems: 'center'},
});

export default StatisticsGrid;
