import {skipToken} from '@reduxjs/toolkit/query/react';
import type {RouteProgress} from '../../models/routeProgress';
import {useRouteProgressQuery} from '../../redux/queries/maintenanceRouteQueries';
import {useRecorderState, useRecordingTrackId} from './useRecorderState';

const DEFAULT_POINTS_PER_UPDATE = 5;

/** Null unless a track of a maintenance route is recording. */
export function useRouteProgress(
  pointsPerUpdate = DEFAULT_POINTS_PER_UPDATE,
): RouteProgress | null {
  const trackId = useRecordingTrackId();
  const routeId = useRecorderState(
    ({recording}) => recording?.track.maintenanceRouteId,
  );
  const revision = useRecorderState(({recording}) =>
    recording?.track.maintenanceRouteId
      ? Math.floor(recording.track.pointCount / pointsPerUpdate)
      : 0,
  );
  const args = trackId && routeId ? {routeId, trackId, revision} : null;
  const {data = null} = useRouteProgressQuery(args ?? skipToken);
  return args && data;
}
