import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../services/api/types';
import type {LicenceState} from '../../services/auth/LicenceMonitor';

interface SignedInState {
  user: User;
  needsSignIn: boolean;
  licence: LicenceState;
}

interface SessionState {
  startup: 'running' | 'failed' | 'complete';
  signedIn: SignedInState | null;
}

const initialState: SessionState = {startup: 'running', signedIn: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startupChanged(state, action: PayloadAction<SessionState['startup']>) {
      state.startup = action.payload;
    },
    sessionChanged(state, action: PayloadAction<SignedInState | null>) {
      state.signedIn = action.payload;
    },
    licenceChanged(state, action: PayloadAction<LicenceState>) {
      if (state.signedIn) {
        state.signedIn.licence = action.payload;
      }
    },
  },
  selectors: {
    selectStartup: state => state.startup,
    selectUser: state => state.signedIn?.user,
    selectLicence: state => state.signedIn?.licence,
    selectNeedsSignIn: state => state.signedIn?.needsSignIn ?? false,
    selectIsLicenceBlocked: state =>
      state.signedIn?.licence.access.state === 'blocked',
    /** On the phone, only field workers write. */
    selectCanWrite: state => state.signedIn?.user.role === 'field_worker',
  },
});

export const {startupChanged, sessionChanged, licenceChanged} =
  sessionSlice.actions;

export const {
  selectStartup,
  selectUser,
  selectLicence,
  selectNeedsSignIn,
  selectIsLicenceBlocked,
  selectCanWrite,
} = sessionSlice.selectors;
