import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';
import {isReliable, type MatchedPosition} from '../../models/positionState';
import SecondaryText from '../common/SecondaryText';
import {spacing, tabularDigits, useAppTheme} from '../common/theme';
import {useFormatter} from '../common/useFormatter';
import PanelLayout from './PanelLayout';

interface OffNetworkPanelProps {
  position: MatchedPosition;
  distanceM: number | null;
  onCopy(): void;
}

const OffNetworkPanel = ({
  position,
  distanceM,
  onCopy,
}: OffNetworkPanelProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const formatter = useFormatter();
  const color = isReliable(position) ? colors.warning : colors.outline;

  return (
    <PanelLayout
      position={position}
      onCopy={onCopy}
      heading={
        <Text variant="titleLarge" style={styles.shrink}>
          {t('navigator.offNetwork.title')}
        </Text>
      }
      figure={
        <Text
          variant="displayMedium"
          style={[styles.figure, tabularDigits, {color}]}>
          {distanceM === null
            ? t('navigator.offNetwork.beyondRange')
            : formatter.formatDistance(distanceM)}
        </Text>
      }
      description={
        <SecondaryText variant="bodyLarge" style={styles.shrink}>
          {t('navigator.offNetwork.message')}
        </SecondaryText>
      }
    />
  );
};

const styles = StyleSheet.create({
  shrink: {flexShrink: 1},
  figure: {marginBottom: spacing.sm},
});

export default OffNetworkPanel;
