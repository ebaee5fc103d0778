import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import {
  MAX_AREA_SEGMENT_COUNT,
  getDownloadFraction,
  getStorageSizeBytes,
  type AreaDownload,
  type AreaItem,
} from '../../models/roadArea';
import {useDependencies} from '../common/DependenciesContext';
import {useFormatter} from '../common/useFormatter';

/** The line under a county's name: its progress, failure, or size and date. */
export function useAreaStatusText(item: AreaItem): string {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {clock} = useDependencies().device;

  function describeDownload(download: AreaDownload): string {
    const {area, status, storedBytes} = download;
    if (status === 'queued') {
      return t('roadData.queued');
    }
    if (status === 'downloading') {
      return t('roadData.progress', {
        stored: formatter.formatNumber(storedBytes / 1e6, 1),
        total: formatter.formatByteSize(area.sizeBytes),
      });
    }
    return t(`roadData.failure.${status}`, {
      percent: Math.floor(getDownloadFraction(download) * 100),
      size: formatter.formatByteSize(getStorageSizeBytes(area)),
      limit: formatter.formatNumber(MAX_AREA_SEGMENT_COUNT),
    });
  }

  if (item.download) {
    return describeDownload(item.download);
  }
  const size = formatter.formatByteSize(item.area.sizeBytes);
  if (item.downloadedAt === null) {
    return size;
  }
  const date = isSameDay(item.downloadedAt, clock.now())
    ? t('roadData.downloadedToday')
    : t('roadData.downloadedOn', {
        date: formatter.formatDate(item.downloadedAt),
      });
  return `${item.hasUpdate ? t('roadData.updateAvailable') : size} · ${date}`;
}
