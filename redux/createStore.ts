import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/createServices';
import {SECOND_MS} from '../utils/time';
import {persistRoute} from './persistRoute';
import {localApi} from './queries/localApi';
import {noticeSlice} from './slices/noticeSlice';
import {permissionsSlice} from './slices/permissionsSlice';
import {roadDataSlice} from './slices/roadDataSlice';
import {routeSlice} from './slices/routeSlice';
import {sessionSlice} from './slices/sessionSlice';
import {settingsSlice} from './slices/settingsSlice';
import {syncSlice} from './slices/syncSlice';
import {subscribeToServices} from './subscribeToServices';

const rootReducer = combineSlices(
  localApi,
  noticeSlice,
  permissionsSlice,
  roadDataSlice,
  routeSlice,
  sessionSlice,
  settingsSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;

export function createStore(services: Services): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk every cached list on each action in debug builds.
        immutableCheck: false,
        serializableCheck: {
          ignoreActions: true,
          ignoredPaths: [localApi.reducerPath],
          // The default of 32 ms also reports a garbage collection.
          warnAfter: SECOND_MS,
        },
      }).concat(localApi.middleware),
  });
  subscribeToServices(store.dispatch, services);
  persistRoute(store, services.device);
  return store;
}
