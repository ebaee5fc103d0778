import {useTranslation} from 'react-i18next';
import ScrollContent from '../../components/common/ScrollContent';
import PermissionCard from '../../components/settings/PermissionCard';
import {PERMISSION_NAMES} from '../../models/permission';
import {requestPermission} from '../../redux/actions/permissionActions';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import Screen from '../common/Screen';

const DeviceAccessScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const permissions = useAppSelector(selectPermissions);

  return (
    <Screen title={t('permissions.title')} subtitle={t('permissions.subtitle')}>
      <ScrollContent>
        {PERMISSION_NAMES.map(name => (
          <PermissionCard
            key={name}
            name={name}
            status={permissions[name]}
            onRequest={() => dispatch(requestPermission(name))}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default DeviceAccessScreen;
