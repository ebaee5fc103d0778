import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmationSheet from '../../components/common/ConfirmationSheet';
import SectionTitle from '../../components/common/SectionTitle';
import AvailableAreaCard from '../../components/roadData/AvailableAreaCard';
import DownloadCard from '../../components/roadData/DownloadCard';
import StoredAreaCard from '../../components/roadData/StoredAreaCard';
import {
  getDownloadFraction,
  isDownloadActive,
  isOnPhone,
  type AreaItem,
  type AreaSummary,
} from '../../models/roadArea';
import {
  cancelAreaDownload,
  removeArea,
  startAreaDownload,
} from '../../redux/actions/roadDataActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectHasRoadData} from '../../redux/slices/roadDataSlice';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import FirstDownloadCard from './FirstDownloadCard';

interface AreaListProps {
  items: AreaItem[];
}

const AreaList = ({items}: AreaListProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasRoadData = useAppSelector(selectHasRoadData);
  const [areaToRemove, setAreaToRemove] = useState<AreaSummary | null>(null);
  const storedItems = items.filter(isOnPhone);
  const otherItems = items.filter(item => !isOnPhone(item));
  const hasStoredItems = storedItems.length > 0;

  return (
    <>
      {!hasRoadData && (
        <FirstDownloadCard items={hasStoredItems ? storedItems : items} />
      )}
      {hasStoredItems && <SectionTitle title={t('roadData.storedSection')} />}
      {storedItems.map(item =>
        item.download && isDownloadActive(item.download) ? (
          <DownloadCard
            key={item.area.areaCode}
            item={item}
            fraction={getDownloadFraction(item.download)}
            onCancel={() => dispatch(cancelAreaDownload(item.area.areaCode))}
          />
        ) : (
          <StoredAreaCard
            key={item.area.areaCode}
            item={item}
            isOnline={isOnline}
            onDownload={() => dispatch(startAreaDownload(item.area))}
            onRemove={() => setAreaToRemove(item.area)}
          />
        ),
      )}
      {otherItems.length > 0 && (
        <SectionTitle
          title={t(
            hasStoredItems
              ? 'roadData.otherSection'
              : 'roadData.availableSection',
          )}
        />
      )}
      {otherItems.map(item => (
        <AvailableAreaCard
          key={item.area.areaCode}
          item={item}
          isOnline={isOnline}
          onDownload={() => dispatch(startAreaDownload(item.area))}
        />
      ))}
      {areaToRemove && (
        <ConfirmationSheet
          isDestructive
          title={t('roadData.remove.title', {name: areaToRemove.name})}
          message={t('roadData.remove.message')}
          confirmLabel={t('roadData.remove.action')}
          onConfirm={() => {
            setAreaToRemove(null);
            dispatch(removeArea(areaToRemove.areaCode));
          }}
          onCancel={() => setAreaToRemove(null)}
        />
      )}
    </>
  );
};

export default AreaList;
