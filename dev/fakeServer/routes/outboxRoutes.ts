import type {ServerCore} from '../serverCore';

export function addOutboxRoutes(server: ServerCore): void {
  server.router.post(
    '/sync/outbox',
    ({body, user}) => {
      server.outbox.receiveItem(body, user);
      return {id: body.entityId, updatedAt: server.getTimestamp()};
    },
    {access: 'upload'},
  );
}
