import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import SecondaryText from './SecondaryText';
import {radius, spacing, touchSize, useAppTheme} from './theme';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: string;
  isSelected: boolean;
  onPress(): void;
}

const OptionRow = ({
  label,
  description,
  icon,
  isSelected,
  onPress,
}: OptionRowProps) => {
  const {colors} = useAppTheme();

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && {backgroundColor: colors.brandContainer},
      ]}>
      <View style={styles.row}>
        {!!icon && <Icon source={icon} size={24} color={colors.brandText} />}
        <View style={styles.texts}>
          <Text variant={isSelected ? 'labelLarge' : 'bodyLarge'}>{label}</Text>
          {!!description && <SecondaryText>{description}</SecondaryText>}
        </View>
        <Icon
          source={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? colors.brandText : colors.outline}
        />
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  option: {borderRadius: radius.card},
  row: {
    minHeight: touchSize.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});

export default OptionRow;
