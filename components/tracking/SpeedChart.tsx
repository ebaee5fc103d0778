import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {CHART_AXIS_WIDTH} from '../../device/LineChart';
import {
  getDurationMs,
  getEndTime,
  KMH_PER_MPS,
  type Track,
} from '../../models/track';
import {fillMissingSpeeds, type TrackDetail} from '../../models/trackDetail';
import ContentCard from '../common/ContentCard';
import {useDependencies} from '../common/DependenciesContext';
import SecondaryText from '../common/SecondaryText';
import {fontFamily, spacing, tabularDigits, useAppTheme} from '../common/theme';
import {useFormatter} from '../common/useFormatter';

const HEIGHT = 120;
const INITIAL_WIDTH = 280;
const AXIS_STEP_KMH = 20;

interface SpeedChartProps {
  track: Track;
  detail: TrackDetail;
}

const SpeedChart = ({track, detail}: SpeedChartProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {LineChart} = useDependencies().components;
  const formatter = useFormatter();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const speedsKmh = fillMissingSpeeds(detail.speedsMps).map(
    speed => speed * KMH_PER_MPS,
  );
  const durationMs = getDurationMs(track);
  const widthPerMs = (width - CHART_AXIS_WIDTH) / durationMs;
  const times = [
    track.startedAt,
    track.startedAt + durationMs / 2,
    getEndTime(track),
  ].map(time => formatter.formatTime(time));

  return (
    <ContentCard contentStyle={styles.card}>
      <Text variant="titleSmall">{t('tracking.detail.speedTitle')}</Text>
      <View
        accessible
        role="img"
        aria-label={t('tracking.detail.speedChart', {
          start: times[0],
          end: times[2],
        })}
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        <LineChart
          values={speedsKmh}
          maxValue={
            Math.ceil(Math.max(1, ...speedsKmh) / AXIS_STEP_KMH) * AXIS_STEP_KMH
          }
          width={width}
          height={HEIGHT}
          lineColor={colors.brandText}
          gridColor={colors.divider}
          labelColor={colors.secondaryText}
          labelFontFamily={fontFamily.regular}
        />
        {/* No speed is known in a gap, so a band covers the line there. */}
        {detail.legs
          .filter(leg => leg.isGap)
          .map(gap => (
            <View
              key={gap.firstSeq}
              style={[
                styles.gap,
                {
                  left:
                    CHART_AXIS_WIDTH +
                    (gap.startedAt - track.startedAt) * widthPerMs,
                  width: (gap.endedAt - gap.startedAt) * widthPerMs,
                  backgroundColor: colors.neutralContainer,
                },
              ]}
            />
          ))}
      </View>
      <View style={styles.times}>
        {times.map((time, index) => (
          <SecondaryText key={index} style={tabularDigits}>
            {time}
          </SecondaryText>
        ))}
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  gap: {position: 'absolute', top: spacing.sm, bottom: spacing.sm},
  times: {
    marginLeft: CHART_AXIS_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});

export default SpeedChart;
