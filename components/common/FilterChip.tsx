import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import {radius, spacing, touchSize, useAppTheme} from './theme';

interface FilterChipProps {
  label: string;
  icon?: string;
  isSelected: boolean;
  onPress(): void;
}

const FilterChip = ({label, icon, isSelected, onPress}: FilterChipProps) => {
  const {colors} = useAppTheme();
  const color = isSelected ? colors.onBrand : colors.text;
  const fill = isSelected
    ? {backgroundColor: colors.action, borderColor: colors.action}
    : {backgroundColor: colors.card, borderColor: colors.divider};

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, fill]}>
      <View style={styles.content}>
        {!!icon && <Icon source={icon} size={18} color={color} />}
        <Text
          variant="labelMedium"
          numberOfLines={1}
          style={[styles.label, {color}]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: touchSize.minimum,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: {maxWidth: 180},
});

export default FilterChip;
