import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatusBanner, {
  type BannerShape,
} from '../../components/common/StatusBanner';
import {useAppTheme, useToneColors} from '../../components/common/theme';
import {useAppSelector} from '../../redux/hooks';
import {useOutboxCounts} from '../../redux/queries/syncQueries';
import {selectIsOnline} from '../../redux/slices/syncSlice';

interface SyncBannerProps {
  shape: BannerShape;
}

/** Shows whether the phone is offline, and how many records wait to be sent. */
const SyncBanner = ({shape}: SyncBannerProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const {pendingCount, failedCount} = useOutboxCounts();
  const onlineColors = useToneColors(failedCount > 0 ? 'error' : 'info');
  const openSettings = () => navigation.navigate('Home', {screen: 'Settings'});

  if (!isOnline) {
    return (
      <StatusBanner
        shape={shape}
        icon="cloud-off-outline"
        label={
          pendingCount > 0
            ? t('sync.offlinePending', {count: pendingCount})
            : t('sync.offline')
        }
        color={colors.onOffline}
        backgroundColor={colors.offline}
        onPress={openSettings}
      />
    );
  }

  const labels = [
    // `pendingCount` includes the failed records.
    pendingCount > failedCount && t('sync.pending', {count: pendingCount}),
    failedCount > 0 && t('sync.failedCount', {count: failedCount}),
  ].filter(Boolean);

  return (
    labels.length > 0 && (
      <StatusBanner
        shape={shape}
        icon={failedCount > 0 ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        label={labels.join(' · ')}
        {...onlineColors}
        onPress={openSettings}
      />
    )
  );
};

export default SyncBanner;
