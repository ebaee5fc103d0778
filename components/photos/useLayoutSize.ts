import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import type {ImageSize} from '../../models/photo';

/** A view's size and its `onLayout`. The window is the estimate until the first layout. */
export function useLayoutSize(): [
  ImageSize,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<ImageSize>(useWindowDimensions());
  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    setSize({width: layout.width, height: layout.height});
  return [size, handleLayout];
}
