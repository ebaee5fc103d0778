import {mdiShieldCheck} from '@mdi/js';
import {
  PERMISSION_NAMES,
  type PermissionName,
} from '../../../models/permission';
import Card from './Card';
import SegmentedControl from './SegmentedControl';
import {useControlState, type ControlsProps} from './useControlState';

const LABELS: Record<PermissionName, string> = {
  location: 'Location',
  preciseLocation: 'Precise',
  backgroundLocation: 'Background',
  camera: 'Camera',
};

const PermissionsCard = ({controls}: ControlsProps) => {
  const {permissions} = useControlState(controls);
  return (
    <Card title="Permissions" iconPath={mdiShieldCheck}>
      {PERMISSION_NAMES.map(name => (
        <SegmentedControl
          key={name}
          label={LABELS[name]}
          options={{Granted: 'granted', Ask: 'requestable', Blocked: 'blocked'}}
          value={permissions[name]}
          onChange={status =>
            controls.setState({permissions: {[name]: status}})
          }
        />
      ))}
    </Card>
  );
};

export default PermissionsCard;
