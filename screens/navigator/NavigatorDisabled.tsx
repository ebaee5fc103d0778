import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import ProgressMeter from '../../components/common/ProgressMeter';
import StateMessage from '../../components/common/StateMessage';
import {getDownloadFraction} from '../../models/roadArea';
import {useAppSelector} from '../../redux/hooks';
import {selectRoadData} from '../../redux/slices/roadDataSlice';
import UnreadableRoadData from '../roadData/UnreadableRoadData';

const NavigatorDisabled = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {downloads, isUnreadable} = useAppSelector(selectRoadData);
  const download = downloads.find(({status}) => status === 'downloading');

  if (isUnreadable) {
    return <UnreadableRoadData />;
  }
  if (download) {
    const title = t('roadData.progressLabel', {name: download.area.name});
    return (
      <StateMessage
        icon="tray-arrow-down"
        title={title}
        message={t('navigator.disabled.downloadingMessage')}>
        <ProgressMeter
          fraction={getDownloadFraction(download)}
          accessibilityLabel={title}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="road-variant"
      title={t('navigator.disabled.title')}
      message={t('navigator.disabled.message')}>
      <ActionButton
        label={t('navigator.disabled.action')}
        onPress={() => navigation.navigate('RoadData')}
      />
    </StateMessage>
  );
};

export default NavigatorDisabled;
