import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import {isDownloadActive} from '../../models/roadArea';
import {useAppSelector} from '../../redux/hooks';
import {
  selectHasRoadData,
  selectRoadData,
} from '../../redux/slices/roadDataSlice';
import Screen from '../common/Screen';
import type {ScreenProps} from '../common/ScreenProps';
import {useKeepAwake} from '../common/useKeepAwake';
import RoadDataContent from './RoadDataContent';

const RoadDataScreen = ({navigation}: ScreenProps<'RoadData'>) => {
  const {t} = useTranslation();
  const {downloads} = useAppSelector(selectRoadData);
  const hasRoadData = useAppSelector(selectHasRoadData);
  const [isFirstRun] = useState(!hasRoadData);
  // A locked phone suspends the download.
  useKeepAwake(downloads.some(isDownloadActive));

  return (
    <Screen
      title={t('roadData.title')}
      subtitle={t('roadData.subtitle')}
      footer={
        isFirstRun &&
        hasRoadData && (
          <ActionButton
            label={t('roadData.openNavigator')}
            onPress={() => navigation.popTo('Home', {screen: 'Navigator'})}
          />
        )
      }>
      <RoadDataContent />
    </Screen>
  );
};

export default RoadDataScreen;
