import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import {useRegistrationMarkers} from '../../components/registrations/useRegistrationMarkers';
import type {MapRegion} from '../../models/mapCamera';
import type {BoundingBox} from '../../models/position';
import {useRegistrationsQuery} from '../../redux/queries/registrationQueries';
import type {NavigatorLayer} from './useNavigatorLayers';

const MIN_MARKER_ZOOM = 13.5;
const MAX_MARKER_COUNT = 50;
const BOUNDS_STEP_DEG = 0.005;

/** A map that follows the vehicle then keeps its query for hundreds of metres. */
function roundBoundsOutward(bounds: BoundingBox): BoundingBox {
  const roundDown = (degrees: number): number =>
    Math.floor(degrees / BOUNDS_STEP_DEG) * BOUNDS_STEP_DEG;
  return {
    minLat: roundDown(bounds.minLat),
    minLon: roundDown(bounds.minLon),
    maxLat: roundDown(bounds.maxLat) + BOUNDS_STEP_DEG,
    maxLon: roundDown(bounds.maxLon) + BOUNDS_STEP_DEG,
  };
}

/** The newest registrations in view, at street zoom. */
export function useRegistrationLayer(region: MapRegion | null): NavigatorLayer {
  const navigation = useNavigation();
  const isVisible = region !== null && region.zoom >= MIN_MARKER_ZOOM;
  const {data} = useRegistrationsQuery(
    isVisible
      ? {bounds: roundBoundsOutward(region.bounds), limit: MAX_MARKER_COUNT}
      : skipToken,
  );

  return {
    markers: useRegistrationMarkers(isVisible ? data : undefined),
    onMarkerPress: registrationId =>
      navigation.navigate('RegistrationDetail', {registrationId}),
  };
}
