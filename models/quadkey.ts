import {projectCoordinate} from './mapCamera';
import type {BoundingBox, Coordinate} from './position';

/** A cell of this level is about 4 m wide, and its key has 44 bits. */
const MAX_LEVEL = 22;

/** The keys inside one cell; `end` is exclusive. */
export interface QuadkeyRange {
  start: number;
  end: number;
}

interface Cell {
  column: number;
  row: number;
}

/** The cells of `level` are the map tiles of that zoom. */
function getCell(coordinate: Coordinate, level: number): Cell {
  const cellCount = 2 ** level;
  const getIndex = (fraction: number): number =>
    Math.min(Math.max(Math.floor(fraction * cellCount), 0), cellCount - 1);
  const {x, y} = projectCoordinate(coordinate);
  return {column: getIndex(x), row: getIndex(y)};
}

// Arithmetic, because the bitwise operators truncate to 32 bits.
function interleaveBits({column, row}: Cell): number {
  if (column === 0 && row === 0) {
    return 0;
  }
  const parent = {column: Math.floor(column / 2), row: Math.floor(row / 2)};
  return 4 * interleaveBits(parent) + 2 * (row % 2) + (column % 2);
}

/** A Z-order key: the keys inside a cell of any level are consecutive. */
export function getQuadkey(coordinate: Coordinate): number {
  return interleaveBits(getCell(coordinate, MAX_LEVEL));
}

export function getKeyCountPerCell(level: number): number {
  return 4 ** (MAX_LEVEL - level);
}

/** The deepest level whose cells are at least `256 / 2 ** depth` dp wide at `zoom`. */
export function getCellLevel(zoom: number, depth: number): number {
  return Math.min(Math.floor(zoom) + depth, MAX_LEVEL);
}

/** One range for each cell of `level` that `bounds` intersects. */
export function listQuadkeyRanges(
  bounds: BoundingBox,
  level: number,
): QuadkeyRange[] {
  const first = getCell({lat: bounds.maxLat, lon: bounds.minLon}, level);
  const last = getCell({lat: bounds.minLat, lon: bounds.maxLon}, level);
  const keyCount = getKeyCountPerCell(level);
  const ranges: QuadkeyRange[] = [];
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column; column <= last.column; column++) {
      const start = interleaveBits({column, row}) * keyCount;
      ranges.push({start, end: start + keyCount});
    }
  }
  return ranges;
}
