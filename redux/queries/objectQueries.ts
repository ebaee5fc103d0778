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
import {localApi} from './localApi';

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
      query: id => services =>
        findObject(services.getUserServices().database, id),
      providesTags: ['objects', 'registrations'],
    }),
    objects: build.query<ObjectSummary[], ObjectFilter & NearestOptions>({
      query: request => services =>
        listObjects(services.getUserServices().database, request, request),
      providesTags: ['objects'],
    }),
    kindCounts: build.query<KindCount[], void>({
      query: () => services =>
        countObjectsByKind(services.getUserServices().database),
      providesTags: ['objects'],
    }),
    objectClusters: build.query<
      ObjectCluster[],
      {scope: ClusterScope; region: MapRegion}
    >({
      query:
        ({scope, region}) =>
        services => {
          const {database} = services.getUserServices();
          return 'kind' in scope
            ? listRegistryClusters(database, region, scope.kind)
            : listOrderClusters(database, region, scope.workOrderId);
        },
      providesTags: ['objects', 'registrations', 'workOrders'],
    }),
  }),
});
