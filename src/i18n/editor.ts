// The Item Editor, and handing one date of a series to someone else.
export const editor = {
  newTitle: (kind: string): string => `New ${kind.toLowerCase()}`,
  editTitle: (kind: string): string => `Edit ${kind.toLowerCase()}`,
  title: 'Title',
  titleExamples: {
    task: 'e.g. Pick up the prescription',
    chore: 'e.g. Take the bins out',
    project: 'e.g. Plan the birthday party',
    event: 'e.g. Date night',
    todo: 'e.g. Buy stamps',
  },
  description: 'Description',
  descriptionExample: 'Where things are, who to ask, how you like it done',
  details: 'Need to know',
  none: 'None',
  you: 'You',
  me: (name: string): string => `${name} (you)`,
  needsFixing: (parts: string): string => `Not saved yet. Check ${parts}.`,
  parts: {
    title: 'the title',
    when: 'when it happens',
    incompleteFields: 'the unfinished date or time',
    description: 'the description',
    checklist: 'the checklist',
    nextEntry: 'the end of the checklist',
    care: 'the caregiver info',
  },

  when: {
    heading: 'When',
    date: 'Date',
    time: 'Time',
    starts: 'Starts',
    ends: 'Ends',
    lastDay: 'Last day',
    severalDays: 'Several days',
    shortcuts: 'Quick dates',
    length: 'How long',
    nextDay: (day: string, time: string): string => `Ends the next day: ${day}, ${time}.`,
    zone: (place: string, time: string): string =>
      `Times are your household’s (${place}), where it is now ${time}.`,
    pastTime: 'This time has already passed today.',
    skippedTime: 'The clocks skip this time that night. Start the repeat on another date.',
    needsEndTime: 'Choose the time that it ends.',
  },

  repeat: {
    heading: 'Repeat',
    choices: {
      none: 'Never',
      daily: 'Daily',
      weekly: 'Weekly',
      monthly: 'Monthly',
      interval: 'Every few days',
    },
    weekdays: 'On these days',
    monthDay: 'Day of the month',
    shortMonths: 'In a shorter month it falls on the last day.',
    interval: 'Every how many days',
    upcoming: (days: readonly string[]): string => `${days.join(' · ')} …`,
    needsWeekday: 'Choose at least one day.',
    needsNumber: (most: number): string => `Enter a whole number from 1 to ${most}.`,
  },

  reminders: {
    heading: 'Reminders',
    upTo: (most: number): string => `Choose up to ${most}`,
    goTo: 'They go to everyone assigned, or else to whoever created it.',
    allDay: (time: string): string => `With no time set, they count from ${time}.`,
  },

  who: {
    heading: 'Who does it',
    assignees: 'Assigned to',
    widenTitle: (name: string): string => `Let ${name} see this?`,
    widenFromManagers: (name: string): string =>
      `Only the owner and copilots can see it now. ${name} needs to see it to take it on.`,
    widenFromPrivate: (names: string): string =>
      `A private item can’t be assigned to someone else. If you share it, ${names} will see it.`,
    widen: 'Share and assign',
  },

  sharing: {
    heading: 'Who can see this',
    nobodyElse: {
      household: 'You, and anyone who joins',
      assignees: 'You, and any copilot who joins',
      managers: 'You, and any copilot who joins',
      private: 'Only you',
    },
    viewers: 'Also let them read it',
    viewersHint: 'They can read everything on it, but can’t add notes or tick it off.',
    creatorOnly: (name: string): string => `Only ${name}, who created it, can make it private.`,
    narrowTitle: (names: string): string => `Take ${names} off this?`,
    narrowMessage: 'Nobody can stay assigned to something that they can’t see.',
    narrow: 'Take off',
    newReadersTitle: (names: string): string => `Share this with ${names}?`,
    newReaders: (names: string, what: string): string => `${names} will be able to read ${what}.`,
    notes: (count: number): string =>
      count === 1 ? 'the note on it' : `the ${count.toLocaleString()} notes on it`,
    pinnedNotes: (count: number): string =>
      count === 1 ? 'the pinned note' : `the ${count} pinned notes`,
    briefing: 'the caregiver briefing',
    share: 'Share and save',
  },

  filing: { heading: 'Where it’s filed', category: 'Category', folder: 'Folder' },

  checklist: {
    heading: 'Checklist',
    add: 'Add an entry, or paste a list',
    addTyped: 'Add this entry',
    entry: (place: number): string => `Checklist entry ${place}`,
    reorder: 'Reorder',
    up: (text: string): string => `Move up: ${text}`,
    down: (text: string): string => `Move down: ${text}`,
    remove: (text: string): string => `Remove: ${text}`,
    tooMany: (most: number): string => `A checklist holds up to ${most} entries.`,
  },

  photos: {
    add: 'Add photos',
    notKept:
      'Saved, but this device couldn’t keep the new photos. Free up some space and add them again.',
    full: (most: number): string => `It holds up to ${most} photos. Remove one to add another.`,
  },

  care: {
    heading: 'Caregiver info',
    labels: { emergencyNote: 'Emergency', contactsNote: 'Contacts', routinesNote: 'Routines' },
    examples: {
      emergencyNote: 'Allergies, and what to do if something goes wrong',
      contactsNote: 'Who to call, with their numbers',
      routinesNote: 'Meals, bedtime, house rules',
    },
    more: 'This starts the caregiver briefing. Add people, contacts and routine steps from the event’s page.',
    hidden:
      'Only events show a caregiver briefing. This one is kept, hidden until this is an event again.',
    unsaved: 'Only events have caregiver info. Make this an event again to save what you wrote.',
    undated:
      'Without a date, the briefing keeps its texts and routine. Its people, contacts and address are hidden until it has a date again.',
  },

  scope: {
    title: 'Change which dates?',
    onlyFuture: 'This change can’t be made to this date alone.',
    once: 'Only this date',
    onceHint: (day: string): string => `${day} moves. The rest stay as they are.`,
    coverHint: (day: string): string =>
      `${day} becomes an item of its own. Notes stay with the other dates, unless pinned.`,
    future: 'This and all future dates',
    fromThen: (repeat: string, day: string): string => `${repeat}, starting ${day}.`,
    afterThis: (repeat: string): string => `${repeat} after this date.`,
    stops: 'It stops repeating.',
    futureHint: 'Earlier dates stay as they are.',
    stillSeen: (names: string): string =>
      `Earlier dates stay as they are, and ${names} can still see them.`,
  },

  reuse: {
    title: 'Is this happening again?',
    copy: 'Save as a new event',
    copyHint:
      'The new date gets a copy of the briefing, with nothing ticked and “Where you’ll be” left blank. The notes, photos and log stay here.',
    move: 'Only correct the date',
    moveHint: 'Whatever was ticked, medicine too, will show as already done on the new date.',
  },

  removed: {
    whileEditing: 'This item was removed. Saving keeps what’s written here as a new item.',
    saveAsNew: 'Save as a new item',
  },

  managersOnly: {
    title: 'The owner and copilots add and edit items',
    text: 'You can tick off what’s assigned to you. If something needs changing, leave them a note on it.',
  },
  goBack: 'Go back',

  cover: {
    title: 'Someone else covers this date',
    who: 'Who covers it',
    explain:
      'This date becomes an item of its own, with a copy of the description, checklist, photos and pinned notes. The other dates stay as they are.',
    briefing: 'The briefing and any medicine logged that day go with it.',
    reconfirm: 'A caregiver who has tapped “Got it” will be asked again.',
    seenBy: (names: string): string => `${names} will see it.`,
    needsSomeone: 'Choose who covers it.',
    confirm: 'Hand over this date',
    done: (names: string): string => `This date is now with ${names}.`,
  },
};
