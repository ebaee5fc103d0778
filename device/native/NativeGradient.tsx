import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../Gradient';

/**
 * On iOS, padding on a legacy view such as `LinearGradient` shrinks the view
 * itself and offsets its children twice, so it is only the background.
 */
const NativeGradient = ({colors, style, children}: GradientProps) => (
  <View style={style}>
    <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
    {children}
  </View>
);

export default NativeGradient;
