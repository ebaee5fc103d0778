import {getLastFix} from '../../models/positionState';
import {
  isAtDestination,
  isRouteRequestDue,
  type Destination,
} from '../../models/route';
import {fetchRoutePlan} from '../../services/route/fetchRoutePlan';
import type {AppThunk} from '../createStore';
import {
  destinationReached,
  routeReceived,
  routeRequested,
  routeStarted,
  selectDestination,
  selectRoute,
  selectRouteLine,
} from '../slices/routeSlice';

/** Detects arrival, and fetches a plan when one is missing or has been left. */
export function updateRoute(): AppThunk {
  return async (dispatch, getState, {api, device, roads}) => {
    const route = selectRoute(getState());
    const line = selectRouteLine(getState());
    const position = roads.position.getState();
    const fix = getLastFix(position);
    if (!route || route.hasArrived || !fix) {
      return;
    }
    if (
      position.status === 'fresh' &&
      isAtDestination(route.destination, line, fix)
    ) {
      dispatch(destinationReached());
      return;
    }
    const now = device.clock.now();
    if (
      !device.network.isOnline() ||
      !isRouteRequestDue(route, line, fix, now)
    ) {
      return;
    }
    const origin = {lat: fix.lat, lon: fix.lon};
    dispatch(routeRequested({origin, requestedAt: now}));
    const response = await fetchRoutePlan(api, origin, route.destination);
    if (selectDestination(getState()) === route.destination) {
      dispatch(routeReceived(response));
    }
  };
}

export function startRoute({label, lat, lon}: Destination): AppThunk {
  return async dispatch => {
    dispatch(routeStarted({label, lat, lon}));
    await dispatch(updateRoute());
  };
}
