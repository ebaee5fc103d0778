import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/common/ListRow';
import {useAreaItems} from './useAreaItems';

const RoadDataSettingsRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const storedItems = useAreaItems().items.filter(
    ({downloadedAt}) => downloadedAt !== null,
  );
  const names = storedItems.map(({area}) => area.name).join(', ');
  const hasUpdate = storedItems.some(item => item.hasUpdate);

  return (
    <ListRow
      icon={hasUpdate ? 'update' : 'road-variant'}
      tone={hasUpdate ? 'warning' : 'brand'}
      title={t('roadData.title')}
      description={
        hasUpdate
          ? `${t('roadData.updateAvailable')} · ${names}`
          : names || t('roadData.noneStored')
      }
      onPress={() => navigation.navigate('RoadData')}
    />
  );
};

export default RoadDataSettingsRow;
