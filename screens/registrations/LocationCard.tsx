import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import ContentCard from '../../components/common/ContentCard';
import {radius, spacing} from '../../components/common/theme';
import LocationSummary from '../../components/registrations/LocationSummary';
import type {MarkedRegistration} from '../../components/registrations/useRegistrationMarkers';
import LocationMap from './LocationMap';

interface LocationCardProps extends MarkedRegistration {
  /** A button beside the road reference. */
  children: ReactNode;
}

/** A registration's marker on a small map, over its road reference. */
const LocationCard = ({children, ...registration}: LocationCardProps) => (
  <ContentCard isFullBleed>
    <View style={styles.map}>
      <LocationMap {...registration} />
    </View>
    <View style={styles.summary}>
      <LocationSummary location={registration.location} />
      {children}
    </View>
  </ContentCard>
);

const styles = StyleSheet.create({
  // The margin frames the map, whose dark land has the page's colour.
  map: {
    height: 116,
    margin: spacing.xs,
    marginBottom: 0,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});

export default LocationCard;
