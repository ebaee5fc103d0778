import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import ContentCard from '../../components/common/ContentCard';
import {spacing} from '../../components/common/theme';
import LocationSummary from '../../components/registrations/LocationSummary';
import {
  type MarkedRegistration,
  useRegistrationMarkers,
} from '../../components/registrations/useRegistrationMarkers';
import RoadMap from '../map/RoadMap';

interface LocationCardProps extends MarkedRegistration {
  /** A button beside the road reference. */
  children: ReactNode;
}

/** A registration's marker on a small map, over its road reference. */
const LocationCard = ({id, type, location, children}: LocationCardProps) => {
  const registrations = useMemo(
    () => [{id, type, location}],
    [id, type, location],
  );
  const markers = useRegistrationMarkers(registrations);

  return (
    <ContentCard isFullBleed>
      <View style={styles.map}>
        <RoadMap
          isInteractive={false}
          target={{center: location}}
          markers={markers}
        />
      </View>
      <View style={styles.summary}>
        <LocationSummary location={location} />
        {children}
      </View>
    </ContentCard>
  );
};

const styles = StyleSheet.create({
  map: {height: 120},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});

export default LocationCard;
