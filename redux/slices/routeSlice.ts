import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {decodePath} from '../../models/path';
import {
  type ActiveRoute,
  buildRouteLine,
  type ResumableRoute,
  type RouteRequest,
} from '../../models/route';
import type {RouteResponse} from '../../services/route/fetchRoutePlan';
import {sessionChanged} from './sessionSlice';

interface RouteState {
  active: ActiveRoute | null;
}

const initialState: RouteState = {active: null};

function updateActiveRoute(
  {active}: RouteState,
  changes: Partial<ActiveRoute>,
): RouteState {
  return {active: active && {...active, ...changes}};
}

export const routeSlice = createSlice({
  name: 'route',
  initialState,
  reducers: {
    routeStarted(state, action: PayloadAction<ResumableRoute>) {
      state.active = {
        ...action.payload,
        lastRequest: null,
        isLoading: false,
        failure: null,
        hasArrived: false,
      };
    },
    routeRequested: (state, action: PayloadAction<RouteRequest>) =>
      updateActiveRoute(state, {lastRequest: action.payload, isLoading: true}),
    routeReceived: (state, action: PayloadAction<RouteResponse>) =>
      updateActiveRoute(state, {
        isLoading: false,
        failure: null,
        ...action.payload,
      }),
    destinationReached: state => updateActiveRoute(state, {hasArrived: true}),
    endRoute: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(sessionChanged, (state, action) =>
      action.payload ? state : initialState,
    );
  },
  selectors: {
    selectRoute: state => state.active,
    selectDestination: state => state.active?.destination,
    selectResumableRoute: createSelector(
      ({active}: RouteState) =>
        active?.hasArrived ? undefined : active?.destination,
      ({active}: RouteState) => active?.plan ?? null,
      (destination, plan) => (destination ? {destination, plan} : null),
    ),
    selectRouteLine: createSelector(
      (state: RouteState) => state.active?.plan,
      plan => (plan ? buildRouteLine(decodePath(plan.geometry)) : null),
    ),
  },
});

export const {
  routeStarted,
  routeRequested,
  routeReceived,
  destinationReached,
  endRoute,
} = routeSlice.actions;
export const {
  selectRoute,
  selectDestination,
  selectResumableRoute,
  selectRouteLine,
} = routeSlice.selectors;
