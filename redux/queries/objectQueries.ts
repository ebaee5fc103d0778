import type {MapRegion} from '../../models/mapCamera';
import type {ObjectCluster} from '../../models/objectCluster';
import type {
  KindCount,
  NearestOptions,
  ObjectFilter,
  ObjectSummary,
  RegistryObject,
} from '../../models/registryObject';
import {
  listOrderClusters,
  listRegistryClusters,
} from '../../services/database/repositories/objectClusterRepository';
import {
  countObjectsByKind,
  findObject,
  listObjects,
} from '../../services/database/repositories/objectRepository';
import {localApi, queryDatabase} from './localApi';

/** The objects of one order, or those of the registry. */
export type ClusterScope = {workOrderId: string} | {kind: string | null};

export const {
  useKindCountsQuery,
  useObjectClustersQuery,
  useObjectQuery,
  useObjectsQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    object: build.query<RegistryObject | null, string>({
      query: queryDatabase(findObject),
      providesTags: ['objects', 'registrations'],
    }),
    objects: build.query<ObjectSummary[], ObjectFilter & NearestOptions>({
      query: queryDatabase((database, request) =>
        listObjects(database, request, request),
      ),
      providesTags: ['objects'],
    }),
    kindCounts: build.query<KindCount[], void>({
      query: queryDatabase(countObjectsByKind),
      providesTags: ['objects'],
    }),
    objectClusters: build.query<
      ObjectCluster[],
      {scope: ClusterScope; region: MapRegion}
    >({
      query: queryDatabase((database, {scope, region}) =>
        'kind' in scope
          ? listRegistryClusters(database, region, scope.kind)
          : listOrderClusters(database, region, scope.workOrderId),
      ),
      providesTags: ['objects', 'registrations', 'workOrders'],
    }),
  }),
});
