import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../redux/hooks';
import {selectHasRoadData} from '../../redux/slices/roadDataSlice';
import LocationGate from '../common/LocationGate';
import Screen from '../common/Screen';
import NavigatorContent from './NavigatorContent';
import NavigatorDisabled from './NavigatorDisabled';

const NavigatorScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasRoadData = useAppSelector(selectHasRoadData);
  const [isFirstRun] = useState(!hasRoadData);
  const title = t('common.tabs.navigator');

  useEffect(() => {
    if (isFirstRun) {
      navigation.navigate('RoadData');
    }
  }, [isFirstRun, navigation]);

  return hasRoadData ? (
    <LocationGate title={title}>
      <NavigatorContent />
    </LocationGate>
  ) : (
    <Screen kind="tab" title={title}>
      <NavigatorDisabled />
    </Screen>
  );
};

export default NavigatorScreen;
