import type {Coordinate} from '../../models/position';
import type {RouteFailure, RoutePlan} from '../../models/route';
import type {ApiClient} from '../api/ApiClient';
import {ApiError} from '../api/ApiError';
import type {Schemas} from '../api/types';

const FAILURE_BY_ERROR_CODE: Record<string, RouteFailure> = {
  no_route: 'noRoute',
  origin_off_network: 'originOffNetwork',
  destination_off_network: 'destinationOffNetwork',
};

export type RouteResponse = {plan: RoutePlan} | {failure: RouteFailure};

export async function fetchRoutePlan(
  api: ApiClient,
  origin: Coordinate,
  destination: Coordinate,
): Promise<RouteResponse> {
  const params = {
    fromLat: origin.lat,
    fromLon: origin.lon,
    toLat: destination.lat,
    toLon: destination.lon,
  };
  try {
    return {plan: await api.get<Schemas['Route']>('/route', {params})};
  } catch (error) {
    if (error instanceof ApiError) {
      return {failure: FAILURE_BY_ERROR_CODE[error.code] ?? 'unreachable'};
    }
    throw error;
  }
}
