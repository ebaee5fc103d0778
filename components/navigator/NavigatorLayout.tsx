import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {MapPadding} from '../../models/mapCamera';
import {spacing, touchSize} from '../common/theme';
import {useIsLandscape} from '../common/useIsLandscape';

const MARGIN = spacing.md;
const INITIAL_HEADER_HEIGHT = 152;
export const LANDSCAPE_COLUMN_WIDTH = 336;
/** The part of the map that a point's sheet covers in portrait. */
const SHEET_HEIGHT = 260;

interface NavigatorLayoutProps {
  renderMap(padding: MapPadding): ReactNode;
  /** Hides the cards, which would cover the pin while its sheet is open. */
  hasPointSheet: boolean;
  panel: ReactNode;
  banners: ReactNode;
  footer: ReactNode;
  buttons: ReactNode;
}

/** Places the cards over the map: on top in portrait, at the left in landscape. */
const NavigatorLayout = ({
  renderMap,
  hasPointSheet,
  panel,
  banners,
  footer,
  buttons,
}: NavigatorLayoutProps) => {
  const isLandscape = useIsLandscape();
  const {top, left, right} = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(touchSize.primary);
  const padding = useMemo(() => {
    if (isLandscape) {
      return {
        top,
        right: right + touchSize.camera,
        bottom: 0,
        left: left + MARGIN + LANDSCAPE_COLUMN_WIDTH,
      };
    }
    return hasPointSheet
      ? {top, right, bottom: SHEET_HEIGHT, left}
      : {top: top + headerHeight, right, bottom: MARGIN + footerHeight, left};
  }, [
    footerHeight,
    hasPointSheet,
    headerHeight,
    isLandscape,
    left,
    right,
    top,
  ]);

  return (
    <View style={styles.fill}>
      {renderMap(padding)}
      <View
        pointerEvents="box-none"
        style={[
          styles.overlay,
          {top: Math.max(top, MARGIN), left, right},
          hasPointSheet && styles.hidden,
        ]}>
        <View
          pointerEvents="box-none"
          style={[
            styles.column,
            isLandscape ? styles.landscapeColumn : styles.fill,
          ]}>
          <View
            pointerEvents="box-none"
            style={styles.header}
            onLayout={({nativeEvent}) =>
              setHeaderHeight(nativeEvent.layout.height)
            }>
            {panel}
            {!isLandscape && banners}
          </View>
          <View
            style={!isLandscape && styles.portraitFooter}
            onLayout={({nativeEvent}) =>
              setFooterHeight(nativeEvent.layout.height)
            }>
            {footer}
          </View>
        </View>
        {isLandscape && (
          <View pointerEvents="box-none" style={styles.fill}>
            {banners}
          </View>
        )}
        <View pointerEvents="box-none" style={styles.buttons}>
          {buttons}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {opacity: 0},
  overlay: {
    position: 'absolute',
    bottom: MARGIN,
    flexDirection: 'row',
    marginHorizontal: MARGIN,
    gap: spacing.sm,
  },
  column: {justifyContent: 'space-between', gap: spacing.sm},
  header: {flexShrink: 1, gap: spacing.sm},
  landscapeColumn: {width: LANDSCAPE_COLUMN_WIDTH},
  portraitFooter: {marginRight: touchSize.camera + MARGIN},
  buttons: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: touchSize.camera,
    alignItems: 'center',
    gap: spacing.md,
  },
});

export default NavigatorLayout;
