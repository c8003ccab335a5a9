// Words that belong to no one subject, and those of the primitives in src/ui.
export const common = {
  appName: 'Porchnote',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  formerMember: 'Former member',
  loading: 'Loading',
  more: 'More options',
  openSettings: 'Open settings',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',

  saveFailed: 'That didn’t save. Everything you typed is still here.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you changed here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',

  showPassword: 'Show password',
  hidePassword: 'Hide password',
  clearSearch: 'Clear search',
  clearField: (label: string): string => `Clear ${label}`,
  counter: (used: number, limit: number): string =>
    `${used.toLocaleString()} / ${limit.toLocaleString()}`,
  overLimit: (extra: number): string =>
    extra === 1 ? '1 character too many' : `${extra.toLocaleString()} characters too many`,
  pick: { date: 'Pick a date', time: 'Pick a time' },
  unfinished: {
    date: 'Not changed: a date needs a real day, month and four-digit year.',
    time: 'Not changed: fill in every part of the time.',
  },

  colours: {
    teal: 'Teal',
    green: 'Green',
    orange: 'Orange',
    red: 'Red',
    pink: 'Pink',
    purple: 'Purple',
    indigo: 'Indigo',
    blue: 'Blue',
    sky: 'Sky blue',
    slate: 'Slate',
  },
};
