import type {FakeSupervisor} from '../../dev/fakeServer/FakeSupervisor';
import {defineFixture} from './backend';

type Args<Name extends keyof FakeSupervisor> = Parameters<
  FakeSupervisor[Name]
>[0];

export const createObject = defineFixture(
  'registry.create_object',
  (server, args: Args<'createObject'>) => ({
    id: server.supervisor.createObject(args).id,
  }),
);

export const deleteObject = defineFixture(
  'workorders.delete_object',
  (server, args: Args<'deleteObject'>) => server.supervisor.deleteObject(args),
);

export const createOrder = defineFixture(
  'workorders.create_order',
  (server, args: Args<'createOrder'>) => ({
    id: server.supervisor.createOrder(args).id,
  }),
);

export const updateOrder = defineFixture(
  'workorders.update_order',
  (server, args: Args<'updateOrder'>) => server.supervisor.updateOrder(args),
);

export const deleteOrder = defineFixture(
  'workorders.delete_order',
  (server, args: Args<'deleteOrder'>) => server.supervisor.deleteOrder(args),
);
