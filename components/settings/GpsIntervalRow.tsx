import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {GPS_INTERVAL_RANGE_S} from '../../models/settings';
import ActionButton from '../common/ActionButton';
import IconAction from '../common/IconAction';
import ListRow from '../common/ListRow';
import SecondaryText from '../common/SecondaryText';
import Sheet from '../common/Sheet';
import {spacing, tabularDigits, useToneColors} from '../common/theme';

interface GpsIntervalRowProps {
  intervalS: number;
  onChange(intervalS: number): void;
}

const GpsIntervalRow = ({intervalS, onChange}: GpsIntervalRowProps) => {
  const {t} = useTranslation();
  const buttonColors = useToneColors('brand');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon="timer-marker-outline"
        title={t('settings.gpsInterval.title')}
        description={t('settings.gpsInterval.value', {seconds: intervalS})}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.gpsInterval.title')} onClose={closeSheet}>
          <SecondaryText variant="bodyLarge">
            {t('settings.gpsInterval.description')}
          </SecondaryText>
          <View style={styles.stepper}>
            <IconAction
              icon="minus"
              label={t('settings.gpsInterval.decrease')}
              isDisabled={intervalS <= GPS_INTERVAL_RANGE_S.min}
              onPress={() => onChange(intervalS - 1)}
              {...buttonColors}
            />
            <Text
              variant="displayMedium"
              aria-live="polite"
              style={[styles.value, tabularDigits]}>
              {t('settings.gpsInterval.seconds', {seconds: intervalS})}
            </Text>
            <IconAction
              icon="plus"
              label={t('settings.gpsInterval.increase')}
              isDisabled={intervalS >= GPS_INTERVAL_RANGE_S.max}
              onPress={() => onChange(intervalS + 1)}
              {...buttonColors}
            />
          </View>
          <ActionButton label={t('common.ok')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.md,
  },
  value: {minWidth: 144, textAlign: 'center'},
});

export default GpsIntervalRow;
