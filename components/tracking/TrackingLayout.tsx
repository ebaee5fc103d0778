import {type ReactNode, useState} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CurvedField, {CURVE_HEIGHT} from '../common/CurvedField';
import {useDependencies} from '../common/DependenciesContext';
import ScreenHeader, {type ScreenHeaderProps} from '../common/ScreenHeader';
import SecondaryText from '../common/SecondaryText';
import {radius, shadow, spacing, touchSize, useAppTheme} from '../common/theme';
import {useIsLandscape} from '../common/useIsLandscape';
import {useIsCompactHeight} from '../common/useIsCompactHeight';

/** The map's button, its credit and its frame. */
const MIN_MAP_HEIGHT = 92;

interface TrackingLayoutProps {
  header: ScreenHeaderProps;
  banners: ReactNode;
  notices: ReactNode;
  map: ReactNode;
  /** The chosen stretch, or the figures of the recording. */
  summary: ReactNode;
  button: ReactNode;
  caption: string | null;
}

/** The button always stays in view; without enough height the map is left out, and then the rest scrolls. */
const TrackingLayout = ({
  header,
  banners,
  notices,
  map,
  summary,
  button,
  caption,
}: TrackingLayoutProps) => {
  const {Gradient} = useDependencies().components;
  const {colors} = useAppTheme();
  const isLandscape = useIsLandscape();
  const {left, right} = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const [isMapFitting, setIsMapFitting] = useState(true);
  const mapCard = (
    <View style={[styles.mapFrame, {backgroundColor: colors.card}]}>
      <View style={styles.map}>{map}</View>
      <View style={styles.banners}>{banners}</View>
    </View>
  );
  const captionText = caption !== null && (
    <SecondaryText
      style={[styles.caption, isLandscape && {color: colors.onBrand}]}>
      {caption}
    </SecondaryText>
  );

  const handleMapSlotLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden tab has no size.
    if (layout.width > 0) {
      setIsMapFitting(layout.height >= MIN_MAP_HEIGHT);
    }
  };

  if (isLandscape) {
    return (
      <Gradient colors={[colors.brand, colors.brandDeep]} style={styles.fill}>
        <ScreenHeader {...header} isTransparent />
        <View style={[styles.columns, {marginLeft: left, marginRight: right}]}>
          {mapCard}
          <ScrollView
            style={styles.middleColumn}
            contentContainerStyle={styles.middleContent}>
            {notices}
            {summary}
            {captionText}
          </ScrollView>
          <View style={styles.buttonColumn}>{button}</View>
        </View>
      </Gradient>
    );
  }
  return (
    <View style={[styles.fill, {backgroundColor: colors.page}]}>
      <CurvedField style={styles.fill}>
        <ScreenHeader {...header} isTransparent />
        <ScrollView contentContainerStyle={styles.content}>
          {notices}
          {!isMapFitting && banners}
          <View style={styles.mapSlot} onLayout={handleMapSlotLayout}>
            {isMapFitting && mapCard}
          </View>
          {summary}
        </ScrollView>
      </CurvedField>
      <View style={[styles.footer, isCompact && styles.compactFooter]}>
        {button}
        {captionText}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  mapSlot: {flex: 1, marginBottom: spacing.sm},
  mapFrame: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radius.mapCard,
    boxShadow: shadow.floating,
  },
  map: {flex: 1, borderRadius: radius.card, overflow: 'hidden'},
  banners: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: touchSize.primary + spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: {
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  // The button lies on the curve, which leaves height for both the map and a warning.
  compactFooter: {
    gap: spacing.xs,
    marginTop: -CURVE_HEIGHT,
    marginBottom: spacing.xs,
  },
  caption: {textAlign: 'center'},
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  middleColumn: {flexGrow: 1.3, flexBasis: 0},
  middleContent: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
  buttonColumn: {justifyContent: 'center'},
});

export default TrackingLayout;
