import {projectCoordinate, unprojectPoint} from './mapCamera';
import type {BoundingBox, Coordinate} from './position';

export const MAP_THEMES = ['light', 'dark'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** A rectangle of tiles, both corners included. */
export interface TileRange {
  northWest: Tile;
  southEast: Tile;
}

/** The path of a tile in a URL and in the cache directory. */
export function getTileKey({zoom, x, y}: Tile): string {
  return `${zoom}/${x}/${y}`;
}

export function getTileAt(coordinate: Coordinate, zoom: number): Tile {
  const {x, y} = projectCoordinate(coordinate);
  return {zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom)};
}

export function getTileRange(bounds: BoundingBox, zoom: number): TileRange {
  return {
    northWest: getTileAt({lat: bounds.maxLat, lon: bounds.minLon}, zoom),
    southEast: getTileAt({lat: bounds.minLat, lon: bounds.maxLon}, zoom),
  };
}

export function listTiles({northWest, southEast}: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let {x} = northWest; x <= southEast.x; x += 1) {
    for (let {y} = northWest; y <= southEast.y; y += 1) {
      tiles.push({zoom: northWest.zoom, x, y});
    }
  }
  return tiles;
}

export function getRangeBounds({northWest, southEast}: TileRange): BoundingBox {
  const tileCount = 2 ** northWest.zoom;
  const getCorner = (x: number, y: number): Coordinate =>
    unprojectPoint({x: x / tileCount, y: y / tileCount});
  const start = getCorner(northWest.x, northWest.y);
  const end = getCorner(southEast.x + 1, southEast.y + 1);
  return {
    minLat: end.lat,
    minLon: start.lon,
    maxLat: start.lat,
    maxLon: end.lon,
  };
}
