import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import ContentCard from '../../components/common/ContentCard';
import ListRow from '../../components/common/ListRow';
import {spacing} from '../../components/common/theme';
import {useServices} from '../common/ServicesContext';

interface DetailUnavailableProps {
  /** Also called when the connection returns. */
  onRetry(): void;
}

const DetailUnavailable = ({onRetry}: DetailUnavailableProps) => {
  const {t} = useTranslation();
  const {network} = useServices().device;
  useEffect(
    () => network.subscribe(isOnline => isOnline && onRetry()),
    [network, onRetry],
  );

  return (
    <ContentCard isFullBleed style={styles.card}>
      <ListRow
        icon="cloud-off-outline"
        tone="warning"
        title={t('tracking.detail.offlineTitle')}
        description={t('tracking.detail.offlineMessage')}
      />
      <ActionButton
        variant="tonal"
        label={t('common.tryAgain')}
        onPress={onRetry}
        style={styles.button}
      />
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: spacing.lg},
  button: {margin: spacing.lg, marginTop: 0},
});

export default DetailUnavailable;
