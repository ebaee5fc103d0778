import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  /** Evenly spaced from top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
