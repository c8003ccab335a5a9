// Words for an item's own page: what it is, its completion, its history and its deletion.
import type { Kind, TextVersion, Visibility } from '@porchnote/core/model';

const REMINDERS: Record<number, string> = {
  0: 'At the time',
  60: '1 hour before',
  1440: '1 day before',
};

export const items = {
  kinds: {
    task: 'Task',
    chore: 'Chore',
    project: 'Project',
    event: 'Event',
    todo: 'To-do',
  } satisfies Record<Kind, string>,
  visibilities: {
    household: 'Everyone in the household',
    managers: 'Only the owner and copilots',
    assignees: 'Owner, copilots and people on it',
    private: 'Only me',
  } satisfies Record<Visibility, string>,
  reminder: (offset: number): string => REMINDERS[offset] ?? `${offset} minutes before`,

  complete: (title: string): string => `Done: ${title}`,
  doneBy: (name: string, when: string): string => `Done by ${name}, ${when}`,
  completed: 'Done',
  reopened: 'Marked as not done',
  overdue: 'Overdue',
  moved: (from: string): string => `Moved from ${from}`,
  assignedTo: (names: string): string => `Assigned to ${names}`,
  unassigned: 'Not assigned',
  previousDate: (day: string): string => `Previous date: ${day}`,
  nextDate: (day: string): string => `Next date: ${day}`,
  dateGone: (day: string): string => `${day} is no longer one of this item’s dates.`,

  needToKnow: 'Need to know',
  lastTime: (day: string): string => `Last time · ${day}`,
  checklist: 'Checklist',
  progress: (done: number, total: number): string => `${done}/${total}`,
  progressSpoken: (done: number, total: number): string => `${done} of ${total} done`,
  signed: (name: string, when: string): string => `${name}, ${when}`,
  photos: 'Photos',

  about: {
    category: 'Category',
    folder: 'Folder',
    visibility: 'Who can see this',
    reminders: 'Reminders',
    edited: 'Last edited',
    history: 'Completion history',
    moreHistory: 'Show earlier dates',
  },

  menu: {
    mute: 'Mute notes',
    muteHint: 'No alerts for new notes here. Reminders still come.',
    unmute: 'Unmute notes',
    muted: 'Notes here are muted',
    unmuted: 'You’ll hear about new notes here',
    cover: 'Someone else covers this date',
    versions: 'Earlier descriptions',
  },

  deletion: {
    title: (title: string): string => `Delete “${title}”?`,
    one: 'Only this date',
    series: 'The whole series',
    seriesHint: 'Every date, past and future, with all its notes',
    deleted: (title: string): string => `Deleted “${title}”`,
    deletedDate: (title: string, day: string): string => `Deleted “${title}” (${day})`,
  },

  removed: {
    title: 'This item was removed',
    text: 'It was deleted, or it’s no longer shared with you.',
    offlineTitle: 'This item isn’t on this device',
    offlineText: 'If it’s new, it will open as soon as you’re back online.',
    leave: 'Go to Today',
    draft: 'You hadn’t sent this note',
  },

  versions: {
    fields: {
      description: 'Description',
      contactsNote: 'Contacts notes',
      routinesNote: 'Routines notes',
      emergencyNote: 'Emergency notes',
    } satisfies Record<TextVersion['field'], string>,
    now: 'What it says now',
    earlier: 'What it said before',
    blank: 'Nothing is written here at the moment.',
    clashed: 'Edited at the same time',
    restore: 'Restore',
    restored: 'Earlier version restored',
    emptyTitle: 'No earlier versions',
    emptyText: 'When someone changes this text, what it said before is kept here.',
    managersOnly: 'Earlier versions are for the owner and copilots',
    managersOnlyText: 'Ask one of them if you need to know what this said before.',
    conflictTitle: (field: string): string => `Your ${field.toLowerCase()} edit was replaced`,
    conflictText: 'Another edit was made at the same time. Yours is kept as an earlier version.',
    compare: 'See both',
  },
};
