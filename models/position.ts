/** WGS 84 degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export interface BoundingBox {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

/** One GPS measurement. */
export interface Fix extends Coordinate {
  accuracyM: number;
  speedMps: number | null;
  /** Course over ground, clockwise from true north. */
  headingDeg: number | null;
  /** Epoch milliseconds. */
  recordedAt: number;
}
