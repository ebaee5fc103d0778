import {type ReactNode, useEffect, useState, useSyncExternalStore} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {ObservableValue} from '../../utils/ObservableValue';

const openSheetCount = new ObservableValue(0);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    openSheetCount.set(openSheetCount.get() + 1);
    return () => openSheetCount.set(openSheetCount.get() - 1);
  }, []);
}

interface SheetBackgroundProps {
  children: ReactNode;
}

/**
 * Hides `children` from a screen reader while a sheet is open. `aria-modal`
 * hides only a view's siblings on iOS, and nothing on Android.
 */
const SheetBackground = ({children}: SheetBackgroundProps) => {
  const hasSheet =
    useSyncExternalStore(openSheetCount.subscribe, openSheetCount.get) > 0;
  const [hasScreenReader, setHasScreenReader] = useState(false);
  const isHidden = hasSheet && hasScreenReader;

  useEffect(() => {
    if (hasSheet) {
      AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
    }
  }, [hasSheet]);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default SheetBackground;
