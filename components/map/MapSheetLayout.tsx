import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, useAppTheme} from '../common/theme';
import {useIsLandscape} from '../common/useIsLandscape';
import MapButton from './MapButton';

const SHEET_OVERLAP = spacing.xl;

interface MapSheetLayoutProps {
  /** Null leaves the whole screen to `children`. The sheet covers `bottomPadding` dp. */
  renderMap: ((bottomPadding: number) => ReactNode) | null;
  children: ReactNode;
}

/** A map above a sheet, or beside it in landscape. A button enlarges the map. */
const MapSheetLayout = ({renderMap, children}: MapSheetLayoutProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const isLandscape = useIsLandscape();
  const [isExpanded, setIsExpanded] = useState(false);
  const isStacked = !isLandscape && !!renderMap && !isExpanded;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {renderMap && (
        // A new map fits its content to the new size.
        <View key={`${isExpanded}-${isStacked}`} style={styles.map}>
          {renderMap(isStacked ? SHEET_OVERLAP : 0)}
          <View style={styles.button}>
            <MapButton
              icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
              label={t(isExpanded ? 'map.collapse' : 'map.expand')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        </View>
      )}
      {!(renderMap && isExpanded) && (
        <View
          style={[
            styles.panel,
            isStacked && styles.sheet,
            {backgroundColor: colors.page, borderColor: colors.divider},
          ]}>
          {children}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  map: {flex: 2},
  button: {position: 'absolute', top: spacing.md, right: spacing.md},
  panel: {flex: 3},
  sheet: {
    marginTop: -SHEET_OVERLAP,
    borderTopLeftRadius: SHEET_OVERLAP,
    borderTopRightRadius: SHEET_OVERLAP,
    overflow: 'hidden',
    borderTopWidth: 1,
  },
});

export default MapSheetLayout;
