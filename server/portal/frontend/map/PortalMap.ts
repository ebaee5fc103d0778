import * as L from 'leaflet';
import {
  getMetresPerDp,
  MAX_ZOOM,
  NORWAY_CAMERA,
  STREET_ZOOM,
} from '../../../../models/mapCamera';
import type {Coordinate} from '../../../../models/position';
import {
  findCandidates,
  matchSegment,
  MAX_MATCH_DISTANCE_M,
  type RoadMatch,
} from '../../../../models/roadMatching';
import {
  decodeSegment,
  type EncodedSegment,
} from '../../../../models/roadSegment';
import {getElement, readEmbeddedJson} from '../shell/dom';
import {fetchJson, LatestRequest} from '../shell/fetchJson';
import type {MapConfiguration} from './configuration';
import {createBaseMap} from './createBaseMap';
import {FeatureRenderer} from './FeatureRenderer';
import {
  getFeatureBounds,
  toCoordinate,
  toLatLng,
  toLatLngBounds,
  type Feature,
} from './features';
import {showReferencePopup} from './referencePopup';

declare global {
  interface HTMLElementEventMap {
    /** Unless it is cancelled, the map shows the road reference. */
    'map:click': CustomEvent<Coordinate>;
    /** Unless it is cancelled, the browser opens the feature's `href`. */
    'map:feature-click': CustomEvent<Feature>;
  }
}

/** The horizontal padding clears the zoom buttons and a caption. */
const FIT_PADDING_PX = L.point(76, 36);
const CLICK_TOLERANCE_PX = 12;
const MAX_CLICK_TOLERANCE_M = 500;
/** Loads a margin around the viewport, so that its edge cuts no marker off. */
const VIEWPORT_MARGIN = 0.1;

function formatBounds(bounds: L.LatLngBounds): string {
  return [
    Math.max(bounds.getWest(), -180),
    Math.max(bounds.getSouth(), -90),
    Math.min(bounds.getEast(), 180),
    Math.min(bounds.getNorth(), 90),
  ]
    .map(edge => edge.toFixed(6))
    .join();
}

/** The map that the `map` template tag declares. */
export class PortalMap {
  readonly leaflet: L.Map;
  readonly configuration: MapConfiguration;
  private readonly renderer: FeatureRenderer;
  private features: Feature[];
  private featuresUrl: string;
  private loadedFeatures: Feature[] = [];
  private selectedIds = new Set<string>();
  private readonly featuresRequest = new LatestRequest<{
    features: Feature[];
    notice: string;
  }>();

  constructor(
    readonly element: HTMLElement,
    signal: AbortSignal,
  ) {
    this.configuration = readEmbeddedJson(element);
    this.features = this.configuration.features;
    this.featuresUrl = this.configuration.featuresUrl;
    this.leaflet = createBaseMap(element, this.configuration, signal);
    this.renderer = new FeatureRenderer(
      this.leaflet,
      this.configuration,
      (feature, position) => this.handleFeatureClick(feature, position),
    );
    this.leaflet.on({
      click: event => this.handleClick(event.latlng),
      moveend: () => {
        this.renderFeatures();
        this.loadFeatures();
      },
    });
    signal.addEventListener('abort', () => this.featuresRequest.abort());
    this.showFirstView();
  }

  /** Replaces the embedded features. Those from the URL stay. */
  setFeatures(features: Feature[]): void {
    this.features = features;
    this.renderFeatures();
  }

  setFeaturesUrl(url: string): Promise<void> {
    this.featuresUrl = url;
    return this.loadFeatures();
  }

  setSelectedIds(ids: Iterable<string>): void {
    this.selectedIds = new Set(ids);
    this.renderFeatures();
  }

  fitFeatures(features: Feature[], options?: L.FitBoundsOptions): void {
    const bounds = L.latLngBounds([]);
    features.forEach(feature => bounds.extend(getFeatureBounds(feature)));
    this.fitBounds(bounds, options);
  }

  fitBounds(bounds: L.LatLngBounds, options?: L.FitBoundsOptions): void {
    if (bounds.isValid()) {
      this.leaflet.fitBounds(bounds, {
        padding: FIT_PADDING_PX,
        maxZoom: STREET_ZOOM,
        ...options,
      });
    }
  }

  /** The query of `parse_viewport`. `margin` is a fraction of the map's size. */
  getViewportParameters(margin = 0): {bbox: string; zoom: number} {
    return {
      bbox: formatBounds(this.leaflet.getBounds().pad(margin)),
      zoom: Math.round(this.leaflet.getZoom()),
    };
  }

  /** The nearest road within `radiusM`. The status is `noData` if the request fails. */
  async findRoadMatch(
    coordinate: Coordinate,
    radiusM = this.getClickToleranceM(coordinate),
  ): Promise<RoadMatch> {
    const body = await fetchJson<{segments: EncodedSegment[]}>(
      this.configuration.segmentsUrl,
      {
        lat: coordinate.lat,
        lon: coordinate.lon,
        radius: radiusM,
      },
    );
    if (!body) {
      return {status: 'noData'};
    }
    const segments = body.segments.map(segment => decodeSegment(segment, ''));
    const [nearest] = findCandidates(segments, coordinate, radiusM);
    return nearest
      ? matchSegment(nearest.segment, coordinate)
      : {status: 'offNetwork', distanceM: null};
  }

  private getClickToleranceM(center: Coordinate): number {
    const toleranceM =
      CLICK_TOLERANCE_PX *
      getMetresPerDp({center, zoom: this.leaflet.getZoom()});
    return Math.min(
      Math.max(toleranceM, MAX_MATCH_DISTANCE_M),
      MAX_CLICK_TOLERANCE_M,
    );
  }

  private showFirstView(): void {
    if (this.configuration.bounds) {
      this.fitBounds(toLatLngBounds(this.configuration.bounds));
    } else if (this.features.length > 0) {
      this.fitFeatures(this.features);
    } else {
      this.leaflet.setView(toLatLng(NORWAY_CAMERA.center), NORWAY_CAMERA.zoom);
    }
  }

  private async loadFeatures(): Promise<void> {
    if (!this.featuresUrl) {
      return;
    }
    const body = await this.featuresRequest.fetchJson(
      this.featuresUrl,
      this.getViewportParameters(VIEWPORT_MARGIN),
    );
    if (body) {
      this.loadedFeatures = body.features;
      getElement(this.element, '.map-notice').textContent =
        body.notice || this.configuration.notice;
      this.renderFeatures();
    }
  }

  /** An embedded feature replaces the loaded ones that have its id. */
  private renderFeatures(): void {
    const embeddedIds = new Set(
      this.features.map(({id}) => id).filter(Boolean),
    );
    const loadedFeatures = this.loadedFeatures.filter(
      ({id}) => !embeddedIds.has(id),
    );
    this.renderer.renderFeatures(
      [...loadedFeatures, ...this.features],
      this.selectedIds,
    );
  }

  private handleClick(position: L.LatLng): void {
    const coordinate = toCoordinate(position);
    if (this.dispatchEvent('map:click', coordinate)) {
      showReferencePopup(this, coordinate);
    }
  }

  private handleFeatureClick(feature: Feature, position: L.LatLng): void {
    if (feature.type === 'cluster') {
      // The zoom removes the cluster, which may have the keyboard focus.
      this.element.focus({preventScroll: true});
      this.fitFeatures([feature], {maxZoom: MAX_ZOOM});
    } else if (this.dispatchEvent('map:feature-click', feature)) {
      if (feature.href && feature.href !== window.location.pathname) {
        window.location.assign(feature.href);
      } else {
        this.handleClick(position);
      }
    }
  }

  /** Returns false if a listener cancelled the event. */
  private dispatchEvent(
    type: 'map:click' | 'map:feature-click',
    detail: Coordinate | Feature,
  ): boolean {
    return this.element.dispatchEvent(
      new CustomEvent(type, {detail, bubbles: true, cancelable: true}),
    );
  }
}
