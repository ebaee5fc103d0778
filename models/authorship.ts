export interface Authorship {
  createdBy: string;
  createdByName: string;
  /** Epoch milliseconds on the author's device. */
  createdAt: number;
}

/** Only field workers write, and only to their own records. */
export function canChangeRecord(
  user: {id: string; role: string} | undefined,
  record: Pick<Authorship, 'createdBy'>,
): boolean {
  return user?.role === 'field_worker' && user.id === record.createdBy;
}
