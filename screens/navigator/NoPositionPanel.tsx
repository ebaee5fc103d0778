import {useTranslation} from 'react-i18next';
import MessagePanel from '../../components/navigator/MessagePanel';
import {
  openLocationSettings,
  requestPermission,
} from '../../redux/actions/permissionActions';
import {useAppDispatch} from '../../redux/hooks';

interface NoPositionPanelProps {
  cause: 'waiting' | 'unavailable' | 'approximate';
}

const NoPositionPanel = ({cause}: NoPositionPanelProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const title = t(`navigator.${cause}.title`);

  switch (cause) {
    case 'waiting':
      return (
        <MessagePanel
          icon="satellite-variant"
          title={title}
          message={t('navigator.waiting.message')}
        />
      );
    case 'unavailable':
      return (
        <MessagePanel
          icon="map-marker-off"
          title={title}
          message={t('navigator.unavailable.message')}
          action={{
            label: t('permissions.openSettings'),
            onPress: () => dispatch(openLocationSettings()),
          }}
        />
      );
    case 'approximate':
      return (
        <MessagePanel
          icon="map-marker-radius"
          title={title}
          message={t('permissions.preciseLocation.description')}
          action={{
            label: t('permissions.allow'),
            onPress: () => dispatch(requestPermission('preciseLocation')),
          }}
        />
      );
  }
};

export default NoPositionPanel;
