import type {Coordinate} from '../../models/position';
import type {AreaSummary} from '../../models/roadArea';
import type {RoadMatch} from '../../models/roadMatching';
import {fetchRoadAreas} from '../../services/roadData/roadDataApi';
import {localApi} from './localApi';

export const {useServerAreasQuery, useNearestRoadQuery} =
  localApi.injectEndpoints({
    endpoints: build => ({
      serverAreas: build.query<AreaSummary[], void>({
        query: () => services => fetchRoadAreas(services.api),
        providesTags: ['roadData'],
      }),
      nearestRoad: build.query<RoadMatch, Coordinate>({
        query: coordinate => services =>
          services.roads.network.findNearest(coordinate),
        providesTags: ['roadData'],
      }),
    }),
  });
