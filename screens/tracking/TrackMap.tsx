import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {touchSize} from '../../components/common/theme';
import {useRegistrationMarkers} from '../../components/registrations/useRegistrationMarkers';
import {buildTrackMarker} from '../../components/tracking/buildTrackMarker';
import type {Registration} from '../../models/registration';
import {
  buildLegLines,
  getTrackEnds,
  isRoundTrip,
  type TrackLeg,
} from '../../models/trackLeg';
import RoadMap from '../map/RoadMap';

interface TrackMapProps {
  /** At least one. */
  legs: TrackLeg[];
  isRecording: boolean;
  registrations: Registration[] | undefined;
  bottomPadding: number;
}

const TrackMap = ({
  legs,
  isRecording,
  registrations,
  bottomPadding,
}: TrackMapProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const registrationMarkers = useRegistrationMarkers(registrations);
  const lines = useMemo(() => buildLegLines(legs), [legs]);
  const coordinates = useMemo(
    () => lines.flatMap(line => line.coordinates),
    [lines],
  );
  const markers = useMemo(() => {
    const {start, end} = getTrackEnds(legs);
    if (!isRecording && isRoundTrip(coordinates)) {
      return [...registrationMarkers, buildTrackMarker(t, 'roundTrip', start)];
    }
    return [
      ...registrationMarkers,
      buildTrackMarker(t, 'start', start),
      buildTrackMarker(t, isRecording ? 'latest' : 'end', end),
    ];
  }, [coordinates, isRecording, legs, registrationMarkers, t]);

  return (
    <RoadMap
      target={{coordinates}}
      // The layout's button covers the upper right corner.
      padding={{bottom: bottomPadding, right: touchSize.primary}}
      lines={lines}
      markers={markers}
      onMarkerPress={id =>
        registrationMarkers.some(marker => marker.id === id) &&
        navigate('RegistrationDetail', {registrationId: id})
      }
    />
  );
};

export default TrackMap;
