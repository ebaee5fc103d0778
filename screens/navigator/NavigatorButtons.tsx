import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MapButton from '../../components/map/MapButton';
import {useAppSelector} from '../../redux/hooks';
import {selectCanWrite} from '../../redux/slices/sessionSlice';
import type {NavigatorCamera} from './useNavigatorCamera';

interface NavigatorButtonsProps {
  camera: NavigatorCamera;
}

const NavigatorButtons = ({camera}: NavigatorButtonsProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useAppSelector(selectCanWrite);

  return (
    <>
      <MapButton
        icon={camera.isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        label={t('navigator.recentre')}
        onPress={() => camera.setMode('recentre')}
      />
      {canWrite && (
        <>
          <MapButton
            icon="map-marker-plus"
            label={t('navigator.newRegistration')}
            onPress={() => navigation.navigate('RegistrationForm')}
          />
          <MapButton
            variant="primary"
            icon="camera"
            label={t('navigator.camera')}
            onPress={() => navigation.navigate('StampedCamera')}
          />
        </>
      )}
    </>
  );
};

export default NavigatorButtons;
