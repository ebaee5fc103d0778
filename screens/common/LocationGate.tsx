import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import StateMessage from '../../components/common/StateMessage';
import {requestPermission} from '../../redux/actions/permissionActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import Screen from './Screen';

interface LocationGateProps {
  /** The title of the tab that needs the permission. */
  title: string;
  children: ReactNode;
}

/** Shows the location permission screen in place of a tab until it is granted. */
const LocationGate = ({title, children}: LocationGateProps) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectPermissions).location;
  const isBlocked = status === 'blocked';

  if (status === 'granted') {
    return children;
  }
  return (
    <Screen kind="tab" title={title}>
      <StateMessage
        icon={isBlocked ? 'map-marker-off' : 'map-marker-radius'}
        tone={isBlocked ? 'warning' : 'brand'}
        title={t('permissions.gate.title')}
        message={t(
          isBlocked
            ? 'permissions.gate.blockedMessage'
            : 'permissions.gate.message',
        )}>
        <ActionButton
          label={t(
            isBlocked ? 'permissions.openSettings' : 'permissions.gate.allow',
          )}
          onPress={() => dispatch(requestPermission('location'))}
        />
      </StateMessage>
    </Screen>
  );
};

export default LocationGate;
