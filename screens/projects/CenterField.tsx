import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import InlineAlert from '../../components/common/InlineAlert';
import SecondaryText from '../../components/common/SecondaryText';
import {radius, spacing, useAppTheme} from '../../components/common/theme';
import {getCircleTarget} from '../../models/mapCamera';
import type {Coordinate} from '../../models/position';
import {getFreshFix} from '../../models/positionState';
import {usePosition} from '../common/usePosition';
import PinMap from '../registrations/PinMap';

interface CenterFieldProps {
  center: Coordinate | null;
  radiusM: number;
  hasError: boolean;
  onChange(center: Coordinate): void;
}

/** The project's circle on a map. The first centre is the user's position. */
const CenterField = ({
  center,
  radiusM,
  hasError,
  onChange,
}: CenterFieldProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const fix = getFreshFix(usePosition());
  const circles = useMemo(
    () => (center ? [{id: 'project', center, radiusM}] : []),
    [center, radiusM],
  );

  useEffect(() => {
    if (!center && fix) {
      onChange({lat: fix.lat, lon: fix.lon});
    }
  }, [center, fix, onChange]);

  return (
    <>
      {hasError ? (
        <InlineAlert tone="error" message={t('projects.form.centerError')} />
      ) : (
        <SecondaryText style={styles.hint}>
          {t('projects.form.centerHint')}
        </SecondaryText>
      )}
      <View style={[styles.map, {borderColor: colors.divider}]}>
        <PinMap
          pin={center ?? undefined}
          target={center ? getCircleTarget(center, radiusM) : undefined}
          circles={circles}
          onPinMove={onChange}
          onUseOwnPosition={({lat, lon}) => onChange({lat, lon})}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  hint: {marginHorizontal: spacing.xs},
  map: {
    flex: 1,
    minHeight: 240,
    borderWidth: 1,
    borderRadius: radius.mapCard,
    overflow: 'hidden',
  },
});

export default CenterField;
