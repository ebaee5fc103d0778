import type {FakeRequest} from '../../dev/fakeServer/messages';
import {NORDLAND} from '../../dev/fakeServer/roadFixture';
import {
  launchSignedInApp,
  type SignedInApp,
  type TestApp,
  type TestEnvironment,
} from './testApp';

/** Downloads a county of the fake server. A user must be signed in. */
export function storeRoadData(
  {server, services}: TestApp,
  areaCode = NORDLAND.areaCode,
): Promise<void> {
  return services.roads.data.startDownload(server.roads.getArea(areaCode));
}

/** A signed-in app that has Nordland stored. */
export async function launchAppWithRoadData(
  environment?: TestEnvironment,
): Promise<SignedInApp> {
  const app = await launchSignedInApp(environment);
  await storeRoadData(app);
  return app;
}

/** A fault's `matches` for one page of segments. */
export function matchPageRequest(page: number) {
  return ({path, query}: FakeRequest) =>
    path.endsWith('/segments') && Number(query.page) === page;
}

export function failRoadReads({phone}: TestEnvironment): void {
  phone.databases.statements.subscribe(sql => {
    if (sql.includes('road_segments')) {
      throw new Error('disk I/O error');
    }
  });
}
