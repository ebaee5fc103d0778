import {flushPromises} from '../../dev/standIns/FakeClock';
import type {OutboxChange, OutboxCounts} from '../../models/outbox';
import {countOutboxRecords} from '../../services/database/repositories/outboxRepository';
import {launchSignedInApp, type SignedInApp} from './testApp';

/** An app whose server accepts any payload, for tests of the outbox itself. */
export async function launchOutboxApp(): Promise<SignedInApp> {
  const app = await launchSignedInApp();
  for (const entity of ['project', 'registration', 'photo'] as const) {
    app.server.outbox.setHandler(entity, {
      store: {markChanged() {}},
      applyItem() {},
    });
  }
  return app;
}

/** Commits a change, by default a new registration, and lets sync react to it. */
export async function queueChange(
  app: SignedInApp,
  entityId: string,
  fields: Partial<OutboxChange> = {},
): Promise<void> {
  await app.userServices.outbox.commit(
    [],
    [
      {
        entity: 'registration',
        entityId,
        op: 'create',
        payload: {},
        title: entityId,
        ...fields,
      },
    ],
  );
  await flushPromises();
}

export function getAppliedIds(app: SignedInApp): string[] {
  return app.server.outbox.appliedItems.map(item => item.entityId);
}

export function countUploadRequests(app: SignedInApp): number {
  return app.server.getRequests('/sync/outbox').length;
}

export function getOutboxCounts(app: SignedInApp): Promise<OutboxCounts> {
  return countOutboxRecords(app.userServices.database);
}

export async function reconnectPhone(app: SignedInApp): Promise<void> {
  app.phone.network.setOnline(false);
  app.phone.network.setOnline(true);
  await flushPromises();
}

export function syncOnline(app: SignedInApp): Promise<void> {
  app.phone.network.setOnline(true);
  return app.userServices.sync.syncNow();
}

export async function countPendingRecords(app: SignedInApp): Promise<number> {
  return (await getOutboxCounts(app)).pendingCount;
}
