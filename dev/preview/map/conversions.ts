import type {LatLngLiteral} from 'leaflet';
import type {Coordinate} from '../../../models/position';

export function toLeaflet({lat, lon}: Coordinate): LatLngLiteral {
  return {lat, lng: lon};
}

export function fromLeaflet({lat, lng}: LatLngLiteral): Coordinate {
  return {lat, lon: lng};
}
