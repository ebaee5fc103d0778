import * as L from 'leaflet';
import {MAX_ZOOM, MIN_ZOOM} from '../../../../models/mapCamera';
import type {MapConfiguration} from './configuration';

const CREDIT = '© Statens vegvesen (NLOD) · Kartverket (CC BY 4.0)';
const WORLD_BOUNDS = L.latLngBounds([-85, -180], [85, 180]);

function addTiles(map: L.Map, signal: AbortSignal): void {
  const darkScheme = window.matchMedia('(prefers-color-scheme: dark)');
  const getUrl = () =>
    `/tiles/${darkScheme.matches ? 'dark' : 'light'}/{z}/{x}/{y}.png`;
  const tiles = L.tileLayer(getUrl(), {maxZoom: MAX_ZOOM}).addTo(map);
  darkScheme.addEventListener('change', () => tiles.setUrl(getUrl()), {signal});
}

/** Lets the wheel scroll the page until the user has clicked the map. */
function zoomByWheelWhileFocused(map: L.Map): void {
  map.scrollWheelZoom.disable();
  map
    .getContainer()
    .addEventListener('focusin', () => map.scrollWheelZoom.enable());
  map
    .getContainer()
    .addEventListener('focusout', () => map.scrollWheelZoom.disable());
}

/** A map with tiles and controls, and no view yet. `signal` removes it. */
export function createBaseMap(
  element: HTMLElement,
  {texts}: MapConfiguration,
  signal: AbortSignal,
): L.Map {
  const map = L.map(element, {
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxBounds: WORLD_BOUNDS,
    zoomControl: false,
    fadeAnimation: false,
  });
  addTiles(map, signal);
  map.attributionControl.setPrefix(false).addAttribution(CREDIT);
  L.control.scale({imperial: false}).addTo(map);
  L.control
    .zoom({
      position: 'bottomright',
      zoomInTitle: texts.zoomIn,
      zoomOutTitle: texts.zoomOut,
    })
    .addTo(map);
  if (!element.closest('.page-full')) {
    zoomByWheelWhileFocused(map);
  }
  const resizeObserver = new ResizeObserver(() => map.invalidateSize());
  resizeObserver.observe(element);
  signal.addEventListener('abort', () => {
    resizeObserver.disconnect();
    map.remove();
  });
  return map;
}
