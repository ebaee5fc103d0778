import {StyleSheet, View} from 'react-native';
import {Icon, Text, TouchableRipple} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, spacing, tabularDigits, touchSize} from './theme';

const HEIGHT = 36;

/** A full-width strip under a header, or a pill over a map. */
export type BannerShape = 'strip' | 'pill';

interface StatusBannerProps {
  shape: BannerShape;
  icon: string;
  label: string;
  color: string;
  backgroundColor: string;
  onPress(): void;
}

const StatusBanner = ({
  shape,
  icon,
  label,
  color,
  backgroundColor,
  onPress,
}: StatusBannerProps) => {
  const insets = useSafeAreaInsets();
  const stripStyle = {
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right,
  };

  return (
    <TouchableRipple
      borderless
      testID="status-banner"
      role="button"
      aria-label={label}
      hitSlop={(touchSize.minimum - HEIGHT) / 2}
      onPress={() => onPress()}
      style={[shape === 'pill' ? styles.pill : stripStyle, {backgroundColor}]}>
      <View style={styles.content}>
        <Icon source={icon} size={20} color={color} />
        <Text
          variant="labelMedium"
          style={[styles.label, tabularDigits, {color}]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  pill: {maxWidth: '100%', borderRadius: radius.pill},
  content: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: {flexShrink: 1},
});

export default StatusBanner;
