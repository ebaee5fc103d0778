import {getPortalMap, type Feature, type PortalMap} from '../../map';
import {toLatLng, type MarkerFeature} from '../../map/features';
import {getElement, readEmbeddedJson} from '../../shell/dom';
import {fetchJson} from '../../shell/fetchJson';

/** Selects an order's objects from a list and a map into one hidden field. */
export class ObjectPicker {
  private readonly field: HTMLInputElement;
  private readonly filters: HTMLFormElement;
  private readonly map: PortalMap;
  private selectedIds: Set<string>;
  private listedMarkers: MarkerFeature[] = [];
  /** False until the filters change, if the map opened on findings or a selection. */
  private followsList: boolean;

  constructor(private readonly element: HTMLElement) {
    this.field = getElement(document, `#${element.dataset.objectPicker}`);
    this.filters = getElement(element, 'form');
    this.map = getPortalMap(element.querySelector('.map'));
    this.selectedIds = new Set(this.field.value.split(',').filter(Boolean));
    this.followsList =
      this.selectedIds.size === 0 &&
      this.map.configuration.features.length === 0;
  }

  addListeners(): void {
    const {element} = this;
    element.addEventListener('click', ({target}) => {
      if (target instanceof HTMLButtonElement) {
        this.runAction(target.dataset.pickerAction);
      } else if (
        target instanceof HTMLInputElement &&
        target.type === 'checkbox'
      ) {
        this.handleRowClick(target);
      }
    });
    element.addEventListener('map:feature-click', event => {
      event.preventDefault();
      this.handleMarkerClick(event.detail);
    });
    element.addEventListener('htmx:afterSwap', () => this.handleNewRows());
    this.filters.addEventListener('input', () => (this.followsList = true));
    this.filters.addEventListener('htmx:beforeRequest', () =>
      this.map.setFeaturesUrl(this.buildUrl('featuresUrl')),
    );
    this.map.setFeaturesUrl(this.buildUrl('featuresUrl'));
    this.renderSelection();
  }

  private runAction(action: string | undefined): void {
    if (action === 'select-matches') {
      this.selectMatches({});
    } else if (action === 'select-viewport') {
      this.selectMatches(this.map.getViewportParameters());
    } else if (action === 'clear') {
      this.setSelection(new Set());
    }
  }

  private handleNewRows(): void {
    this.listedMarkers = readEmbeddedJson(
      getElement(this.element, '#picker-rows'),
    );
    this.renderSelection();
    if (this.followsList) {
      this.map.fitFeatures(this.listedMarkers, {animate: false});
    }
  }

  private handleRowClick(checkbox: HTMLInputElement): void {
    this.toggleObject(checkbox.value);
    const marker = this.listedMarkers.find(({id}) => id === checkbox.value);
    if (marker && checkbox.checked) {
      this.map.leaflet.panInside(toLatLng(marker), {padding: [40, 40]});
    }
  }

  /** Only a finding's marker has an `href`, and following it would leave the form. */
  private handleMarkerClick(feature: Feature): void {
    if (!feature.href) {
      this.toggleObject(feature.id);
    }
  }

  private async selectMatches(
    viewport: Record<string, string | number>,
  ): Promise<void> {
    const body = await fetchJson<{ids: string[]}>(
      this.buildUrl('idsUrl'),
      viewport,
    );
    if (body) {
      this.setSelection(new Set([...this.selectedIds, ...body.ids]));
    }
  }

  private toggleObject(id: string): void {
    const ids = new Set(this.selectedIds);
    if (!ids.delete(id)) {
      ids.add(id);
    }
    this.setSelection(ids);
  }

  private setSelection(ids: Set<string>): void {
    const exceedsLimit = ids.size > Number(this.element.dataset.limit);
    getElement(this.element, '[data-limit-error]').hidden = !exceedsLimit;
    if (!exceedsLimit) {
      const hasGrown = ids.size > this.selectedIds.size;
      this.selectedIds = ids;
      this.field.value = [...ids].join();
      this.field.dispatchEvent(new Event('input', {bubbles: true}));
      // A deselected row stays in the list, so that it can be selected again.
      if (hasGrown && this.isSelectionShown()) {
        this.followsList = false;
        this.filters.requestSubmit();
      }
    }
    this.renderSelection();
  }

  private renderSelection(): void {
    for (const checkbox of this.listCheckboxes()) {
      checkbox.checked = this.selectedIds.has(checkbox.value);
    }
    getElement(this.element, '[data-selected-count]').textContent =
      this.selectedIds.size.toLocaleString(document.documentElement.lang);
    this.map.setSelectedIds(this.selectedIds);
    // Embedded markers stay visible where the server clusters the objects.
    this.map.setFeatures([
      ...this.map.configuration.features,
      ...this.listedMarkers.filter(({id}) => this.selectedIds.has(id)),
    ]);
  }

  private listCheckboxes(): HTMLInputElement[] {
    return [
      ...this.element.querySelectorAll<HTMLInputElement>('[type=checkbox]'),
    ];
  }

  private isSelectionShown(): boolean {
    return new FormData(this.filters).get('scope') === 'selected';
  }

  /** The filters are hidden, and do not apply, while the list shows the selection. */
  private buildUrl(name: 'featuresUrl' | 'idsUrl'): string {
    const entries = this.isSelectionShown()
      ? []
      : [...new FormData(this.filters)];
    const query = new URLSearchParams(entries.map(entry => entry.map(String)));
    return `${this.element.dataset[name]}?${query}`;
  }
}
