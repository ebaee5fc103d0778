import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {getBoundsCorners} from '../../models/geometry';
import {EMPTY_ROAD_DATA, type RoadDataState} from '../../models/roadArea';

export const roadDataSlice = createSlice({
  name: 'roadData',
  initialState: EMPTY_ROAD_DATA,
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
    selectIsRoadDataUnreadable: state => state.isUnreadable,
  },
});

export const {roadDataChanged} = roadDataSlice.actions;
export const {
  selectRoadData,
  selectStoredAreaCorners,
  selectHasRoadData,
  selectIsRoadDataUnreadable,
} = roadDataSlice.selectors;
