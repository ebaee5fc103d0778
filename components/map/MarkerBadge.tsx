import {StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import type {MapMarker} from '../../models/mapOverlay';
import {markerColors, radius, useAppTheme} from '../common/theme';

interface MarkerBadgeProps {
  marker: MapMarker;
}

/** The touch target. The visible badge is smaller. */
export const MARKER_BADGE_SIZE = {width: 48, height: 48};

function getDiameter(marker: MapMarker): number {
  if ('count' in marker) {
    return marker.count < 100 ? 38 : 44;
  }
  return marker.isSelected ? 44 : 32;
}

function formatCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

const MarkerBadge = ({marker}: MarkerBadgeProps) => {
  const {onBrand} = useAppTheme().colors;
  const diameter = getDiameter(marker);
  const badgeStyle = {
    width: diameter,
    height: diameter,
    borderColor: onBrand,
    backgroundColor: markerColors[marker.tone ?? 'brand'],
  };

  return (
    <View style={[styles.centered, MARKER_BADGE_SIZE]}>
      <View style={[styles.centered, styles.badge, badgeStyle]}>
        {'count' in marker ? (
          <Text
            variant="titleSmall"
            allowFontScaling={false}
            style={{color: onBrand}}>
            {formatCount(marker.count)}
          </Text>
        ) : (
          <Icon source={marker.icon} size={diameter / 2 + 1} color={onBrand} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  badge: {
    borderRadius: radius.pill,
    borderWidth: 2.5,
    boxShadow: '0 1px 2px rgba(7, 25, 82, 0.35)',
  },
});

export default MarkerBadge;
