import {divIcon, marker as createMarker, type Map} from 'leaflet';
import {useEffect, useEffectEvent, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MarkerOverlay} from '../../../device/MapView';
import {fromLeaflet, toLeaflet} from './conversions';

interface LeafletMarkerProps {
  map: Map;
  marker: MarkerOverlay;
}

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

const LeafletMarker = ({map, marker}: LeafletMarkerProps) => {
  const {size, coordinate, onPress, onDragEnd} = marker;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    createMarker(toLeaflet(coordinate), {
      icon: divIcon({
        html: element,
        className: '',
        iconSize: [size.width, size.height],
        iconAnchor: [
          size.width / 2,
          marker.anchor === 'bottom' ? size.height : size.height / 2,
        ],
      }),
      interactive: Boolean(onPress ?? onDragEnd),
      draggable: Boolean(onDragEnd),
      keyboard: false,
      zIndexOffset: marker.zIndex * Z_INDEX_STEP,
    }),
  );

  const reportPress = useEffectEvent(() => onPress?.());
  const reportDrag = useEffectEvent(() =>
    onDragEnd?.(fromLeaflet(layer.getLatLng())),
  );
  useEffect(() => {
    const handlers = {click: () => reportPress(), dragend: () => reportDrag()};
    layer.on(handlers).addTo(map);
    return () => {
      layer.off(handlers).remove();
    };
  }, [layer, map]);

  const {lat, lon} = coordinate;
  useEffect(() => {
    layer.setLatLng([lat, lon]);
  }, [layer, lat, lon]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      aria-hidden={!marker.accessibilityLabel}
      style={{...size, rotate: `${marker.rotationDeg ?? 0}deg`}}>
      {marker.content}
    </div>,
    element,
  );
};

export default LeafletMarker;
