import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useRegistrationMarkers} from '../../components/registrations/useRegistrationMarkers';
import {getCircleTarget} from '../../models/mapCamera';
import type {BoundingBox} from '../../models/position';
import type {Project} from '../../models/project';
import {useRegistrationsQuery} from '../../redux/queries/registrationQueries';
import RoadMap from '../map/RoadMap';

const MAX_MARKER_COUNT = 1000;

interface ProjectMapProps {
  project: Project;
}

/** The project's circle, and its newest registrations in the visible area. */
const ProjectMap = ({project: {id, center, radiusM}}: ProjectMapProps) => {
  const {navigate} = useNavigation();
  const [bounds, setBounds] = useState<BoundingBox | null>(null);
  const {data} = useRegistrationsQuery({
    projectId: id,
    bounds,
    limit: MAX_MARKER_COUNT,
  });
  const markers = useRegistrationMarkers(data);
  const circles = useMemo(() => [{id, center, radiusM}], [id, center, radiusM]);

  return (
    <RoadMap
      showsScale
      target={getCircleTarget(center, radiusM)}
      circles={circles}
      markers={markers}
      onRegionChange={region => setBounds(region.bounds)}
      onMarkerPress={registrationId =>
        navigate('RegistrationDetail', {registrationId})
      }
    />
  );
};

export default ProjectMap;
