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
import {localApi} from './localApi';

const trackApi = localApi.injectEndpoints({
  endpoints: build => ({
    track: build.query<Track | null, string>({
      query: id => services =>
        findTrack(services.getUserServices().database, id),
      providesTags: ['tracks'],
    }),
    tracks: build.query<Track[], TrackListFilter & {limit: number}>({
      query: filter => services =>
        listTracks(services.getUserServices().database, filter, filter),
      providesTags: ['tracks'],
    }),
    trackPages: build.infiniteQuery<Track[], TrackListFilter, PageKey | null>({
      infiniteQueryOptions: buildKeysetPaging<Track>(track => track.startedAt),
      query:
        ({queryArg, pageParam: after}) =>
        services =>
          listTracks(services.getUserServices().database, queryArg, {
            limit: PAGE_SIZE,
            after,
          }),
      providesTags: ['tracks'],
    }),
    trackListTotals: build.query<TrackListTotals, TrackListFilter>({
      query: filter => services =>
        sumTracks(services.getUserServices().database, filter),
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
      query: () => services =>
        findNextSetup(services.getUserServices().database),
      providesTags: ['tracks', 'workOrders'],
    }),
    trackStretches: build.query<TrackStretch[], void>({
      query: () => services =>
        listStretches(services.getUserServices().database),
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
