import {useWindowDimensions} from 'react-native';

const MAX_COMPACT_HEIGHT = 760;

/** Enlarged text leaves as little room as a lower window does. */
export function useIsCompactHeight(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / Math.max(fontScale, 1) <= MAX_COMPACT_HEIGHT;
}
