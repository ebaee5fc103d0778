import {useEffect, useMemo} from 'react';
import {getBounds, getBoundsCorners} from '../../models/geometry';
import {STREET_ZOOM, type MapTarget} from '../../models/mapCamera';
import {
  getFreshFix,
  getLastFix,
  type PositionState,
} from '../../models/positionState';
import {useAppSelector} from '../../redux/hooks';
import {selectStoredAreaCorners} from '../../redux/slices/roadDataSlice';
import {
  selectDestination,
  selectRouteLine,
} from '../../redux/slices/routeSlice';
import {SECOND_MS} from '../../utils/time';
import {useServices} from '../common/ServicesContext';
import type {NavigatorCamera} from './useNavigatorCamera';

// Following resumes without input, so that a driver need not touch the screen.
const AUTO_RECENTRE_DELAY_MS = 15 * SECOND_MS;
const AUTO_RECENTRE_SPEED_MPS = 3;
/** Keeps a route clear of the buttons and the scale. */
const OVERVIEW_PADDING = {top: 0, right: 64, bottom: 64, left: 0};

function useOverviewTarget(): MapTarget | undefined {
  const {position} = useServices().roads;
  const destination = useAppSelector(selectDestination);
  const line = useAppSelector(selectRouteLine);

  return useMemo(() => {
    if (!destination) {
      return undefined;
    }
    const origin = getLastFix(position.getState()) ?? destination;
    const bounds = getBounds([origin, destination, ...(line?.path ?? [])]);
    return {
      coordinates: getBoundsCorners(bounds),
      extraPadding: OVERVIEW_PADDING,
    };
  }, [destination, line, position]);
}

export function useCameraTarget(
  {mode, changedAt, isFollowing, setMode}: NavigatorCamera,
  position: PositionState,
): MapTarget | undefined {
  const {clock} = useServices().device;
  const areaCorners = useAppSelector(selectStoredAreaCorners);
  const overviewTarget = useOverviewTarget();
  const fix = getLastFix(position);

  useEffect(() => {
    const isDriving =
      (getFreshFix(position)?.speedMps ?? 0) >= AUTO_RECENTRE_SPEED_MPS;
    if (
      !isFollowing &&
      isDriving &&
      clock.now() - changedAt >= AUTO_RECENTRE_DELAY_MS
    ) {
      setMode('recentre');
    }
  }, [changedAt, clock, isFollowing, position, setMode]);

  if (!isFollowing) {
    return mode === 'overview' ? overviewTarget : undefined;
  }
  if (!fix) {
    return {coordinates: areaCorners};
  }
  return {
    center: {lat: fix.lat, lon: fix.lon},
    zoom: mode === 'recentre' ? STREET_ZOOM : undefined,
  };
}
