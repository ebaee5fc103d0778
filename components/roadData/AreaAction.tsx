import {useTranslation} from 'react-i18next';
import {isDownloadActive, type AreaItem} from '../../models/roadArea';
import ActionButton from '../common/ActionButton';
import StatusChip from '../common/StatusChip';

export interface AreaActionProps {
  item: AreaItem;
  isOnline: boolean;
  onDownload(): void;
  onCancel(): void;
}

/** The next step for a county that is stored in whole or in part. */
const AreaAction = ({
  item,
  isOnline,
  onDownload,
  onCancel,
}: AreaActionProps) => {
  const {t} = useTranslation();
  const {download, hasUpdate} = item;

  if (download && isDownloadActive(download)) {
    return (
      <ActionButton
        variant="tonal"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    );
  }
  if (!download && !hasUpdate) {
    return (
      <StatusChip icon="check" tone="success" label={t('roadData.ready')} />
    );
  }
  const retryKey =
    download?.status === 'interrupted' ? 'roadData.resume' : 'common.retry';
  return (
    <ActionButton
      variant="tonal"
      label={t(download ? retryKey : 'roadData.update')}
      isDisabled={!isOnline}
      onPress={onDownload}
    />
  );
};

export default AreaAction;
