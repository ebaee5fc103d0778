import type {DirectoryEntry, FileSystem} from '../../device/FileSystem';
import {getTileKey, type MapTheme, type Tile} from '../../models/mapTile';

const TILE_DIRECTORY = 'tiles';

export function getThemeDirectory(theme: MapTheme): string {
  return `${TILE_DIRECTORY}/${theme}`;
}

/** The layout that react-native-maps reads and writes: no file extension. */
export function getTilePath(theme: MapTheme, tile: Tile): string {
  return `${getThemeDirectory(theme)}/${getTileKey(tile)}`;
}

export async function listTileFiles(
  fileSystem: FileSystem,
  directory = TILE_DIRECTORY,
): Promise<DirectoryEntry[]> {
  const groups: DirectoryEntry[][] = [];
  for (const entry of await fileSystem.listDirectory(directory)) {
    groups.push(
      entry.isDirectory ? await listTileFiles(fileSystem, entry.path) : [entry],
    );
  }
  return groups.flat();
}
