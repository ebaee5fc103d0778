import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import InlineAlert from '../../components/common/InlineAlert';
import LoadingState from '../../components/common/LoadingState';
import ScrollContent from '../../components/common/ScrollContent';
import StateMessage from '../../components/common/StateMessage';
import {isOnPhone} from '../../models/roadArea';
import {useAppSelector} from '../../redux/hooks';
import {selectIsRoadDataUnreadable} from '../../redux/slices/roadDataSlice';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import AreaList from './AreaList';
import UnreadableRoadData from './UnreadableRoadData';
import {useAreaItems} from './useAreaItems';

const RoadDataContent = () => {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isUnreadable = useAppSelector(selectIsRoadDataUnreadable);
  const {items, query} = useAreaItems();

  if (isUnreadable) {
    return <UnreadableRoadData />;
  }
  if (items.length > 0) {
    // A chosen county moves to the top; the new key scrolls the list there.
    return (
      <ScrollContent key={items.filter(isOnPhone).length}>
        {!isOnline && (
          <InlineAlert
            tone="warning"
            icon="cloud-off-outline"
            message={t('roadData.offlineNotice')}
          />
        )}
        <AreaList items={items} />
        {query.isError && (
          <>
            <InlineAlert
              tone="error"
              message={t('roadData.listFailed.title')}
            />
            <ActionButton
              variant="tonal"
              label={t('common.tryAgain')}
              onPress={query.refetch}
            />
          </>
        )}
      </ScrollContent>
    );
  }
  if (!isOnline) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        tone="warning"
        title={t('roadData.offline.title')}
        message={t('roadData.offline.message')}
      />
    );
  }
  if (query.isFetching || query.isUninitialized) {
    return <LoadingState />;
  }
  const textKey = query.isError ? 'roadData.listFailed' : 'roadData.empty';
  return (
    <StateMessage
      icon={query.isError ? 'cloud-alert-outline' : 'map-outline'}
      tone={query.isError ? 'error' : 'brand'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}>
      <ActionButton label={t('common.tryAgain')} onPress={query.refetch} />
    </StateMessage>
  );
};

export default RoadDataContent;
