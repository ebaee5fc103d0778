import {Pressable, StyleSheet, View} from 'react-native';
import {Badge, Icon, Text} from 'react-native-paper';
import {fontFamily, radius, spacing, useAppTheme} from './theme';

interface TabButtonProps {
  icon: string;
  label: string;
  badge?: string | number;
  isSelected: boolean;
  /** Puts the label beside the icon, for a low tab bar in landscape. */
  isHorizontal: boolean;
  onPress(): void;
}

const TabButton = ({
  icon,
  label,
  badge,
  isSelected,
  isHorizontal,
  onPress,
}: TabButtonProps) => {
  const {colors} = useAppTheme();
  const color = isSelected ? colors.brandText : colors.secondaryText;

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityValue={badge ? {text: String(badge)} : undefined}
      onPress={onPress}
      style={({pressed}) => [
        styles.tab,
        isHorizontal && styles.horizontalTab,
        pressed && styles.pressed,
      ]}>
      <View
        collapsable={false}
        style={[
          styles.indicator,
          isHorizontal && styles.narrowIndicator,
          isSelected && {backgroundColor: colors.brandContainer},
        ]}>
        <Icon source={icon} size={24} color={color} />
        {!!badge && (
          <Badge
            size={18}
            style={[
              styles.badge,
              {backgroundColor: colors.recording, color: colors.onBrand},
            ]}>
            {badge}
          </Badge>
        )}
      </View>
      <Text
        variant="labelSmall"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[isSelected && styles.selectedLabel, {color}]}>
        {label}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  horizontalTab: {flexDirection: 'row'},
  pressed: {opacity: 0.6},
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  narrowIndicator: {width: 44},
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: spacing.xs,
    fontFamily: fontFamily.bold,
    fontSize: 12,
  },
  selectedLabel: {fontFamily: fontFamily.bold},
});

export default TabButton;
