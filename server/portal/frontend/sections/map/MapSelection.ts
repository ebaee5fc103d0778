import * as L from 'leaflet';
import {STREET_ZOOM} from '../../../../../models/mapCamera';
import type {Feature, PortalMap} from '../../map';
import {getElement, swapContent} from '../../shell/dom';
import {LatestRequest} from '../../shell/fetchJson';
import {writeUrlParameters} from './urlState';

const KEY_PATTERN = /^(registration|track|object|project):[0-9a-f-]{36}$/;
const DETAIL_PATH_PATTERN =
  /\/(registration|track|object|project)s\/([0-9a-f-]{36})$/;
const PADDING_PX = 40;
const SEARCH_HEIGHT_PX = 56;

interface SelectionBody {
  html: string;
  features: Feature[];
}

/** The key, such as `track:<id>`, of the record whose page `feature` links to. */
export function findSelectionKey({href}: Feature): string | undefined {
  return href?.match(DETAIL_PATH_PATTERN)?.slice(1).join(':');
}

function getRecordId(key: string): string | undefined {
  return key.split(':')[1];
}

/** Shows the selected record in the URL, the list, the map and a card. */
export class MapSelection {
  private readonly card: HTMLElement;
  private readonly request: LatestRequest<SelectionBody>;
  private key = '';
  private html = '';

  constructor(
    private readonly page: HTMLElement,
    private readonly map: PortalMap,
  ) {
    this.card = getElement(page, '.map-selection');
    const html = getElement(page, '#missing-selection').innerHTML;
    this.request = new LatestRequest<SelectionBody>({html, features: []});
    this.card.addEventListener('click', ({target}) => {
      if (target instanceof Element && target.closest('#close-selection')) {
        this.clearSelection();
      }
    });
    page.addEventListener('keydown', ({key}) => {
      if (key === 'Escape' && this.key && !page.querySelector('dialog[open]')) {
        this.clearSelection();
      }
    });
  }

  async selectRecord(
    key: string,
    {movesMap = false, movesFocus = true} = {},
  ): Promise<void> {
    if (!KEY_PATTERN.test(key)) {
      return;
    }
    this.setKey(key);
    document.getElementById(key)?.scrollIntoView({block: 'nearest'});
    const features = await this.loadRecord();
    if (!features) {
      return;
    }
    if (movesFocus) {
      this.card.focus({preventScroll: true});
    }
    if (movesMap) {
      this.fitFeaturesBesideCard(features);
    }
  }

  private async loadRecord(): Promise<Feature[] | null> {
    const path = `/portal/map/selection/${this.key.replace(':', '/')}`;
    const body = this.key ? await this.request.fetchJson(path) : null;
    if (!body) {
      return null;
    }
    // An unchanged card keeps its open photo viewer through a live update.
    if (body.html !== this.html) {
      this.html = body.html;
      swapContent(this.card, body.html);
    }
    this.card.hidden = false;
    this.map.setFeatures(body.features);
    return body.features;
  }

  /** Reloads the record, unless its first request is still pending. */
  refreshRecord(): void {
    if (this.html) {
      this.loadRecord();
    }
  }

  /** Marks the selection, and on the map also the record under the pointer. */
  markRecords(hoveredKey = ''): void {
    const ids = [this.key, hoveredKey].map(getRecordId);
    this.map.setSelectedIds(ids.filter(id => id !== undefined));
    for (const item of this.page.querySelectorAll<HTMLElement>(
      '[data-selection-key]',
    )) {
      item.ariaCurrent = item.dataset.selectionKey === this.key ? 'true' : null;
    }
  }

  private clearSelection(): void {
    (document.getElementById(this.key) ?? this.map.element).focus();
    this.request.abort();
    this.setKey('');
  }

  private setKey(key: string): void {
    this.key = key;
    this.html = '';
    this.card.hidden = true;
    this.map.setFeatures([]);
    writeUrlParameters({selected: key});
    this.map.leaflet.closePopup();
    this.markRecords();
  }

  /** Fits `features` left of the card, or above it where the card spans the map. */
  private fitFeaturesBesideCard(features: Feature[]): void {
    const {offsetWidth, offsetHeight} = this.card;
    const isCardWide = offsetWidth > this.map.element.offsetWidth / 2;
    const cardSize = isCardWide
      ? L.point(0, offsetHeight)
      : L.point(offsetWidth, 0);
    this.map.fitFeatures(features, {
      paddingTopLeft: [PADDING_PX, PADDING_PX + SEARCH_HEIGHT_PX],
      paddingBottomRight: cardSize.add([1.5 * PADDING_PX, 1.5 * PADDING_PX]),
      maxZoom: Math.max(this.map.leaflet.getZoom(), STREET_ZOOM - 1),
    });
  }
}
