import type {Coordinate} from '../../../../../models/position';
import {getPortalMap, type Feature} from '../../map';
import {getFeatureBounds} from '../../map/features';
import {getElement, readEmbeddedJson} from '../../shell/dom';

/** The response of portal.coverage.views.route_editing.preview_route. */
interface RoutePreview {
  addedText: string;
  features: Feature[];
}

const SOURCE_FIELD_NAMES = [
  'track',
  'origin-lat',
  'origin-lon',
  'destination-lat',
  'destination-lon',
];

function getField(form: HTMLElement, name: string): HTMLInputElement {
  return getElement<HTMLInputElement>(form, `[name=${name}]`);
}

function readPreviewFeatures(form: HTMLElement): Feature[] {
  const preview = form.querySelector('[data-route-preview]');
  return preview ? readEmbeddedJson<RoutePreview>(preview).features : [];
}

function requestStretch(
  form: HTMLElement,
  ends: Record<'origin' | 'destination', Coordinate>,
): void {
  for (const [name, {lat, lon}] of Object.entries(ends)) {
    getField(form, `${name}-lat`).value = String(lat);
    getField(form, `${name}-lon`).value = String(lon);
  }
  getElement(form, '[data-preview-target]').dispatchEvent(new Event('preview'));
}

/** Each pair of clicks adds the road between them. */
function bindMapPicks(form: HTMLElement): void {
  const map = getPortalMap(form.querySelector('.map'));
  const hint = getElement(form, '[data-pick-hint]');
  const startText = hint.textContent;
  let origin: Coordinate | null = null;

  map.element.addEventListener('map:click', event => {
    event.preventDefault();
    if (origin) {
      requestStretch(form, {origin, destination: event.detail});
      origin = null;
      hint.textContent = startText;
    } else {
      origin = event.detail;
      const label = hint.dataset.endText ?? '';
      hint.textContent = label;
      map.setFeatures([
        ...readPreviewFeatures(form),
        {
          ...origin,
          type: 'marker',
          id: 'origin',
          label,
          icon: 'mdiPlay',
          tone: 'info',
        },
      ]);
    }
  });
}

/** The direction follows the activity until the user chooses one. */
function bindDefaultDirection(form: HTMLElement): void {
  const rulesByActivity = readEmbeddedJson<Record<string, string>>(form);
  let isChosen = false;
  form.addEventListener('change', event => {
    const {name, value} = event.target as HTMLInputElement;
    isChosen ||= name === 'direction_rule';
    if (name === 'activity' && !isChosen) {
      const selector = `[name=direction_rule][value=${rulesByActivity[value]}]`;
      getElement<HTMLInputElement>(form, selector).checked = true;
    }
  });
}

export function mountRouteEditor(form: HTMLElement): void {
  bindMapPicks(form);
  bindDefaultDirection(form);
}

export function mountRoutePreview(preview: HTMLElement): void {
  const form = getElement(document, '[data-route-editor]');
  const {addedText, features} = readEmbeddedJson<RoutePreview>(preview);
  SOURCE_FIELD_NAMES.forEach(name => (getField(form, name).value = ''));
  const ranges = getField(form, 'ranges_text');
  // The preview's errors replace those of the last attempt to save.
  ranges.ariaInvalid = null;
  form.querySelector(`#${ranges.id}_error`)?.replaceChildren();
  if (addedText) {
    ranges.value = `${ranges.value.trim()}\n${addedText}`.trim();
    // Marks the form as changed without requesting another preview.
    form.dispatchEvent(new Event('input'));
  }

  const map = getPortalMap(form.querySelector('.map'));
  const view = map.leaflet.getBounds();
  const isFirstPreview = !('hasPreview' in form.dataset);
  form.toggleAttribute('data-has-preview', features.length > 0);
  map.setFeatures(features);
  if (
    isFirstPreview ||
    features.some(feature => !view.contains(getFeatureBounds(feature)))
  ) {
    map.fitFeatures(features, {animate: !isFirstPreview});
  }
}
