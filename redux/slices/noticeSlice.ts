import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A message that stays in a sheet until the user dismisses it. */
interface Notice {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

interface NoticeState {
  notice: Notice | null;
  /** A confirmation that disappears by itself. */
  toast: string | null;
}

const initialState: NoticeState = {notice: null, toast: null};

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    showNotice(state, action: PayloadAction<Notice>) {
      state.notice = action.payload;
    },
    dismissNotice(state) {
      state.notice = null;
    },
    showToast(state, action: PayloadAction<string>) {
      state.toast = action.payload;
    },
    dismissToast(state) {
      state.toast = null;
    },
  },
  selectors: {
    selectNotice: state => state.notice,
    selectToast: state => state.toast,
  },
});

export const {showNotice, dismissNotice, showToast, dismissToast} =
  noticeSlice.actions;
export const {selectNotice, selectToast} = noticeSlice.selectors;
