import 'leaflet/dist/leaflet.css';
import './controls.css';
import './features.css';
import {registerBehavior} from '../shell/behaviors';
import {PointPicker} from './PointPicker';
import {PortalMap} from './PortalMap';

export type {Feature} from './features';
export type {PortalMap};

const mapsByElement = new WeakMap<Element, PortalMap>();

/** A module that imports this one registers its behaviours after the map's. */
export function getPortalMap(element: Element | null): PortalMap {
  const map = element && mapsByElement.get(element);
  if (!map) {
    throw new Error('element is not a map from the `map` template tag.');
  }
  return map;
}

registerBehavior('.map', (element, signal) => {
  const map = new PortalMap(element, signal);
  mapsByElement.set(element, map);
  if (map.configuration.inputIds.lat) {
    new PointPicker(map).bindInputs();
  }
});
