import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import InlineAlert from '../../components/common/InlineAlert';
import {spacing} from '../../components/common/theme';
import MissedStretchRow from '../../components/tracking/MissedStretchRow';
import {useRouteProgress} from './useRouteProgress';

/** More rows would push the sheet's buttons out of view. */
const COLLAPSED_ROW_COUNT = 2;

/** Names what the recording track has left of its route. */
const MissedStretches = () => {
  const {t} = useTranslation();
  const progress = useRouteProgress(1);
  const [isExpanded, setIsExpanded] = useState(false);

  if (!progress) {
    return null;
  }
  const {missed, coveredPercent: percent} = progress;
  if (missed.length === 0) {
    return (
      <InlineAlert
        tone="success"
        icon="check-circle"
        message={t('maintenanceRoutes.nothingMissed')}
      />
    );
  }
  const rows = isExpanded ? missed : missed.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.list}>
      <InlineAlert
        tone="warning"
        message={t('maintenanceRoutes.missed', {count: missed.length, percent})}
      />
      {rows.map(stretch => (
        <MissedStretchRow key={stretch.startM} stretch={stretch} />
      ))}
      {rows.length < missed.length && (
        <ActionButton
          variant="text"
          label={t('maintenanceRoutes.showAll', {total: missed.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({list: {gap: spacing.sm}});

export default MissedStretches;
