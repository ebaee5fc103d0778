import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {radius, type Tone, useToneColors} from './theme';

interface IconBadgeProps {
  icon: string;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted circle. */
const IconBadge = ({icon, tone = 'brand', size = 40}: IconBadgeProps) => {
  const {color, backgroundColor} = useToneColors(tone);

  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor}]}>
      <Icon source={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default IconBadge;
