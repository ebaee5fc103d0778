import {circle, layerGroup, polyline, type Layer, type Map} from 'leaflet';
import {useEffect} from 'react';
import type {FileSystem} from '../../../device/FileSystem';
import type {MapViewProps} from '../../../device/MapView';
import {CachedTileLayer} from './CachedTileLayer';
import {toLeaflet} from './conversions';
import LeafletMarker from './LeafletMarker';

interface LeafletOverlaysProps extends Pick<
  MapViewProps,
  'tiles' | 'polylines' | 'circles' | 'markers'
> {
  map: Map;
  fileSystem: FileSystem;
}

const OVERLAY_PANE_Z_INDEX = 400;

function getPaneName(map: Map, zIndex: number): string {
  const name = `layer-${zIndex}`;
  const pane = map.getPane(name) ?? map.createPane(name);
  pane.style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  return name;
}

/** Returns the function that removes `layers` again. */
function addLayers(map: Map, layers: Layer[]): () => void {
  const group = layerGroup(layers).addTo(map);
  return () => group.remove();
}

const LeafletOverlays = ({
  map,
  fileSystem,
  tiles,
  polylines,
  circles,
  markers,
}: LeafletOverlaysProps) => {
  useEffect(
    () => addLayers(map, [new CachedTileLayer(tiles, fileSystem)]),
    [map, tiles, fileSystem],
  );

  useEffect(() => {
    const layers = polylines.map(line =>
      polyline(line.coordinates.map(toLeaflet), {
        color: line.color,
        weight: line.widthDp,
        dashArray: line.dashPatternDp?.join(),
        lineCap: line.dashPatternDp ? 'butt' : 'round',
        smoothFactor: 0.2,
        interactive: false,
        pane: getPaneName(map, line.zIndex),
      }),
    );
    return addLayers(map, layers);
  }, [map, polylines]);

  useEffect(() => {
    const layers = circles.map(overlay =>
      circle(toLeaflet(overlay.center), {
        radius: overlay.radiusM,
        color: overlay.strokeColor,
        weight: overlay.strokeWidthDp,
        fillColor: overlay.fillColor,
        fillOpacity: 1,
        interactive: false,
        pane: getPaneName(map, overlay.zIndex),
      }),
    );
    return addLayers(map, layers);
  }, [map, circles]);

  return markers.map(marker => (
    <LeafletMarker
      key={`${marker.id}:${marker.contentKey}`}
      map={map}
      marker={marker}
    />
  ));
};

export default LeafletOverlays;
