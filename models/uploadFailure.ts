import type {FailedUpload} from './outbox';

type FailureReason =
  | 'unreachable'
  | 'unreadable'
  | 'forbidden'
  | 'notFound'
  | 'tooLarge'
  | 'invalid';

const REASON_BY_ERROR_CODE = new Map<string, FailureReason>([
  ['unreadable', 'unreadable'],
  ['not_owner', 'forbidden'],
  ['role_not_allowed', 'forbidden'],
  ['not_found', 'notFound'],
  ['request_too_large', 'tooLarge'],
  ['http_413', 'tooLarge'],
]);

/** Groups error codes by what the user can do about them. */
export function getFailureReason(
  upload: Pick<FailedUpload, 'state' | 'lastError'>,
): FailureReason {
  const defaultReason =
    upload.state === 'exhausted' ? 'unreachable' : 'invalid';
  return REASON_BY_ERROR_CODE.get(upload.lastError) ?? defaultReason;
}
