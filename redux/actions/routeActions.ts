import {getLastFix} from '../../models/positionState';
import {
  isAtDestination,
  isRouteRequestDue,
  type Destination,
} from '../../models/route';
import {fetchRoutePlan} from '../../services/route/fetchRoutePlan';
import {loadRoute} from '../../services/route/storedRoute';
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
import {selectUser} from '../slices/sessionSlice';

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
    dispatch(routeStarted({destination: {label, lat, lon}, plan: null}));
    await dispatch(updateRoute());
  };
}

/** Continues the route that the signed-in user had when the last process ended. */
export function restoreRoute(): AppThunk {
  return async (dispatch, getState, {device}) => {
    const user = selectUser(getState());
    const route = user && (await loadRoute(device, user.id));
    if (route) {
      dispatch(routeStarted(route));
    }
  };
}
