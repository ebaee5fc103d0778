import type {FailedUpload} from '../../models/outbox';
import type {AppThunk} from '../createStore';
import {runOperation} from './noticeActions';

export function syncNow(): AppThunk<boolean> {
  return runOperation(services => services.getUserServices().sync.syncNow());
}

export function retryUploads(
  uploads: Pick<FailedUpload, 'entity' | 'entityId'>[],
): AppThunk<boolean> {
  return runOperation(services =>
    services.getUserServices().outbox.retryRecords(uploads),
  );
}
