import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import IconAction from '../common/IconAction';
import SecondaryText from '../common/SecondaryText';
import {spacing, useAppTheme} from '../common/theme';
import MapCard from './MapCard';
import {useRouteSummary, type RouteSummaryInput} from './useRouteSummary';

interface RouteCardProps extends RouteSummaryInput {
  onEnd(): void;
}

const RouteCard = ({onEnd, ...summaryInput}: RouteCardProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {title, note, bearingDeg} = useRouteSummary(summaryInput);

  return (
    <MapCard style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="titleLarge">{title}</Text>
          <Text
            variant="labelMedium"
            numberOfLines={2}
            style={{color: colors.brandText}}>
            {summaryInput.route.destination.label}
          </Text>
        </View>
        <IconAction
          icon="close"
          label={t('navigator.route.end')}
          onPress={onEnd}
        />
      </View>
      {!!note && (
        <View style={[styles.row, styles.noteRow]}>
          {bearingDeg !== undefined && (
            <View
              style={{transform: [{rotate: `${Math.round(bearingDeg)}deg`}]}}>
              <Icon
                source="arrow-up-circle"
                size={32}
                color={colors.brandText}
              />
            </View>
          )}
          <SecondaryText style={styles.texts}>{note}</SecondaryText>
        </View>
      )}
    </MapCard>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md, paddingLeft: spacing.lg, gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  noteRow: {gap: spacing.sm, paddingRight: spacing.md},
  texts: {flex: 1},
});

export default RouteCard;
