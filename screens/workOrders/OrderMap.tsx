import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {touchSize} from '../../components/common/theme';
import {useRegistrationMarkers} from '../../components/registrations/useRegistrationMarkers';
import {getBoundsCorners} from '../../models/geometry';
import type {BoundingBox} from '../../models/position';
import type {Registration} from '../../models/registration';
import {isResolved} from '../../models/workOrder';
import ClusterMap from '../registry/ClusterMap';

interface OrderMapProps {
  workOrderId: string;
  objectBounds: BoundingBox | null;
  findings: Registration[];
  bottomPadding: number;
  onSelectObject(objectId: string): void;
}

/** The order's objects and unresolved findings. */
const OrderMap = ({
  workOrderId,
  objectBounds,
  findings,
  bottomPadding,
  onSelectObject,
}: OrderMapProps) => {
  const {navigate} = useNavigation();
  const openFindings = useMemo(
    () => findings.filter(finding => !isResolved(finding)),
    [findings],
  );
  const coordinates = [
    ...(objectBounds ? getBoundsCorners(objectBounds) : []),
    ...findings.map(finding => finding.location),
  ];

  return (
    <ClusterMap
      scope={{workOrderId}}
      target={{coordinates}}
      // The layout's button covers the upper right corner.
      padding={{bottom: bottomPadding, right: touchSize.primary}}
      otherMarkers={useRegistrationMarkers(openFindings)}
      onObjectPress={onSelectObject}
      onOtherMarkerPress={registrationId =>
        navigate('RegistrationDetail', {registrationId})
      }
    />
  );
};

export default OrderMap;
