export default {
  order: 'Work order',
  statuses: {
    assigned: 'Assigned',
    in_progress: 'In progress',
    completed: 'Completed',
  },
  partial: 'Partly completed',
  new: 'New',
  overdue: 'Overdue',
  objectsAdded: 'Objects added',
  due: 'Due {{date}}',
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  noDueDate: 'No due date',
  completedAt: 'Completed {{time}}',
  progress_one: '{{done}} of {{total}} object done',
  progress_other: '{{done}} of {{total}} objects done',
  shortProgress: '{{done}} of {{total}}',
  optionalComment: 'Comment (optional)',
  list: {
    title: 'Work Orders',
    openCount_one: '{{count}} open order',
    openCount_other: '{{count}} open orders',
    emptyTitle: 'No work orders',
    emptyMessage:
      'Orders that your supervisor assigns to you appear here, and work without coverage.',
    emptyReadOnlyMessage: 'Orders that are made in the portal appear here.',
    noMatchTitle: 'No orders match',
    noMatchMessage: 'Nothing is due on these dates.',
    noOverdueMessage: 'Nothing is overdue.',
    showAll: 'Show all orders',
  },
  missing: {
    title: 'This order is not on the phone',
    message:
      'It is assigned to someone else, or has been deleted. Work that was registered on it is kept.',
  },
  detail: {
    task: 'Task',
    start: 'Start order',
    complete: 'Complete order',
    reopen: 'Reopen order',
    track: 'Track',
    trackLabel: 'Track this order',
    conflict:
      'Objects were added to this order, so it is still in progress. Your work is kept.',
    missingObjects_one:
      '{{count}} object has not been downloaded yet, or has been deleted.',
    missingObjects_other:
      '{{count}} objects have not been downloaded yet, or have been deleted.',
    findings: 'Findings',
    objects: 'Objects',
    facts: 'About the order',
    assignee: 'Assigned to',
    author: 'Ordered by',
    assignedAt: 'Assigned on',
    startedAt: 'Started on',
    completedAt: 'Completed on',
  },
  item: {
    markDone: 'Mark done',
    markDoneAndComplete: 'Mark done and complete',
    done: 'Done',
    showObject: 'Attributes and history',
    undo: 'Undo',
    undoTitle: 'Undo the work on {{name}}?',
    undoMessage:
      'The entry is deleted with its comment and photos, and the object is open again.',
    undoReopens: 'The order goes back to in progress.',
    undoConfirm: 'Undo and delete entry',
  },
  entry: {
    title: 'Work performed',
    lastObject: 'This is the last open object, so the order is completed.',
    orderChanged:
      'This object is no longer in an order of yours. Your work is still saved in its history.',
  },
  completion: {
    title: 'Complete the order?',
    message: 'Your supervisor sees it as completed once the phone has synced.',
    partialTitle_one: '{{count}} object is not done',
    partialTitle_other: '{{count}} objects are not done',
    partialMessage:
      'You can still complete the order. Tell your supervisor what remains, and why.',
    withdrawnTitle: 'This order is no longer yours',
    commentRequired: 'Write why not everything is done.',
    confirmPartial: 'Complete partly',
  },
  finding: {
    ordered: 'Work is ordered, not resolved yet',
    resolved: 'Resolved {{time}}',
  },
};
