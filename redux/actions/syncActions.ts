import type {FailedUpload} from '../../models/outbox';
import type {AppThunk} from '../createStore';
import {runUserOperation} from './noticeActions';

export function syncNow(): AppThunk<boolean> {
  return runUserOperation(({sync}) => sync.syncNow());
}

export function retryUploads(
  uploads: Pick<FailedUpload, 'entity' | 'entityId'>[],
): AppThunk<boolean> {
  return runUserOperation(({outbox}) => outbox.retryRecords(uploads));
}
