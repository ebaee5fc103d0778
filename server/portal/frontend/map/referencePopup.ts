import * as L from 'leaflet';
import {formatCoordinate} from '../../../../models/geometry';
import type {Coordinate} from '../../../../models/position';
import {createElement} from '../shell/dom';
import {toLatLng} from './features';
import type {PortalMap} from './PortalMap';

interface PopupContent {
  title: string;
  detail: string;
  isReference: boolean;
}

function createCopyButton(
  {configuration: {texts}}: PortalMap,
  text: string,
): HTMLElement {
  const button = createElement('button', 'button button-small', texts.copy);
  button.type = 'button';
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(text);
    button.textContent = texts.copied;
  });
  return button;
}

function createReferenceActions(
  map: PortalMap,
  reference: string,
): HTMLElement {
  const link = createElement(
    'a',
    'button button-small',
    map.configuration.texts.passages,
  );
  link.href = `${map.element.dataset.passagesUrl}?${new URLSearchParams({reference})}`;
  // The clipboard API exists only on HTTPS and localhost.
  const buttons = window.isSecureContext
    ? [createCopyButton(map, reference)]
    : [];
  return createElement('div', 'actions', ...buttons, link);
}

export function showPopup(
  map: PortalMap,
  coordinate: Coordinate,
  {title, detail, isReference}: PopupContent,
): void {
  const text = createElement(
    'div',
    'map-text',
    createElement('strong', '', title),
    createElement('span', 'secondary', detail || formatCoordinate(coordinate)),
  );
  const content = createElement('div', 'map-popup', text);
  if (isReference) {
    content.append(createReferenceActions(map, title));
  }
  L.popup({closeButton: false, maxWidth: 360})
    .setLatLng(toLatLng(coordinate))
    .setContent(content)
    .openOn(map.leaflet);
}

export async function showReferencePopup(
  map: PortalMap,
  coordinate: Coordinate,
): Promise<void> {
  const match = await map.findRoadMatch(coordinate);
  if (match.status === 'matched') {
    const {label, roadName} = match.reference;
    showPopup(map, match.coordinate, {
      title: label,
      detail: roadName,
      isReference: true,
    });
  } else if (match.status === 'offNetwork') {
    const title = map.configuration.texts.offNetwork;
    showPopup(map, coordinate, {title, detail: '', isReference: false});
  }
}
