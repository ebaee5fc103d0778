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
  const details = [
    formatter.formatDistance(getRangeLengthM(stretch)),
    metreDirection > 0 && t('maintenanceRoutes.withMetres'),
    metreDirection < 0 && t('maintenanceRoutes.againstMetres'),
  ];

  return (
    <View accessible style={styles.row}>
      <Text variant="labelLarge">{formatDrivenRange(stretch)}</Text>
      <SecondaryText>{details.filter(Boolean).join(' · ')}</SecondaryText>
    </View>
  );
};

const styles = StyleSheet.create({row: {paddingHorizontal: spacing.md}});

export default MissedStretchRow;
