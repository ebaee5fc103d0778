export default {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  loading: 'Loading',
  ok: 'OK',
  retry: 'Retry',
  retryFailed: 'It still does not work.',
  save: 'Save',
  search: 'Search',
  tryAgain: 'Try again',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  discard: {
    title: 'Discard the changes?',
    message: 'What you entered is not saved.',
    confirm: 'Discard changes',
  },
  loadFailed: {
    title: 'Could not load',
    message: 'Nothing is lost. Try again, or restart the app.',
  },
  startFailed: {
    title: 'Vegmeter could not start',
    message:
      'Your saved work could not be opened. Free up space if the phone is full, then try again. Do not uninstall the app: that deletes work that is not uploaded.',
  },
  renderFailed: {
    title: 'This screen stopped working',
    message:
      'Everything you have saved is still on this phone, and uploads continue.',
    recordingMessage:
      'Your track is still recording, and everything you have saved is still on this phone.',
    action: 'Back to start',
  },
  errors: {
    network: {
      title: 'No connection',
      message:
        'The server could not be reached. Try again when you have coverage.',
    },
    server: {
      title: 'The server did not answer as expected',
      message: 'Nothing is lost. Try again in a moment.',
    },
    storageFull: {
      title: 'The phone is full',
      message:
        'Free up some space, then try again. What you entered is still here.',
    },
    unknown: {
      title: 'That did not work',
      message: 'Nothing was changed. Try again.',
    },
  },
  dateRange: {
    title: 'Date',
    any: 'Any date',
    today: 'Today',
    lastWeek: 'Last 7 days',
    lastMonth: 'Last 30 days',
    nextWeek: 'Next 7 days',
    nextMonth: 'Next 30 days',
    custom: 'Choose dates',
    firstDay: 'First day',
    lastDay: 'Last day',
    apply: 'Show these dates',
  },
  tabs: {
    navigator: 'Navigator',
    register: 'Register',
    tracking: 'Tracking',
    workOrders: 'Work Orders',
    settings: 'Settings',
  },
};
