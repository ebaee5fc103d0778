import {miniSerializeError, type SerializedError} from '@reduxjs/toolkit';
import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import type {Database} from '../../device/Database';
import {CHANGE_TOPICS} from '../../services/changes';
import type {Services} from '../../services/createServices';

type LocalRead = (services: Services) => Promise<unknown>;

const runLocalRead: BaseQueryFn<LocalRead, unknown, SerializedError> = async (
  read,
  {extra},
) => {
  try {
    return {data: await read(extra as Services)};
  } catch (error) {
    return {error: miniSerializeError(error)};
  }
};

/**
 * The store's cache of SQLite reads. An endpoint's `query` returns the read to
 * run, and its `providesTags` names the change topics that reload it.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: runLocalRead,
  tagTypes: CHANGE_TOPICS,
  keepUnusedDataFor: 0,
  // By default, one pending query such as a photo download delays every reload.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** The `query` of an endpoint that reads the signed-in user's database. */
export function queryDatabase<Arg>(
  read: (database: Database, arg: Arg) => Promise<unknown>,
): (arg: Arg) => LocalRead {
  return arg => services => read(services.getUserServices().database, arg);
}
