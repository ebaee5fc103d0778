import {STREET_ZOOM} from '../../../../../models/mapCamera';
import type {PortalMap} from '../../map';
import {toCoordinate, toLatLng} from '../../map/features';
import {showPopup} from '../../map/referencePopup';
import {getElement} from '../../shell/dom';
import {LatestRequest} from '../../shell/fetchJson';
import type {MapSelection} from './MapSelection';

const DEBOUNCE_MS = 200;
const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowDown: 1,
  ArrowUp: -1,
};

export class MapSearch {
  private readonly input: HTMLInputElement;
  private readonly results: HTMLElement;
  private readonly request = new LatestRequest<{html: string}>();
  private debounceTimer?: number;

  constructor(
    private readonly form: HTMLElement,
    private readonly map: PortalMap,
    private readonly selection: MapSelection,
  ) {
    this.input = getElement(form, 'input');
    this.results = getElement(form, '.map-search-results');
  }

  addListeners(): void {
    this.input.addEventListener('input', () => {
      window.clearTimeout(this.debounceTimer);
      this.debounceTimer = window.setTimeout(
        () => this.loadResults(),
        DEBOUNCE_MS,
      );
    });
    this.form.addEventListener('submit', async event => {
      event.preventDefault();
      this.closeResults();
      await this.loadResults();
      this.results.querySelector('button')?.click();
    });
    this.form.addEventListener('keydown', event => this.handleKey(event));
    this.results.addEventListener('click', ({target}) => {
      const result = target instanceof Element && target.closest('button');
      if (result) {
        this.showResult(result);
      }
    });
    document.addEventListener('focusin', event => {
      if (!event.composedPath().includes(this.form)) {
        this.closeResults();
      }
    });
    // Safari would move the focus out of the form, since it does not focus a clicked button.
    this.results.addEventListener('mousedown', event => event.preventDefault());
  }

  private async loadResults(): Promise<void> {
    const text = this.input.value.trim();
    if (!text) {
      this.closeResults();
      return;
    }
    const origin = toCoordinate(this.map.leaflet.getCenter());
    const body = await this.request.fetchJson('/portal/map/search', {
      text,
      ...origin,
    });
    if (body) {
      this.results.innerHTML = body.html;
    }
  }

  private closeResults(): void {
    window.clearTimeout(this.debounceTimer);
    this.request.abort();
    this.results.replaceChildren();
  }

  private handleKey(event: KeyboardEvent): void {
    const step = STEPS_BY_KEY[event.key];
    if (step) {
      event.preventDefault();
      const controls = [this.input, ...this.results.querySelectorAll('button')];
      const index = controls.findIndex(
        control => control === document.activeElement,
      );
      controls.at((index + step) % controls.length)?.focus();
    } else if (event.key === 'Escape') {
      event.stopPropagation();
      this.input.focus();
      this.closeResults();
    }
  }

  private showResult(result: HTMLElement): void {
    const {kind, resultId, lat, lon} = result.dataset;
    const title = getElement(result, 'strong').innerText;
    const detail = getElement(result, '.secondary').innerText;
    this.input.focus();
    this.closeResults();
    if (resultId) {
      this.selection.selectRecord(`${kind}:${resultId}`, {movesMap: true});
      return;
    }
    const coordinate = {lat: Number(lat), lon: Number(lon)};
    this.map.leaflet.setView(toLatLng(coordinate), STREET_ZOOM, {
      animate: false,
    });
    showPopup(this.map, coordinate, {
      title,
      detail,
      isReference: kind === 'reference',
    });
  }
}
