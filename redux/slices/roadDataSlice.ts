import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {getBoundsCorners} from '../../models/geometry';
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
    selectStoredAreaCorners: createSelector(
      (state: RoadDataState) => state.storedAreas,
      storedAreas =>
        storedAreas.flatMap(({area}) => getBoundsCorners(area.bounds)),
    ),
    selectHasRoadData: state => state.storedAreas.length > 0,
  },
});

export const {roadDataChanged} = roadDataSlice.actions;
export const {selectRoadData, selectStoredAreaCorners, selectHasRoadData} =
  roadDataSlice.selectors;
