import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientProps} from '../../device/Gradient';

const SvgGradient = ({colors, style, children}: GradientProps) => {
  const gradientId = useId();
  return (
    <View style={[styles.container, style]}>
      <Svg width="100%" height="100%" style={styles.background}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
  background: {position: 'absolute', top: 0, left: 0, zIndex: -1},
});

export default SvgGradient;
