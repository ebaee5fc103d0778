import {getRouteLengthM} from '../../models/maintenanceRoute';
import {decodePath, getPathLengthM} from '../../models/path';
import type {Schemas} from '../../services/api/types';
import {backend, defineFixture} from '../support/backend';

const createRoute = defineFixture(
  'route_coverage.create_route',
  (server, {projectId}: {projectId: string}) => {
    const {orgId} = server.projects
      .listRecords()
      .find(({id}) => id === projectId)!;
    return {id: server.createMaintenanceRoute(orgId, {projectId}).id};
  },
);
const deleteRoute = defineFixture(
  'route_coverage.delete_route',
  (server, {routeId}: {routeId: string}) => {
    server.maintenanceRoutes.patchRecord(routeId, {deleted: true});
  },
);

async function createDriverWithRoute() {
  const driver = await backend.createAccount();
  const projectId = crypto.randomUUID();
  await driver.sendOutboxItem({
    entity: 'project',
    entityId: projectId,
    op: 'create',
    payload: {
      name: 'Winter',
      centerLat: 67.25,
      centerLon: 15.4,
      radiusM: 500,
      createdAt: '2027-01-05T08:00:00Z',
    },
  });
  const {id: routeId} = await createRoute({projectId});
  return {...driver, projectId, routeId};
}

test('a driver pulls a route whose paths are as long as its ranges', async () => {
  const {client, projectId, routeId} = await createDriverWithRoute();

  const {data} = await client.get<{items: Schemas['MaintenanceRoute'][]}>(
    '/maintenance-routes',
  );

  expect(data.items).toMatchObject([
    {
      id: routeId,
      projectId,
      name: 'Route 1',
      activity: 'salting',
      directionRule: 'either',
      deleted: false,
    },
  ]);
  const [{ranges}] = data.items;
  const path = ranges.flatMap(range => decodePath(range.path));
  expect(getPathLengthM(path) / getRouteLengthM(ranges)).toBeCloseTo(1, 1);
});

test('the next pull reports a deleted route', async () => {
  const {client, routeId} = await createDriverWithRoute();
  const since = (await client.get('/maintenance-routes')).data.cursor;

  await deleteRoute({routeId});

  const {data} = await client.get('/maintenance-routes', {params: {since}});
  expect(data.items).toMatchObject([{id: routeId, deleted: true}]);
});

test('a client without the project pulls no route', async () => {
  const {user} = await createDriverWithRoute();
  const {client} = await backend.createAccount({
    orgId: user.orgId,
    role: 'client',
  });

  const {data} = await client.get('/maintenance-routes');

  expect(data.items).toEqual([]);
});
