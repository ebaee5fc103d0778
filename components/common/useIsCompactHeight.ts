import {useWindowDimensions} from 'react-native';

const MAX_COMPACT_HEIGHT = 760;

/** Enlarged text reduces the usable height as a lower window does. */
export function useIsCompactHeight(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / Math.max(fontScale, 1) <= MAX_COMPACT_HEIGHT;
}
