import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import {useSyncRefresh} from './useSyncRefresh';

/** The next action of an empty list that only the server fills. */
const SyncButton = () => {
  const {t} = useTranslation();
  const {refreshing, onRefresh} = useSyncRefresh();
  return (
    <ActionButton
      variant="tonal"
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={refreshing}
      onPress={onRefresh}
    />
  );
};

export default SyncButton;
