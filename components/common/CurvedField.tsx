import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useDependencies} from './DependenciesContext';
import {useAppTheme} from './theme';

export const CURVE_HEIGHT = 40;

interface CurvedFieldProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The teal gradient with a curved lower edge. */
const CurvedField = ({children, style}: CurvedFieldProps) => {
  const {Gradient} = useDependencies().components;
  const {colors} = useAppTheme();

  return (
    <>
      <Gradient
        colors={[colors.brand, colors.brand, colors.brandDeep]}
        style={style}>
        {children}
      </Gradient>
      <Svg
        width="100%"
        height={CURVE_HEIGHT}
        viewBox="0 0 100 10"
        preserveAspectRatio="none"
        style={styles.curve}>
        <Path d="M0 0 Q50 20 100 0 Z" fill={colors.brandDeep} />
      </Svg>
    </>
  );
};

const styles = StyleSheet.create({
  // The overlap hides the seam at fractional pixel heights.
  curve: {marginTop: -1, flexShrink: 0},
});

export default CurvedField;
