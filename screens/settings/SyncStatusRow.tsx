import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import ListRow from '../../components/common/ListRow';
import {useAppTheme} from '../../components/common/theme';
import {useFormatter} from '../../components/common/useFormatter';
import {useAppSelector} from '../../redux/hooks';
import {useOutboxCounts} from '../../redux/queries/syncQueries';
import {selectNeedsSignIn} from '../../redux/slices/sessionSlice';
import {selectIsOnline, selectSyncStatus} from '../../redux/slices/syncSlice';

const SyncStatusRow = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const formatter = useFormatter();
  const isOnline = useAppSelector(selectIsOnline);
  const needsSignIn = useAppSelector(selectNeedsSignIn);
  const {isRunning, hasFailed, lastSyncedAt} = useAppSelector(selectSyncStatus);
  const {pendingCount, isError} = useOutboxCounts();
  const hasPending = pendingCount > 0;
  const lastSyncText = lastSyncedAt
    ? t('sync.lastSynced', {time: formatter.formatDateTime(lastSyncedAt)})
    : undefined;

  const getDescription = () => {
    if (!isOnline) {
      return hasPending ? t('sync.waitingForCoverage') : lastSyncText;
    }
    if (needsSignIn) {
      return t('auth.signInAgain.banner');
    }
    if (isRunning) {
      return t('sync.running');
    }
    if (hasFailed) {
      return t('sync.unreachable');
    }
    return lastSyncText;
  };

  if (isError) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="error"
        title={t('settings.uploadsUnreadable.title')}
        description={t('settings.uploadsUnreadable.message')}
      />
    );
  }
  return (
    <ListRow
      icon={hasPending ? 'cloud-upload-outline' : 'cloud-check-outline'}
      tone={hasPending ? 'warning' : 'success'}
      title={
        hasPending
          ? t('sync.notUploaded', {count: pendingCount})
          : t('sync.upToDate')
      }
      description={getDescription()}
      trailing={
        isRunning && (
          <ActivityIndicator
            color={colors.brandText}
            aria-label={t('sync.running')}
          />
        )
      }
    />
  );
};

export default SyncStatusRow;
