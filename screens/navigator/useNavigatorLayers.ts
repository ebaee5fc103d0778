import type {MapRegion} from '../../models/mapCamera';
import type {MapLine, MapMarker} from '../../models/mapOverlay';
import {useRouteLayer} from './useRouteLayer';

/** What one feature draws on the Navigator's map. */
export interface NavigatorLayer {
  markers?: MapMarker[];
  lines?: MapLine[];
  onMarkerPress?(id: string): void;
}

export function useNavigatorLayers(
  _region: MapRegion | null,
): Required<NavigatorLayer> {
  const layers: NavigatorLayer[] = [useRouteLayer()];

  return {
    markers: layers.flatMap(layer => layer.markers ?? []),
    lines: layers.flatMap(layer => layer.lines ?? []),
    onMarkerPress: id =>
      layers
        .find(layer => layer.markers?.some(marker => marker.id === id))
        ?.onMarkerPress?.(id),
  };
}
