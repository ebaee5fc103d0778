import * as L from 'leaflet';
import {decodePath} from '../../../../models/path';
import {createElement} from '../shell/dom';
import {renderAge} from './ages';
import type {MapConfiguration} from './configuration';
import {
  toLatLng,
  type ClusterFeature,
  type Feature,
  type MarkerFeature,
} from './features';

export type FeatureShape = L.Marker | L.Polyline | L.Circle;

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const MARKER_SIZE_PX = 32;
const CAPTIONED_Z_OFFSET = 500;
const BACKGROUND_Z_OFFSET = -500;
const BACKGROUND_SCALE = 0.75;

function createIcon(url: string): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const symbol = document.createElementNS(SVG_NAMESPACE, 'use');
  symbol.setAttribute('href', url);
  icon.setAttribute('class', 'icon');
  icon.setAttribute('aria-hidden', 'true');
  icon.append(symbol);
  return icon;
}

function createCaption({caption = '', observedAt}: MarkerFeature): HTMLElement {
  const element = createElement('span', 'map-caption', caption);
  if (observedAt) {
    const age = createElement('time', 'age');
    age.dateTime = observedAt;
    renderAge(age);
    element.append(' ', age);
  }
  return element;
}

function createBadgeMarker(
  feature: MarkerFeature | ClusterFeature,
  content: Node[],
  fullSizePx: number,
  [offsetX, offsetY] = [0, 0],
): L.Marker {
  const sizePx = fullSizePx * (feature.isBackground ? BACKGROUND_SCALE : 1);
  const badge = createElement('span', 'map-badge', ...content);
  badge.classList.toggle('is-background', feature.isBackground === true);
  const icon = L.divIcon({
    html: badge,
    className: `map-${feature.type} tone-${feature.tone}`,
    iconSize: [sizePx, sizePx],
    iconAnchor: [sizePx / 2 - offsetX, sizePx / 2 - offsetY],
    tooltipAnchor: [offsetX, offsetY - sizePx / 2],
  });
  const zIndexOffset = feature.isBackground ? BACKGROUND_Z_OFFSET : 0;
  return L.marker(toLatLng(feature), {icon, zIndexOffset, riseOnHover: true});
}

function createMarker(feature: MarkerFeature, iconsUrl: string): L.Marker {
  const name = feature.caption
    ? createCaption(feature)
    : createElement('span', 'visually-hidden', feature.label);
  const content = [createIcon(`${iconsUrl}#${feature.icon}`), name];
  const marker = createBadgeMarker(
    feature,
    content,
    MARKER_SIZE_PX,
    feature.offsetPx,
  );
  return feature.caption ? marker.setZIndexOffset(CAPTIONED_Z_OFFSET) : marker;
}

function createCluster(
  feature: ClusterFeature,
  labelTemplate: string,
): L.Marker {
  const count = feature.count.toLocaleString(document.documentElement.lang, {
    notation: 'compact',
  });
  const marker = createBadgeMarker(
    feature,
    [new Text(count)],
    feature.count < 100 ? 38 : 44,
  );
  const label = labelTemplate.replace('{count}', count);
  return marker.on('add', () =>
    marker.getElement()?.setAttribute('aria-label', label),
  );
}

function createShape(
  feature: Feature,
  {iconsUrl, texts}: MapConfiguration,
): FeatureShape {
  const pathOptions = {
    className: `map-${feature.type} tone-${feature.tone}`,
    bubblingMouseEvents: false,
  };
  switch (feature.type) {
    case 'marker':
      return createMarker(feature, iconsUrl);
    case 'cluster':
      return createCluster(feature, texts.cluster);
    case 'circle':
      return L.circle(toLatLng(feature), {
        ...pathOptions,
        radius: feature.radiusM,
      });
    case 'line':
      return L.polyline(decodePath(feature.path).map(toLatLng), {
        ...pathOptions,
        dashArray: feature.isDashed ? '4 10' : undefined,
      });
  }
}

/** Leaflet treats a string as HTML, so the tooltip is built from elements. */
function createTooltip({label, detail = ''}: Feature): HTMLElement {
  return createElement(
    'div',
    'map-text',
    createElement('strong', '', label),
    createElement('span', 'secondary', detail),
  );
}

export function createLayer(
  feature: Feature,
  configuration: MapConfiguration,
): FeatureShape {
  const shape = createShape(feature, configuration);
  if (feature.label) {
    shape.bindTooltip(() => createTooltip(feature), {
      direction: 'top',
      opacity: 1,
      sticky: shape instanceof L.Path,
    });
  }
  return shape;
}
