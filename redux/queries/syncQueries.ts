import type {FailedUpload, OutboxCounts} from '../../models/outbox';
import {
  countOutboxRecords,
  listFailedUploads,
} from '../../services/database/repositories/outboxRepository';
import {localApi, queryDatabase} from './localApi';

const EMPTY_COUNTS: OutboxCounts = {pendingCount: 0, failedCount: 0};

const syncApi = localApi.injectEndpoints({
  endpoints: build => ({
    outboxCounts: build.query<OutboxCounts, void>({
      query: queryDatabase(countOutboxRecords),
      providesTags: ['outbox'],
    }),
    failedUploads: build.query<FailedUpload[], void>({
      query: queryDatabase(listFailedUploads),
      providesTags: ['outbox'],
    }),
  }),
});

export const {useFailedUploadsQuery} = syncApi;

export function useOutboxCounts(): OutboxCounts & {isError: boolean} {
  const {data = EMPTY_COUNTS, isError} = syncApi.useOutboxCountsQuery();
  return {...data, isError};
}
