import {Pressable, StyleSheet} from 'react-native';
import {Icon} from 'react-native-paper';
import {radius, shadow, touchSize, useAppTheme} from '../common/theme';

interface MapButtonProps {
  icon: string;
  label: string;
  variant?: 'default' | 'primary';
  isActive?: boolean;
  onPress(): void;
}

const MapButton = ({
  icon,
  label,
  variant = 'default',
  isActive = false,
  onPress,
}: MapButtonProps) => {
  const {colors} = useAppTheme();
  const isPrimary = variant === 'primary';
  const size = isPrimary ? touchSize.camera : touchSize.primary;
  const cardColor = isActive ? colors.brandContainer : colors.card;
  const backgroundColor = isPrimary ? colors.action : cardColor;

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {width: size, height: size, backgroundColor},
        pressed && styles.pressed,
      ]}>
      <Icon
        source={icon}
        size={isPrimary ? 34 : 26}
        color={isPrimary ? colors.onBrand : colors.brandText}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  pressed: {opacity: 0.85, transform: [{scale: 0.94}]},
});

export default MapButton;
