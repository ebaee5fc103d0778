import * as L from 'leaflet';
import type {Coordinate} from '../../../../../models/position';
import {getPortalMap} from '../../map';
import {toLatLng} from '../../map/features';
import {getElement, swapContent} from '../../shell/dom';
import {fetchJson} from '../../shell/fetchJson';

const CURSOR_ICON = L.divIcon({className: 'track-cursor', iconSize: [20, 20]});

type PointQuery = Record<string, number>;

interface TrackPoint extends Coordinate {
  html: string;
  elapsedS: number;
}

/** Runs one `load` at a time, and then only the latest query that arrived meanwhile. */
function coalesceQueries(
  load: (query: PointQuery) => Promise<void>,
): (query: PointQuery) => Promise<void> {
  let nextQuery: PointQuery | null = null;
  let isLoading = false;
  return async query => {
    nextQuery = query;
    while (nextQuery && !isLoading) {
      const currentQuery = nextQuery;
      nextQuery = null;
      isLoading = true;
      await load(currentQuery);
      isLoading = false;
    }
  };
}

/** Shows the track's point at a time on the chart, a click on the map or a time button. */
export function mountTrackExplorer(root: HTMLElement): void {
  const map = getPortalMap(root.querySelector('.map'));
  const slider = getElement<HTMLInputElement>(root, '[type=range]');
  const output = getElement(root, '.track-point');
  const cursor = L.marker([0, 0], {
    icon: CURSOR_ICON,
    interactive: false,
    keyboard: false,
    zIndexOffset: 2000,
  });

  const showPoint = coalesceQueries(async query => {
    const point = await fetchJson<TrackPoint>(
      root.dataset.pointUrl ?? '',
      query,
    );
    if (!point) {
      return;
    }
    swapContent(output, point.html);
    cursor.setLatLng(toLatLng(point)).addTo(map.leaflet);
    map.leaflet.panInside(toLatLng(point), {padding: [24, 24]});
    slider.ariaValueText = getElement(output, 'dd').textContent;
    if (!('elapsed' in query)) {
      slider.valueAsNumber = point.elapsedS;
    }
  });

  slider.addEventListener('input', () =>
    showPoint({elapsed: slider.valueAsNumber}),
  );
  root.addEventListener('map:click', event => {
    event.preventDefault();
    showPoint({...event.detail});
  });
  root.addEventListener('click', ({target}) => {
    const seq = target instanceof HTMLElement && target.dataset.seq;
    if (seq) {
      showPoint({seq: Number(seq)});
      getElement(root, '.track-explorer').scrollIntoView({
        block: 'nearest',
        behavior: 'smooth',
      });
    }
  });
  showPoint({elapsed: slider.valueAsNumber});
}
