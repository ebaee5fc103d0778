import {lruMemoize} from '@reduxjs/toolkit';
import type {MapRegion} from '../../models/mapCamera';
import type {MapLine, MapMarker} from '../../models/mapOverlay';
import {useTrackLayer} from '../tracking/useTrackLayer';
import {useRegistrationLayer} from './useRegistrationLayer';
import {useRouteLayer} from './useRouteLayer';

/** What one feature draws on the Navigator's map. */
export interface NavigatorLayer {
  markers?: MapMarker[];
  lines?: MapLine[];
  onMarkerPress?(id: string): void;
}

// A new array would make the map rebuild all its polylines on each fix.
const mergeLines = lruMemoize((...lists: (MapLine[] | undefined)[]) =>
  lists.flatMap(lines => lines ?? []),
);

export function useNavigatorLayers(
  region: MapRegion | null,
): Required<NavigatorLayer> {
  const trackLayer = useTrackLayer();
  // A recording track has the brand colour, so the route then takes another.
  const routeTone = trackLayer.lines.length > 0 ? 'info' : 'brand';
  const layers: NavigatorLayer[] = [
    trackLayer,
    useRegistrationLayer(region),
    useRouteLayer(routeTone),
  ];

  return {
    markers: layers.flatMap(layer => layer.markers ?? []),
    lines: mergeLines(...layers.map(layer => layer.lines)),
    onMarkerPress: id =>
      layers
        .find(layer => layer.markers?.some(marker => marker.id === id))
        ?.onMarkerPress?.(id),
  };
}
