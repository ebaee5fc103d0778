import type {ApiClient} from '../api/ApiClient';
import type {Schemas} from '../api/types';

export type RoadArea = Schemas['RoadArea'];

export function fetchRoadAreas(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<RoadArea[]> {
  return api.get('/roaddata/areas', {signal});
}

/** `page` counts from 1. */
export function fetchSegmentPage(
  api: ApiClient,
  {areaCode, version}: RoadArea,
  page: number,
  signal: AbortSignal,
): Promise<Schemas['SegmentPage']> {
  return api.get(`/roaddata/areas/${areaCode}/segments`, {
    params: {version, page},
    signal,
  });
}
