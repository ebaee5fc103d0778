import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MessagePanel from '../../components/navigator/MessagePanel';
import OffNetworkPanel from '../../components/navigator/OffNetworkPanel';
import ReferencePanel from '../../components/navigator/ReferencePanel';
import {formatCoordinate} from '../../models/geometry';
import {copyText} from '../../redux/actions/navigatorActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {selectIsRoadDataUnreadable} from '../../redux/slices/roadDataSlice';
import {usePosition} from '../common/usePosition';
import NoPositionPanel from './NoPositionPanel';

/** Shows the current road reference, or why there is none. */
const PositionPanel = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const position = usePosition();
  const {preciseLocation} = useAppSelector(selectPermissions);
  const isUnreadable = useAppSelector(selectIsRoadDataUnreadable);
  const noDataKey = isUnreadable ? 'navigator.unreadable' : 'navigator.noData';

  if (preciseLocation !== 'granted') {
    return <NoPositionPanel cause="approximate" />;
  }
  if (!('fix' in position)) {
    return <NoPositionPanel cause={position.status} />;
  }
  const {fix, match} = position;
  switch (match.status) {
    case 'matched':
      return (
        <ReferencePanel
          position={position}
          reference={match.reference}
          onCopy={() => dispatch(copyText(match.reference.label))}
        />
      );
    case 'offNetwork':
      return (
        <OffNetworkPanel
          position={position}
          distanceM={match.distanceM}
          onCopy={() => dispatch(copyText(formatCoordinate(fix)))}
        />
      );
    case 'noData':
      return (
        <MessagePanel
          icon="map-marker-question-outline"
          title={t(`${noDataKey}.title`)}
          message={t(`${noDataKey}.message`)}
          action={{
            label: t('navigator.disabled.action'),
            onPress: () => navigation.navigate('RoadData'),
          }}
        />
      );
  }
};

export default PositionPanel;
