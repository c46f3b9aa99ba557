export const history = {
  title: 'History',
  loading: 'Loading history',
  sortLabel: 'Sort order',
  sorts: { newest: 'Newest', oldest: 'Oldest', function: 'Function' },
  today: 'Today',
  entryHint: 'Opens the result',
  unreadable: { title: 'This entry can’t be read', description: 'Swipe left to delete it.' },
  delete: 'Delete',
  deleted: 'Calculation deleted',
  clearAll: 'Clear all',
  cleared: 'History cleared',
  clearDialog: {
    singleEntryTitle: 'Delete 1 calculation?',
    title: 'Delete all {{entryCount, number}} calculations?',
    message: 'This can’t be undone.',
    confirm: 'Delete',
    cancel: 'Cancel',
  },
  empty: {
    title: 'No calculations yet.',
    description: 'Everything you calculate is saved here, on\u00A0this phone only.',
    action: 'Start a calculation',
  },
  loadError: {
    title: 'Couldn’t open your history',
    description: 'Nothing has been deleted, and you can keep calculating.',
  },
  failures: {
    nextPage: 'Couldn’t load more calculations.',
    delete: 'Couldn’t delete that calculation. It’s still in your history.',
    clear: 'Couldn’t clear your history. Nothing was deleted.',
  },
} as const;
