import {useWindowDimensions} from 'react-native';

const MAX_COMPACT_HEIGHT = 700;

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
}
