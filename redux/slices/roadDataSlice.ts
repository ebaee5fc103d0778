import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RoadDataState} from '../../models/roadArea';

const initialState: RoadDataState = {storedAreas: [], downloads: []};

export const roadDataSlice = createSlice({
  name: 'roadData',
  initialState,
  reducers: {
    roadDataChanged: (_state, action: PayloadAction<RoadDataState>) =>
      action.payload,
  },
  selectors: {
    selectRoadData: state => state,
    selectStoredAreas: state => state.storedAreas,
    selectHasRoadData: state => state.storedAreas.length > 0,
  },
});

export const {roadDataChanged} = roadDataSlice.actions;
export const {selectRoadData, selectStoredAreas, selectHasRoadData} =
  roadDataSlice.selectors;
