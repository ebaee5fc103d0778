export default {
  title: 'Sync',
  offline: 'Offline',
  offlinePending: 'Offline · {{count}} pending',
  pending: '{{count}} pending',
  failedCount_one: '{{count}} upload failed',
  failedCount_other: '{{count}} uploads failed',
  notUploaded_one: '{{count}} record to upload',
  notUploaded_other: '{{count}} records to upload',
  upToDate: 'Everything is uploaded',
  lastSynced: 'Last synced {{time}}',
  waitingForCoverage: 'Continues by itself when you have coverage',
  unreachable: 'Could not sync. Trying again by itself.',
  running: 'Syncing…',
  syncNow: 'Sync now',
  states: {pending: 'Pending', synced: 'Synced', failed: 'Failed'},
  entities: {
    project: 'Project',
    registration: 'Registration',
    photo: 'Photo',
    track: 'Track',
    workOrder: 'Work order',
  },
  failedUploads: {
    title: 'Failed uploads',
    subtitle: 'They stay on this phone until they are sent',
    linkTitle: 'The upload failed',
    linkMessage: 'Nothing is lost. See the reason and retry.',
    retryAll: 'Retry all',
    showAll: 'Show all {{count}}',
    emptyTitle: 'No failed uploads',
    emptyMessage: 'Everything is uploaded or on its way.',
  },
  reasons: {
    unreachable:
      'The server could not be reached after 10 attempts. It is tried again by itself.',
    unreadable:
      'It could not be read on this phone. It is tried again by itself.',
    forbidden:
      'Your account is not allowed to make this change. Ask your supervisor.',
    notFound:
      'It refers to something that the server does not have. Edit it and save again.',
    tooLarge: 'It is larger than the server accepts.',
    invalid: 'The server refused its content. Edit it and save again.',
  },
};
