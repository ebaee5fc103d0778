import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import {useAppSelector} from '../../redux/hooks';
import {selectIsRoadDataUnreadable} from '../../redux/slices/roadDataSlice';
import {useAreaItems} from './useAreaItems';

const RoadDataSettingsRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isUnreadable = useAppSelector(selectIsRoadDataUnreadable);
  const storedItems = useAreaItems().items.filter(
    ({downloadedAt}) => downloadedAt !== null,
  );
  const names = storedItems.map(({area}) => area.name).join(', ');
  const hasUpdate = storedItems.some(item => item.hasUpdate);
  const summary = hasUpdate
    ? `${t('roadData.updateAvailable')} · ${names}`
    : names || t('roadData.noneStored');

  return (
    <ListRow
      icon={hasUpdate ? 'update' : 'road-variant'}
      tone={hasUpdate || isUnreadable ? 'warning' : 'brand'}
      title={t('roadData.title')}
      description={isUnreadable ? t('roadData.unreadable.title') : summary}
      onPress={() => navigation.navigate('RoadData')}
    />
  );
};

export default RoadDataSettingsRow;
