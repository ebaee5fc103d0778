import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {Button} from 'react-native-paper';
import {radius, spacing, touchSize, useAppTheme} from './theme';

interface ActionButtonProps {
  label: string;
  onPress(): void;
  /** `primary` and `danger` are 56 dp high, the others 48 dp. */
  variant?: 'primary' | 'danger' | 'tonal' | 'text' | 'dangerText';
  icon?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const ActionButton = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ActionButtonProps) => {
  const {colors} = useAppTheme();
  const [buttonColor, textColor] = {
    primary: [colors.action, colors.onBrand],
    danger: [colors.recording, colors.onBrand],
    tonal: [colors.brandContainer, colors.brandText],
    text: [undefined, colors.brandText],
    dangerText: [undefined, colors.error],
  }[variant];
  const isLarge = variant === 'primary' || variant === 'danger';

  return (
    <Button
      mode={buttonColor ? 'contained' : 'text'}
      buttonColor={buttonColor}
      textColor={textColor}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, style]}
      contentStyle={isLarge ? styles.largeContent : styles.content}
      labelStyle={[
        isLarge && styles.largeLabel,
        !icon && !isLoading && styles.labelWithoutIcon,
      ]}>
      {label}
    </Button>
  );
};

const styles = StyleSheet.create({
  button: {borderRadius: radius.control},
  content: {minHeight: touchSize.minimum},
  largeContent: {minHeight: touchSize.primary},
  largeLabel: {fontSize: 18, lineHeight: 24},
  labelWithoutIcon: {marginHorizontal: spacing.lg},
});

export default ActionButton;
