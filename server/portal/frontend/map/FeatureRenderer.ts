import * as L from 'leaflet';
import {arrangeMarkers} from './arrangeMarkers';
import type {MapConfiguration} from './configuration';
import {createLayer, type FeatureShape} from './createLayer';
import type {Feature} from './features';

type ClickHandler = (feature: Feature, position: L.LatLng) => void;

function indexByContent(features: Feature[]): Map<string, Feature> {
  return new Map(features.map(feature => [JSON.stringify(feature), feature]));
}

/** Keeps the layers of unchanged features, and with them the focus and tooltips. */
export class FeatureRenderer {
  private readonly layers = new Map<string, FeatureShape>();

  constructor(
    private readonly map: L.Map,
    private readonly configuration: MapConfiguration,
    private readonly onClick: ClickHandler,
  ) {}

  renderFeatures(features: Feature[], selectedIds: ReadonlySet<string>): void {
    const distinctFeatures = [...indexByContent(features).values()];
    const markers = distinctFeatures.filter(
      feature => feature.type === 'marker',
    );
    const visibleFeatures = indexByContent([
      ...distinctFeatures.filter(feature => feature.type !== 'marker'),
      ...arrangeMarkers(markers, this.map.getZoom(), selectedIds),
    ]);
    for (const [key, layer] of this.layers) {
      if (!visibleFeatures.has(key)) {
        layer.remove();
        this.layers.delete(key);
      }
    }
    for (const [key, feature] of visibleFeatures) {
      const layer = this.layers.get(key) ?? this.addLayer(feature);
      this.layers.set(key, layer);
      markSelection(layer, selectedIds.has(feature.id));
    }
  }

  private addLayer(feature: Feature): FeatureShape {
    const layer = createLayer(feature, this.configuration).addTo(this.map);
    layer.on({click: event => this.onClick(feature, event.latlng)});
    if (layer instanceof L.Marker) {
      layer.on('keydown', ({originalEvent}) => {
        if (originalEvent.key === 'Enter' || originalEvent.key === ' ') {
          originalEvent.preventDefault();
          this.onClick(feature, layer.getLatLng());
        }
      });
    } else {
      // A tooltip's focus listener would make each SVG path a tab stop.
      layer.getElement()?.setAttribute('tabindex', '-1');
    }
    return layer instanceof L.Circle ? layer.bringToBack() : layer;
  }
}

function markSelection(layer: FeatureShape, isSelected: boolean): void {
  const element = layer.getElement();
  element?.classList.toggle('is-selected', isSelected);
  if (layer instanceof L.Marker && element) {
    element.ariaPressed = isSelected ? 'true' : null;
  } else if (layer instanceof L.Polyline && isSelected) {
    layer.bringToFront();
  }
}
