import type {Device} from '../device/Dependencies';
import type {ResumableRoute} from '../models/route';
import {deleteRoute, saveRoute} from '../services/route/storedRoute';
import type {AppStore} from './createStore';
import {selectResumableRoute} from './slices/routeSlice';
import {selectUser} from './slices/sessionSlice';

/** Stores each change to the route, for `restoreRoute` in the next process. */
export function persistRoute(store: AppStore, device: Device): void {
  let storedRoute: ResumableRoute | null = null;

  store.subscribe(() => {
    const route = selectResumableRoute(store.getState());
    if (route === storedRoute) {
      return;
    }
    storedRoute = route;
    const user = selectUser(store.getState());
    const write =
      route && user ? saveRoute(device, user.id, route) : deleteRoute(device);
    // On a full disk, the route still works until the process ends.
    write.catch(() => {});
  });
}
