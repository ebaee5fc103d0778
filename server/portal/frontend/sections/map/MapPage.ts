import {getPortalMap, type PortalMap} from '../../map';
import {renderAge, setServerTime} from '../../map/ages';
import {toLatLngBounds, type Bounds} from '../../map/features';
import {getElement, swapContent} from '../../shell/dom';
import {LatestRequest} from '../../shell/fetchJson';
import {subscribeToLiveUpdates} from './liveUpdates';
import {MapSearch} from './MapSearch';
import {findSelectionKey, MapSelection} from './MapSelection';
import {
  readUrlParameter,
  restoreView,
  storeView,
  writeUrlParameters,
} from './urlState';

const AGE_INTERVAL_MS = 5000;

function findItemKey({target}: Event): string | undefined {
  const item =
    target instanceof Element
      ? target.closest<HTMLElement>('[data-selection-key]')
      : null;
  return item?.dataset.selectionKey;
}

/** Connects the filters, the list, the search and the map. */
export class MapPage {
  private readonly map: PortalMap;
  private readonly selection: MapSelection;
  private readonly filterForm: HTMLFormElement;
  private readonly list: HTMLElement;
  private readonly panelRequest = new LatestRequest<{
    html: string;
    bounds: Bounds | null;
  }>();
  private haveFiltersChanged = false;

  constructor(private readonly page: HTMLElement) {
    this.map = getPortalMap(page.querySelector('.map'));
    this.selection = new MapSelection(page, this.map);
    this.filterForm = getElement(page, '.map-filters');
    this.list = getElement(page, '#map-list');
  }

  mountPage(): void {
    setServerTime(this.page.dataset.serverTime ?? '');
    this.renderAges();
    setInterval(() => this.renderAges(), AGE_INTERVAL_MS);
    this.restoreFromUrl();
    this.addFilterListeners();
    this.addSelectionListeners();
    new MapSearch(
      getElement(this.page, '.map-search'),
      this.map,
      this.selection,
    ).addListeners();
    subscribeToLiveUpdates({
      onChange: () => {
        this.loadRecords();
        this.selection.refreshRecord();
      },
      onConnectionChange: isConnected => {
        getElement(this.page, '[data-live-state=connected]').hidden =
          !isConnected;
        getElement(this.page, '[data-live-state=disconnected]').hidden =
          isConnected;
      },
    });
  }

  private restoreFromUrl(): void {
    const {leaflet} = this.map;
    const hasView = restoreView(leaflet);
    leaflet.on('moveend', () => storeView(leaflet));
    this.loadFeatures();
    this.selection.selectRecord(readUrlParameter('selected'), {
      movesMap: !hasView,
      movesFocus: false,
    });
  }

  private addFilterListeners(): void {
    this.filterForm.addEventListener('submit', event => event.preventDefault());
    this.filterForm.addEventListener('change', () => {
      this.haveFiltersChanged = true;
      writeUrlParameters(this.readFilters());
      this.loadRecords();
    });
  }

  private addSelectionListeners(): void {
    this.list.addEventListener('click', event =>
      this.selection.selectRecord(findItemKey(event) ?? '', {movesMap: true}),
    );
    this.list.addEventListener('pointerover', event =>
      this.selection.markRecords(findItemKey(event)),
    );
    this.list.addEventListener('pointerleave', () =>
      this.selection.markRecords(),
    );
    this.page.addEventListener('map:feature-click', event => {
      const key = findSelectionKey(event.detail);
      if (key) {
        event.preventDefault();
        this.selection.selectRecord(key);
      }
    });
  }

  private readFilters(): Record<string, string> {
    const entries = [...new FormData(this.filterForm)];
    return Object.fromEntries(
      entries.map(([name, value]) => [name, String(value)]),
    );
  }

  private loadFeatures(): void {
    this.map.setFeaturesUrl(
      `/portal/map/features?${new URLSearchParams(this.readFilters())}`,
    );
  }

  private async loadRecords(): Promise<void> {
    this.loadFeatures();
    const body = await this.panelRequest.fetchJson(
      '/portal/map/panel',
      this.readFilters(),
    );
    if (!body) {
      return;
    }
    swapContent(this.list, body.html);
    this.renderAges();
    this.selection.markRecords();
    if (this.haveFiltersChanged) {
      this.haveFiltersChanged = false;
      this.list.scrollTop = 0;
      this.fitBoundsIfOutOfView(body.bounds);
    }
  }

  /** Keeps the user's view unless the records lie entirely outside it. */
  private fitBoundsIfOutOfView(bounds: Bounds | null): void {
    if (
      bounds &&
      !this.map.leaflet.getBounds().intersects(toLatLngBounds(bounds))
    ) {
      this.map.fitBounds(toLatLngBounds(bounds));
    }
  }

  private renderAges(): void {
    this.page.querySelectorAll<HTMLTimeElement>('time.age').forEach(renderAge);
  }
}
