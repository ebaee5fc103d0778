import {memo, useMemo} from 'react';
import {
  type MarkedRegistration,
  useRegistrationMarkers,
} from '../../components/registrations/useRegistrationMarkers';
import RoadMap from '../map/RoadMap';

const LocationMap = ({id, type, location}: MarkedRegistration) => {
  const registrations = useMemo(
    () => [{id, type, location}],
    [id, type, location],
  );
  const markers = useRegistrationMarkers(registrations);
  return (
    <RoadMap
      isInteractive={false}
      target={{center: location}}
      markers={markers}
    />
  );
};

// The form around it renders on each keystroke.
export default memo(LocationMap);
