import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {MapCamera} from '../../models/mapCamera';
import {getScaleBar} from '../../models/mapScale';
import {spacing, useAppTheme} from '../common/theme';

interface MapScaleProps {
  camera: MapCamera;
}

const MapScale = ({camera}: MapScaleProps) => {
  const {t} = useTranslation();
  const {colors, mapColors} = useAppTheme();
  const {lengthM, widthDp} = getScaleBar(camera);
  const distance = lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={t('map.scale', {distance})}
      style={styles.scale}>
      <Text
        variant="labelSmall"
        style={[styles.label, {backgroundColor: mapColors.land}]}>
        {distance}
      </Text>
      <View style={[styles.bar, {width: widthDp, borderColor: colors.text}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  scale: {margin: spacing.xs},
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: 2,
    borderRadius: spacing.xs,
  },
  bar: {height: 6, borderWidth: 1.5, borderTopWidth: 0},
});

export default MapScale;
