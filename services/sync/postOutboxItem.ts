import type {OutboxItem} from '../../models/outbox';
import type {ApiClient} from '../api/ApiClient';
import type {UploadResult} from './syncTypes';

export async function postOutboxItem(
  api: ApiClient,
  {id, entity, entityId, op, payload}: OutboxItem,
  signal: AbortSignal,
): Promise<UploadResult> {
  const acknowledgement = await api.post<{id: string}>(
    '/sync/outbox',
    {id, entity, entityId, op, payload},
    {signal},
  );
  return {id: acknowledgement.id};
}
