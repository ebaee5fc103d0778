import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import {
  REGISTRATION_TYPES,
  type RegistrationType,
} from '../../models/registration';
import {radius, shadow, spacing, useAppTheme} from '../common/theme';
import {APPEARANCE_BY_TYPE} from './typeAppearance';

interface TypeSelectorProps {
  selectedType: RegistrationType;
  onSelect(type: RegistrationType): void;
}

const TypeSelector = ({selectedType, onSelect}: TypeSelectorProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={t('registrations.form.type')}
      style={styles.row}>
      {REGISTRATION_TYPES.map(type => {
        const isSelected = type === selectedType;
        const color = isSelected ? colors.onBrand : colors.text;
        const backgroundColor = isSelected ? colors.action : colors.card;
        return (
          <TouchableRipple
            key={type}
            borderless
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`registrations.types.${type}`)}
            onPress={() => onSelect(type)}
            style={[styles.tile, {backgroundColor}]}>
            <View style={styles.content}>
              <Icon
                source={APPEARANCE_BY_TYPE[type].icon}
                size={26}
                color={color}
              />
              <Text
                variant="labelMedium"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={{color}}>
                {t(`registrations.shortTypes.${type}`)}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  // Equal widths, until large text makes a label wider than `minWidth`.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  content: {
    minWidth: 64,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});

export default TypeSelector;
