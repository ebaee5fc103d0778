import * as L from 'leaflet';
import type {Coordinate} from '../../../../models/position';
import {
  getMatchedReference,
  MAX_MATCH_DISTANCE_M,
} from '../../../../models/roadMatching';
import {toCoordinate, toLatLng} from './features';
import type {PortalMap} from './PortalMap';

const PIN_ICON = L.divIcon({
  className: 'map-pin',
  iconSize: [36, 44],
  iconAnchor: [18, 44],
});

type InputName = keyof PortalMap['configuration']['inputIds'];

/** Binds a draggable pin to form fields, which also serve keyboard users. */
export class PointPicker {
  private readonly pin = L.marker([0, 0], {
    icon: PIN_ICON,
    draggable: true,
    keyboard: false,
    zIndexOffset: 2000,
  });
  private readonly circle = L.circle([0, 0], {
    radius: 0,
    className: 'map-circle tone-brand',
    interactive: false,
  });
  private latestCoordinate?: Coordinate;

  constructor(private readonly map: PortalMap) {}

  bindInputs(): void {
    this.map.element.classList.add('map-picker');
    this.map.element.addEventListener('map:click', event => {
      event.preventDefault();
      this.pickCoordinate(event.detail);
    });
    this.pin.on('dragend', () =>
      this.pickCoordinate(toCoordinate(this.pin.getLatLng())),
    );
    for (const name of ['lat', 'lon', 'radius'] as const) {
      this.findInput(name)?.addEventListener('input', () =>
        this.renderInputs(),
      );
      this.findInput(name)?.addEventListener('change', () =>
        this.fitMapToPin(),
      );
    }
    this.renderInputs();
    this.fitMapToPin();
  }

  private async pickCoordinate(coordinate: Coordinate): Promise<void> {
    this.latestCoordinate = coordinate;
    this.writeInput('lat', coordinate.lat.toFixed(6));
    this.writeInput('lon', coordinate.lon.toFixed(6));
    this.movePin(coordinate);
    if (!this.findInput('reference')) {
      return;
    }
    const match = await this.map.findRoadMatch(
      coordinate,
      MAX_MATCH_DISTANCE_M,
    );
    if (coordinate === this.latestCoordinate) {
      this.writeInput('reference', getMatchedReference(match)?.label ?? '');
    }
  }

  private renderInputs(): void {
    const lat = this.readNumber('lat');
    const lon = this.readNumber('lon');
    if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
      this.movePin({lat, lon});
    }
  }

  private movePin(coordinate: Coordinate): void {
    this.pin.setLatLng(toLatLng(coordinate)).addTo(this.map.leaflet);
    const radiusM = this.readNumber('radius');
    if (radiusM > 0) {
      this.circle
        .setLatLng(toLatLng(coordinate))
        .setRadius(radiusM)
        .addTo(this.map.leaflet);
    }
  }

  private fitMapToPin(): void {
    if (this.map.leaflet.hasLayer(this.pin)) {
      const bounds = this.pin.getLatLng().toBounds(2 * this.circle.getRadius());
      this.map.fitBounds(bounds, {animate: false});
    }
  }

  private findInput(name: InputName): HTMLInputElement | null {
    const input = document.getElementById(
      this.map.configuration.inputIds[name],
    );
    return input instanceof HTMLInputElement ? input : null;
  }

  /** Returns NaN for a field that is absent or holds no number. */
  private readNumber(name: InputName): number {
    return parseFloat(this.findInput(name)?.value.replace(',', '.') ?? '');
  }

  private writeInput(name: InputName, value: string): void {
    const input = this.findInput(name);
    if (input) {
      input.value = value;
      input.dispatchEvent(new Event('input', {bubbles: true}));
    }
  }
}
