import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import {useAppSelector} from '../../redux/hooks';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import SyncButton from '../common/SyncButton';

interface EmptyHistoryProps {
  isFiltered: boolean;
  onClearFilter(): void;
}

const EmptyHistory = ({isFiltered, onClearFilter}: EmptyHistoryProps) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const canWrite = useAppSelector(selectCanWrite);

  if (isFiltered) {
    return (
      <StateMessage
        icon="calendar-search"
        title={t('tracking.history.noMatchTitle')}
        message={t('tracking.history.noMatchMessage')}>
        <ActionButton
          variant="tonal"
          label={t('tracking.history.showAll')}
          onPress={onClearFilter}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="map-marker-path"
      title={t('tracking.history.emptyTitle')}
      message={t(
        canWrite
          ? 'tracking.history.emptyMessage'
          : 'tracking.history.emptyReadOnly',
      )}>
      {canWrite ? (
        <ActionButton
          label={t('tracking.history.openTracking')}
          onPress={goBack}
        />
      ) : (
        <SyncButton />
      )}
    </StateMessage>
  );
};

export default EmptyHistory;
