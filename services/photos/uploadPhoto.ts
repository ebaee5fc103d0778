import type {OutboxItem} from '../../models/outbox';
import {MINUTE_MS} from '../../utils/time';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {buildRemoteKeyUpdate} from '../database/repositories/photoRepository';
import {postOutboxItem} from '../sync/postOutboxItem';
import type {UploadResult} from '../sync/syncTypes';
import {getPhotoPath} from './photoPaths';

/** Enough for a high-quality photo at 100 kbit/s. */
export const PHOTO_TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

export type PhotoUploadFields = Omit<Schemas['PhotoUploadRequest'], 'file'>;

/** Sends a photo's outbox item. Only a `create` carries the file. */
export async function uploadPhoto(
  {api, device: {fileSystem}, user}: UserContext,
  item: OutboxItem,
  signal: AbortSignal,
): Promise<UploadResult> {
  if (item.op !== 'create') {
    return postOutboxItem(api, item, signal);
  }
  const path = getPhotoPath(user.id, item.entityId, 'image');
  // React Native would report a missing file as a network error.
  if (!(await fileSystem.exists(path))) {
    throw new Error(`No photo file at path=${path}`);
  }
  const form = new FormData();
  Object.entries(item.payload as PhotoUploadFields).forEach(([name, value]) =>
    form.append(name, String(value)),
  );
  form.append('file', (await fileSystem.createUploadPart(path)) as Blob);
  const {id, remoteKey} = await api.post<Schemas['Photo']>('/photos', form, {
    // Android refuses a multipart body under axios's default content type.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: PHOTO_TRANSFER_TIMEOUT_MS,
    signal,
  });
  return {id, statements: [buildRemoteKeyUpdate(id, remoteKey)]};
}
