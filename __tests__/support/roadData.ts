import {NORDLAND} from '../../dev/fakeServer/roadFixture';
import type {TestApp} from './testApp';

/** Downloads a county of the fake server. A user must be signed in. */
export function storeRoadData(
  {server, services}: TestApp,
  areaCode = NORDLAND.areaCode,
): Promise<void> {
  return services.roads.data.startDownload(server.roads.getArea(areaCode));
}
