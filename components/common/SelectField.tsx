import {StyleSheet, View} from 'react-native';
import {Icon, TouchableRipple} from 'react-native-paper';
import TextField from './TextField';
import {radius, spacing, touchSize, useAppTheme} from './theme';

interface SelectFieldProps {
  label: string;
  value: string;
  icon?: string;
  errorMessage?: string;
  onPress(): void;
}

/** Looks like a `TextField` and opens a picker. */
const SelectField = ({
  label,
  value,
  icon = 'chevron-down',
  errorMessage,
  onPress,
}: SelectFieldProps) => {
  const {colors} = useAppTheme();

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={value ? `${label}: ${value}` : label}
      accessibilityHint={errorMessage}
      onPress={() => onPress()}
      style={styles.button}>
      <View pointerEvents="none">
        <TextField
          label={label}
          value={value}
          errorMessage={errorMessage}
          editable={false}
          aria-hidden
          contentStyle={styles.value}
        />
        <View style={styles.icon}>
          <Icon source={icon} size={24} color={colors.text} />
        </View>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {borderRadius: radius.control},
  value: {marginRight: spacing.xxl},
  icon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.md,
    height: touchSize.primary,
    justifyContent: 'center',
  },
});

export default SelectField;
