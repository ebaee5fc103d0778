import {getPortalMap, type Feature} from '../../map';
import {getFeatureBounds} from '../../map/features';
import {showReferencePopup} from '../../map/referencePopup';
import {getElement, readEmbeddedJson} from '../../shell/dom';

const MAP_SELECTOR = '[data-passage-finder] .map';

/** A click on a road enters its reference in the filter. */
export function mountPassageFinder(): void {
  const map = getPortalMap(getElement(document, MAP_SELECTOR));
  const input = getElement<HTMLInputElement>(document, '[name=reference]');
  let latestClick: Event;
  map.element.addEventListener('map:click', async event => {
    event.preventDefault();
    latestClick = event;
    const match = await map.findRoadMatch(event.detail);
    if (event !== latestClick) {
      return;
    }
    if (match.status === 'matched') {
      input.value = match.reference.label;
      input.dispatchEvent(new Event('input', {bubbles: true}));
    } else if (match.status === 'offNetwork') {
      showReferencePopup(map, event.detail);
    }
  });
}

/** Marks the point of the results. The map moves only if that is out of view. */
export function mountPassageResults(results: HTMLElement): void {
  const map = getPortalMap(getElement(document, MAP_SELECTOR));
  const markers = readEmbeddedJson<Feature[]>(results);
  const view = map.leaflet.getBounds();
  map.setFeatures([...map.configuration.features, ...markers]);
  map.fitFeatures(
    markers.filter(marker => !view.contains(getFeatureBounds(marker))),
  );
}
