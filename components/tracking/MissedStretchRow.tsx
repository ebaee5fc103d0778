import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {formatDrivenRange, getRangeLengthM} from '../../models/drivenRange';
import {getOrientation} from '../../models/maintenanceRoute';
import type {MissedStretch} from '../../models/routeProgress';
import SecondaryText from '../common/SecondaryText';
import {spacing} from '../common/theme';
import {useFormatter} from '../common/useFormatter';

interface MissedStretchRowProps {
  stretch: MissedStretch;
}

const MissedStretchRow = ({stretch}: MissedStretchRowProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const metreDirection = stretch.direction * getOrientation(stretch);

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="labelLarge">{formatDrivenRange(stretch)}</Text>
        {metreDirection !== 0 && (
          <SecondaryText>
            {t(
              metreDirection > 0
                ? 'maintenanceRoutes.withMetres'
                : 'maintenanceRoutes.againstMetres',
            )}
          </SecondaryText>
        )}
      </View>
      <SecondaryText variant="bodyLarge">
        {formatter.formatDistance(getRangeLengthM(stretch))}
      </SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md},
  texts: {flex: 1},
});

export default MissedStretchRow;
