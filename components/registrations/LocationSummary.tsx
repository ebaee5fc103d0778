import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {formatCoordinate} from '../../models/geometry';
import {isLowAccuracy} from '../../models/positionState';
import type {RecordLocation} from '../../models/recordLocation';
import SecondaryText from '../common/SecondaryText';
import {tabularDigits, useAppTheme} from '../common/theme';
import {useFormatter} from '../common/useFormatter';

interface LocationSummaryProps {
  location: RecordLocation;
}

/** The road reference, the road's name and how the position was found. */
const LocationSummary = ({location}: LocationSummaryProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const formatter = useFormatter();
  const {roadRef, accuracyM} = location;
  const isUncertain = accuracyM !== null && isLowAccuracy({accuracyM});
  const source =
    accuracyM === null
      ? t('registrations.location.manual')
      : t(
          `registrations.location.${isUncertain ? 'lowAccuracy' : 'accuracy'}`,
          {
            distance: formatter.formatDistance(accuracyM),
          },
        );
  const name = roadRef ? roadRef.roadName : formatCoordinate(location);

  return (
    <View style={styles.summary}>
      <Text
        variant="titleMedium"
        style={[tabularDigits, isUncertain && {color: colors.secondaryText}]}>
        {roadRef?.label ?? t('photos.stamp.noReference')}
      </Text>
      <SecondaryText style={isUncertain && {color: colors.warning}}>
        {[name, source].filter(Boolean).join(' · ')}
      </SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flexGrow: 1, flexShrink: 1},
});

export default LocationSummary;
