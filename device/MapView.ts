import type {Coordinate} from '../models/position';

export interface MapViewProps {
  center: Coordinate;
}
