import type {Dispatch} from '@reduxjs/toolkit';
import type {Session} from '../services/auth/SessionService';
import type {Services} from '../services/createServices';
import type {Unsubscribe} from '../utils/EventEmitter';
import {localApi} from './queries/localApi';
import {roadDataChanged} from './slices/roadDataSlice';
import {licenceChanged, sessionChanged} from './slices/sessionSlice';
import {settingsChanged} from './slices/settingsSlice';
import {connectivityChanged, syncStatusChanged} from './slices/syncSlice';

function subscribeToSession(
  dispatch: Dispatch,
  session: Session | null,
): Unsubscribe[] {
  if (!session) {
    dispatch(sessionChanged(null));
    dispatch(localApi.util.resetApiState());
    return [];
  }
  const {user, needsSignIn} = session;
  const {licence, sync} = session.services;
  dispatch(sessionChanged({user, needsSignIn, licence: licence.state.get()}));
  return [
    licence.state.subscribe(state => dispatch(licenceChanged(state))),
    sync.status.observe(status => dispatch(syncStatusChanged(status))),
  ];
}

/** Mirrors the services' state into the store for as long as the process runs. */
export function subscribeToServices(
  dispatch: Dispatch,
  services: Services,
): void {
  const {changes, device, roads, session, settings} = services;
  let sessionSubscriptions: Unsubscribe[] = [];

  changes.subscribe(topics => dispatch(localApi.util.invalidateTags(topics)));
  settings.values.observe(values => dispatch(settingsChanged(values)));
  roads.data.state.observe(state => dispatch(roadDataChanged(state)));
  dispatch(connectivityChanged(device.network.isOnline()));
  device.network.subscribe(isOnline => dispatch(connectivityChanged(isOnline)));
  session.current.observe(current => {
    sessionSubscriptions.forEach(unsubscribe => unsubscribe());
    sessionSubscriptions = subscribeToSession(dispatch, current);
  });
}
