import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import type {MapCamera, MapPadding} from '../../models/mapCamera';
import {spacing, useAppTheme} from '../common/theme';
import MapScale from './MapScale';

interface MapFooterProps {
  padding: MapPadding;
  /** Null hides the scale. */
  scaleCamera: MapCamera | null;
}

/** The native map draws its provider's logo in the lower left corner. */
const PROVIDER_LOGO_HEIGHT = 26;

/** The scale and the data credit. */
const MapFooter = ({padding, scaleCamera}: MapFooterProps) => {
  const {t} = useTranslation();
  const {mapColors} = useAppTheme();
  const position = scaleCamera
    ? {
        left: padding.left + spacing.sm,
        bottom: padding.bottom + PROVIDER_LOGO_HEIGHT,
      }
    : {right: padding.right + spacing.sm, bottom: padding.bottom + 2};
  const creditColors = {
    color: mapColors.label,
    backgroundColor: `${mapColors.land}D9`,
  };

  return (
    <View style={[styles.footer, position]}>
      {scaleCamera && <MapScale camera={scaleCamera} />}
      <Text maxFontSizeMultiplier={1.3} style={[styles.credit, creditColors]}>
        {t('map.credit')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {position: 'absolute', pointerEvents: 'none'},
  credit: {
    fontSize: 10,
    lineHeight: 14,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
  },
});

export default MapFooter;
