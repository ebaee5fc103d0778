import type {FailedUpload, OutboxCounts} from '../../models/outbox';
import {
  countOutboxRecords,
  listFailedUploads,
} from '../../services/database/repositories/outboxRepository';
import {localApi, queryDatabase} from './localApi';

const EMPTY_COUNTS: OutboxCounts = {pendingCount: 0, failedCount: 0};
/** Pulling a deleted track also removes its outbox items. */
const OUTBOX_TAGS = ['outbox', 'tracks'] as const;

const syncApi = localApi.injectEndpoints({
  endpoints: build => ({
    outboxCounts: build.query<OutboxCounts, void>({
      query: queryDatabase(countOutboxRecords),
      providesTags: OUTBOX_TAGS,
    }),
    failedUploads: build.query<FailedUpload[], void>({
      query: queryDatabase(listFailedUploads),
      providesTags: OUTBOX_TAGS,
    }),
  }),
});

export const {useFailedUploadsQuery} = syncApi;

export function useOutboxCounts(): OutboxCounts & {isError: boolean} {
  const {data = EMPTY_COUNTS, isError} = syncApi.useOutboxCountsQuery();
  return {...data, isError};
}
