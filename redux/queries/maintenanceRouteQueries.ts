import {skipToken} from '@reduxjs/toolkit/query/react';
import type {
  MaintenanceRoute,
  RouteSummary,
} from '../../models/maintenanceRoute';
import {
  calculateRouteProgress,
  type RouteProgress,
} from '../../models/routeProgress';
import {
  findMaintenanceRoute,
  listMaintenanceRoutes,
} from '../../services/database/repositories/maintenanceRouteRepository';
import {listRanges} from '../../services/database/repositories/trackPointRepository';
import {localApi, queryDatabase} from './localApi';

interface RouteProgressArgs {
  routeId: string;
  trackId: string;
  /** New points announce no topic, so the caller changes this to reload. */
  revision: number;
}

const maintenanceRouteApi = localApi.injectEndpoints({
  endpoints: build => ({
    maintenanceRoutes: build.query<RouteSummary[], void>({
      query: queryDatabase(listMaintenanceRoutes),
      providesTags: ['maintenanceRoutes'],
    }),
    maintenanceRoute: build.query<MaintenanceRoute | null, string>({
      query: queryDatabase(findMaintenanceRoute),
      providesTags: ['maintenanceRoutes'],
    }),
    routeProgress: build.query<RouteProgress | null, RouteProgressArgs>({
      query:
        ({routeId, trackId}) =>
        async services => {
          const {database} = services.getUserServices();
          const route = await findMaintenanceRoute(database, routeId);
          return (
            route &&
            calculateRouteProgress(route, await listRanges(database, trackId))
          );
        },
      providesTags: ['maintenanceRoutes'],
    }),
  }),
});

export const {useMaintenanceRoutesQuery, useRouteProgressQuery} =
  maintenanceRouteApi;

export function useMaintenanceRoute(
  id: string | null | undefined,
): MaintenanceRoute | null {
  return (
    maintenanceRouteApi.useMaintenanceRouteQuery(id ?? skipToken).currentData ??
    null
  );
}
