import {useTranslation} from 'react-i18next';
import MapButton from '../../components/map/MapButton';
import type {NavigatorCamera} from './useNavigatorCamera';

interface NavigatorButtonsProps {
  camera: NavigatorCamera;
}

const NavigatorButtons = ({camera}: NavigatorButtonsProps) => {
  const {t} = useTranslation();

  return (
    <>
      <MapButton
        icon={camera.isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        label={t('navigator.recentre')}
        onPress={() => camera.setMode('recentre')}
      />
    </>
  );
};

export default NavigatorButtons;
