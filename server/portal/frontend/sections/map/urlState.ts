import type * as L from 'leaflet';

export function readUrlParameter(name: string): string {
  return new URLSearchParams(window.location.search).get(name) ?? '';
}

/** An empty value removes its parameter. */
export function writeUrlParameters(values: Record<string, string>): void {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(values)) {
    if (value) {
      url.searchParams.set(name, value);
    } else {
      url.searchParams.delete(name);
    }
  }
  window.history.replaceState(null, '', url);
}

/** Returns whether the URL holds a valid view. */
export function restoreView(map: L.Map): boolean {
  const [lat, lon, zoom] = readUrlParameter('view').split('_').map(Number);
  const isValid = Math.abs(lat) <= 85 && Math.abs(lon) <= 180 && zoom > 0;
  if (isValid) {
    map.setView([lat, lon], zoom, {animate: false});
  }
  return isValid;
}

export function storeView(map: L.Map): void {
  const {lat, lng} = map.getCenter();
  writeUrlParameters({
    view: [lat.toFixed(5), lng.toFixed(5), map.getZoom()].join('_'),
  });
}
