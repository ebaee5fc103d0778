import type {
  ObjectFields,
  OrderFields,
} from '../../dev/fakeServer/FakeSupervisor';
import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import type {TestEnvironment} from './testApp';

/** Creates `Culvert <metre>` at `EV6 S141D1 m<metre>` on the fake server. */
export function createCulvert(
  {server, user}: TestEnvironment,
  metre: number,
  fields?: ObjectFields,
) {
  return server.supervisor.createObject({
    orgId: user.orgId,
    name: `Culvert ${metre}`,
    roadRef: `EV6 S141D1 m${metre}`,
    ...getE6Coordinate(metre),
    ...fields,
  });
}

/** Assigns "Clear culverts" to the user, with a new culvert at each of `metres`. */
export function assignOrder(
  app: TestEnvironment,
  metres: number[],
  fields?: OrderFields & {findingIds?: string[]},
) {
  const objects = metres.map(metre => createCulvert(app, metre));
  const order = app.server.supervisor.createOrder({
    assigneeId: app.user.id,
    objectIds: objects.map(object => object.id),
    ...fields,
  });
  return {order, objects};
}
