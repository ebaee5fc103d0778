export default {
  title: 'Road data',
  subtitle: 'Stored counties work without coverage',
  storedSection: 'On this phone',
  availableSection: 'Counties',
  otherSection: 'Other counties',
  download: 'Download {{name}}',
  update: 'Update',
  resume: 'Resume',
  ready: 'Ready',
  updateAvailable: 'Update available',
  downloadedToday: 'downloaded today',
  downloadedOn: 'downloaded {{date}}',
  queued: 'Waiting',
  progress: '{{stored}} of {{total}}',
  progressLabel: 'Downloading {{name}}',
  openNavigator: 'Open Navigator',
  noneStored: 'No county stored',
  offlineNotice: 'You are offline. Downloads and updates need coverage.',
  listFailed: {
    title: 'Could not load the counties',
    message: 'The server did not answer. Check your coverage and try again.',
  },
  intro: {
    title: 'Where do you work?',
    message: 'Download at least one county to use the Navigator.',
  },
  failure: {
    connectionLost: 'Connection lost at {{percent}}%',
    serverError: 'The server failed at {{percent}}%',
    interrupted: 'Stopped at {{percent}}%',
    storageFull: 'Not enough space. It needs about {{size}} on the phone.',
    tooLarge: 'Over the limit of {{limit}} road segments',
  },
  offline: {
    title: 'No connection',
    message:
      'The first county must be downloaded with coverage. The list appears as soon as you are online.',
  },
  empty: {
    title: 'No counties yet',
    message:
      'The server has not fetched any road data. Ask your administrator, then try again.',
  },
  unreadable: {
    title: 'The road data cannot be read',
    message:
      'Free up space if the phone is full, then try again. If that does not help, remove the road data and download it again.',
  },
  reset: {
    action: 'Remove road data',
    title: 'Remove all road data?',
    message:
      'You get no road references until you download a county again. Registrations and tracks are kept.',
  },
  remove: {
    action: 'Remove',
    label: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message:
      'You get no road references in this county until you download it again. Registrations and tracks are kept.',
  },
};
