// Words for the thread, its composer and unread notes.
import type { LogKind, REACTIONS } from '@porchnote/core/model';

const count = (n: number, noun: string): string =>
  `${n.toLocaleString()} ${noun}${n === 1 ? '' : 's'}`;

export const notes = {
  title: 'Notes',
  add: 'Add a note',
  logKinds: {
    meal: 'Meal',
    sleep: 'Sleep',
    toilet: 'Toilet',
    medicine: 'Medicine',
    mood: 'Mood',
    incident: 'Incident',
  } satisfies Record<LogKind, string>,

  logged: (names: string, when: string): string => `${names} at ${when}`.trim(),

  tally: (all: number, unread: number): string =>
    unread > 0 ? `${count(all, 'note')}, ${unread.toLocaleString()} new` : count(all, 'note'),
  unread: (unread: number): string => count(unread, 'new note'),
  unreadShort: (unread: number): string => `${unread.toLocaleString()} new`,
  photos: (photos: number): string => count(photos, 'photo'),
  on: (title: string): string => `on ${title}`,
  mentionedYouOn: (title: string): string => `mentioned you on ${title}`,
  moreItems: (items: number): string => `Show ${count(items, 'more item')}`,

  loading: 'Loading notes…',
  cannotOpen: 'This device has no app that opens that.',
  newLine: 'New',
  latest: 'Latest',
  toTop: 'To the top',
  edited: 'edited',
  pinned: 'Pinned',
  about: (day: string): string => `about ${day}`,
  seenBy: (names: string): string => `Seen by ${names}`,
  notSeenBy: (names: string): string => `Not seen yet by ${names}`,
  showInThread: (more: number): string => `${count(more, 'more note')} from then`,

  reactions: {
    '👍': 'Thumbs up',
    '❤️': 'Love',
    '😂': 'Funny',
    '🙏': 'Thank you',
    '✅': 'Done',
  } satisfies Record<(typeof REACTIONS)[number], string>,
  reacted: (reaction: string, names: string): string => `${reaction} from ${names}`,

  menu: {
    open: (name: string): string => `React or see options for ${name}’s note`,
    title: (name: string): string => `${name}’s note`,
    mine: 'Your note',
    written: (when: string): string => `Written: ${when}`,
    pin: 'Pin to Need to know',
    unpin: 'Unpin',
    didPin: 'Pinned to Need to know',
    didUnpin: 'Unpinned',
    deleted: 'Note deleted',
  },

  composer: {
    send: 'Send note',
    addPhotos: 'Add photos',
    audience: (names: string): string => `${names} will see this`,
    nobodyElse: 'Only you will see this',
    nobodyElseYet: 'Only you will see this, until others join',
    left: (left: number): string => `${left} left`,
    tooLong: (extra: string): string => `${extra}. Shorten it, or send it as two notes.`,
    mention: (name: string): string => `Mention ${name}`,
    mentions: 'People to mention',
    cannotSee: (names: string): string => `${names} can’t see this item, and won’t be told.`,
    editing: 'Editing your note',
    editLabel: 'Your note',
    saveEdit: 'Save note',
    cancelEdit: 'Stop editing',
    emptyEdit: 'Write something, or delete the note from its menu.',
    editedNoteGone: 'That note was deleted. You can send this as a new one.',
    copyDraft: 'Copy the note you were writing',
    readOnly: 'To add notes or tick this off, ask the owner or a copilot to assign it to you.',
  },

  activity: {
    line: (name: string, deeds: string): string => `${name} ${deeds}`,
    completed: 'completed this',
    reopened: 'reopened this',
    movedStart: (from: string, to: string): string => `moved the start from ${from} to ${to}`,
    moved: (from: string, to: string): string => `moved this from ${from} to ${to}`,
    dated: (to: string): string => `set this for ${to}`,
    undated: 'took the date off',
    onDay: (line: string, day: string): string => `${line} (${day})`,
    assigned: (names: string): string => `assigned this to ${names}`,
    unassigned: (names: string): string => `took ${names} off this`,
    reassigned: (from: string, to: string): string => `handed this from ${from} to ${to}`,
    selfAssigned: 'took this on',
    selfUnassigned: 'is no longer doing this',
    reassignedFromSelf: (to: string): string => `handed this to ${to}`,
    reassignedToSelf: (from: string): string => `took this over from ${from}`,
    described: 'changed the description',
    detached: 'made this date an item of its own',
  },
};
