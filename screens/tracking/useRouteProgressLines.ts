import {useMemo} from 'react';
import type {MapLine} from '../../models/mapOverlay';
import {decodePath} from '../../models/path';
import {buildProgressLines} from '../../models/routeProgress';
import {useMaintenanceRoute} from '../../redux/queries/maintenanceRouteQueries';
import {useRecorderState} from './useRecorderState';
import {useRouteProgress} from './useRouteProgress';

/** What the recording track has covered of its route, and what is left. */
export function useRouteProgressLines(): MapLine[] {
  const routeId = useRecorderState(
    ({recording}) => recording?.track.maintenanceRouteId,
  );
  const ranges = useMaintenanceRoute(routeId)?.ranges;
  const missed = useRouteProgress()?.missed;
  const paths = useMemo(
    () => ranges?.map(({path}) => decodePath(path)),
    [ranges],
  );
  return useMemo(
    () =>
      ranges && paths && missed
        ? buildProgressLines(ranges, paths, missed)
        : [],
    [missed, paths, ranges],
  );
}
