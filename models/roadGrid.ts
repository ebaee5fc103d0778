import {getBounds} from './geometry';
import type {Path} from './path';
import type {BoundingBox} from './position';

// A cell is 220 m high, and 180 to 290 m wide at Norway's latitudes.
const CELL_HEIGHT_DEG = 0.002;
const CELL_WIDTH_DEG = 0.005;
const COLUMN_COUNT = 360 / CELL_WIDTH_DEG;

interface GridCell {
  row: number;
  column: number;
}

interface GridRange {
  minRow: number;
  maxRow: number;
  minColumn: number;
  maxColumn: number;
}

export function getGridRange(bounds: BoundingBox): GridRange {
  return {
    minRow: Math.floor(bounds.minLat / CELL_HEIGHT_DEG),
    maxRow: Math.floor(bounds.maxLat / CELL_HEIGHT_DEG),
    minColumn: Math.floor(bounds.minLon / CELL_WIDTH_DEG),
    maxColumn: Math.floor(bounds.maxLon / CELL_WIDTH_DEG),
  };
}

/** The cells under each edge: far fewer than those under a long path's box. */
export function listPathCells(path: Path): GridCell[] {
  const cells = new Map<number, GridCell>();
  for (let index = 1; index < path.length; index++) {
    const range = getGridRange(getBounds([path[index - 1], path[index]]));
    for (let row = range.minRow; row <= range.maxRow; row++) {
      for (let column = range.minColumn; column <= range.maxColumn; column++) {
        cells.set(row * COLUMN_COUNT + column, {row, column});
      }
    }
  }
  return [...cells.values()];
}
