import {useEffect, useState} from 'react';
import type {MapCamera} from '../../models/mapCamera';
import {getTileAt, type MapTheme} from '../../models/mapTile';
import {SECOND_MS} from '../../utils/time';
import {useServices} from '../common/ServicesContext';

export const TILE_TIMEOUT_MS = 3 * SECOND_MS;
/** On a dense screen, the native map loads tiles of a higher zoom. */
const ZOOM_OFFSETS = [0, 1, 2];

interface TileCheck {
  camera: MapCamera;
  delayMs: number;
  isComplete: boolean;
}

/**
 * True while the tile at the centre has not arrived within the timeout, as
 * when the phone reports a connection that carries no data.
 */
export function useIsTileMissing(
  theme: MapTheme,
  camera: MapCamera | null,
): boolean {
  const {device, map} = useServices();
  const [isMissing, setIsMissing] = useState(false);
  const [check, setCheck] = useState<TileCheck | null>(null);

  // A pending check is not restarted: in follow mode the camera moves continuously.
  if (camera && (!check || check.isComplete)) {
    if (camera !== check?.camera) {
      setCheck({camera, delayMs: TILE_TIMEOUT_MS, isComplete: false});
    } else if (isMissing) {
      setCheck({camera, delayMs: 2 * check.delayMs, isComplete: false});
    }
  }

  useEffect(() => {
    if (!check || check.isComplete) {
      return;
    }
    const {center, zoom} = check.camera;
    const tiles = ZOOM_OFFSETS.map(offset =>
      getTileAt(center, Math.floor(zoom) + offset),
    );
    return device.clock.setTimeout(async () => {
      setIsMissing(!(await map.cache.hasAnyTile(theme, tiles)));
      setCheck({...check, isComplete: true});
    }, check.delayMs);
  }, [device, map, theme, check]);

  return isMissing;
}
