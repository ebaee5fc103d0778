import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MatchedPosition} from '../../models/positionState';
import IconAction from '../common/IconAction';
import {spacing} from '../common/theme';
import FixStatusChip from './FixStatusChip';
import MapCard from './MapCard';
import {useMatchText} from './useMatchText';

interface PanelLayoutProps {
  position: MatchedPosition;
  heading: ReactNode;
  figure: ReactNode;
  description: ReactNode;
  onCopy(): void;
}

const PanelLayout = ({
  position,
  heading,
  figure,
  description,
  onCopy,
}: PanelLayoutProps) => {
  const {t} = useTranslation();
  const getMatchText = useMatchText();

  return (
    <MapCard
      role="group"
      aria-label={getMatchText(position.match)}
      style={styles.card}>
      <View style={styles.headingRow}>
        <View style={styles.heading}>{heading}</View>
        <IconAction
          icon="content-copy"
          label={t('navigator.copy')}
          onPress={onCopy}
        />
      </View>
      {figure}
      <View style={styles.descriptionRow}>
        {description}
        <FixStatusChip position={position} />
      </View>
    </MapCard>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  headingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    zIndex: 1,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  descriptionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default PanelLayout;
