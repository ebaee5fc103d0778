import type {Track, TrackSetup, TrackStretch} from '../../models/track';
import type {TrackDetail} from '../../models/trackDetail';
import {
  findTrack,
  listTracks,
  sumTracks,
  type TrackListFilter,
  type TrackListTotals,
} from '../../services/database/repositories/trackRepository';
import type {PageKey} from '../../services/database/sqlConditions';
import {findNextSetup, listStretches} from '../../services/tracking/trackSetup';
import {buildKeysetPaging, PAGE_SIZE} from './keysetPaging';
import {localApi, queryDatabase} from './localApi';

const trackApi = localApi.injectEndpoints({
  endpoints: build => ({
    track: build.query<Track | null, string>({
      query: queryDatabase(findTrack),
      providesTags: ['tracks'],
    }),
    tracks: build.query<Track[], TrackListFilter & {limit: number}>({
      query: queryDatabase((database, filter) =>
        listTracks(database, filter, filter),
      ),
      providesTags: ['tracks'],
    }),
    trackPages: build.infiniteQuery<Track[], TrackListFilter, PageKey | null>({
      infiniteQueryOptions: buildKeysetPaging<Track>(track => track.startedAt),
      query: queryDatabase((database, {queryArg, pageParam: after}) =>
        listTracks(database, queryArg, {limit: PAGE_SIZE, after}),
      ),
      providesTags: ['tracks'],
    }),
    trackListTotals: build.query<TrackListTotals, TrackListFilter>({
      query: queryDatabase(sumTracks),
      providesTags: ['tracks'],
    }),
    /** It can be a request, so it reloads only when this track has grown or stopped. */
    trackDetail: build.query<TrackDetail, Track>({
      query: track => services =>
        services.getUserServices().tracking.tracks.loadDetail(track),
      serializeQueryArgs: ({queryArgs: {id, pointCount, stoppedAt}}) => ({
        id,
        pointCount,
        stoppedAt,
      }),
    }),
    trackSetup: build.query<TrackSetup | null, void>({
      query: queryDatabase(findNextSetup),
      providesTags: ['tracks', 'workOrders'],
    }),
    trackStretches: build.query<TrackStretch[], void>({
      query: queryDatabase(listStretches),
      providesTags: ['tracks', 'workOrders'],
    }),
    batteryRestriction: build.query<boolean, void>({
      query: () => services =>
        services.device.backgroundLocation.isBatteryRestricted(),
    }),
  }),
});

export const {
  useBatteryRestrictionQuery,
  useTrackDetailQuery,
  useTrackListTotalsQuery,
  useTrackPagesInfiniteQuery,
  useTrackQuery,
  useTrackSetupQuery,
  useTrackStretchesQuery,
  useTracksQuery,
} = trackApi;
