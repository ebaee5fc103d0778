import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {Recording} from '../../models/recording';
import {KMH_PER_MPS} from '../../models/track';
import {SECOND_MS} from '../../utils/time';
import {tabularDigits, useAppTheme} from '../common/theme';
import {useCurrentTime} from '../common/useCurrentTime';
import {useFormatter} from '../common/useFormatter';
import {useIsCompactHeight} from '../common/useIsCompactHeight';

interface LiveFiguresProps {
  track: Recording['track'];
  speedMps: number | null;
}

const LiveFigures = ({track, speedMps}: LiveFiguresProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isCompact = useIsCompactHeight();
  const maxFigureScale = isCompact ? 1 : 1.3;
  const textStyle = [
    styles.text,
    tabularDigits,
    {color: useAppTheme().colors.onBrand},
  ];
  const elapsedTime = formatter.formatElapsedTime(
    useCurrentTime(SECOND_MS) - track.startedAt,
  );
  const figures = [
    [
      formatter.formatNumber(track.distanceM / 1000, 1),
      t('tracking.live.kilometres'),
    ],
    [
      speedMps === null ? '–' : formatter.formatNumber(speedMps * KMH_PER_MPS),
      t('tracking.live.speedUnit'),
    ],
    [
      formatter.formatNumber(track.pointCount),
      t('tracking.live.points', {count: track.pointCount}),
    ],
  ];

  return (
    <View>
      <Text
        variant="displayMedium"
        role="timer"
        aria-label={`${t('tracking.live.elapsedTime')} ${elapsedTime}`}
        maxFontSizeMultiplier={maxFigureScale}
        style={[textStyle, !isCompact && styles.largeTime]}>
        {elapsedTime}
      </Text>
      <View style={styles.row}>
        {figures.map(([value, unit]) => (
          <View
            key={unit}
            accessible
            aria-label={`${value} ${unit}`}
            style={styles.figure}>
            <Text
              variant="headlineSmall"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFigureScale}
              style={textStyle}>
              {value}
            </Text>
            <Text variant="bodyMedium" style={textStyle}>
              {unit}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  text: {textAlign: 'center'},
  largeTime: {fontSize: 56, lineHeight: 68},
  row: {flexDirection: 'row'},
  figure: {flex: 1},
});

export default LiveFigures;
