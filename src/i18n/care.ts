// Words for writing a briefing, and for the people, contacts and address that it picks from.
const counted =
  (unit: string) =>
  (count: number): string =>
    `${count} ${unit}${count === 1 ? '' : 's'}`;

export const care = {
  days: counted('day'),
  weeks: counted('week'),
  months: counted('month'),
  years: counted('year'),
  nameAndAge: (name: string, age: string): string => `${name}, ${age}`,

  intro:
    'Write these once, then pick them for any briefing. A helper sees only what is picked for an event shared with them.',
  spreads: 'A change here reaches every briefing that uses it, until its event is over.',
  managersOnly: 'This is for the owner and copilots',
  managersOnlyText: 'What you need is in the briefing of each event shared with you.',
  gone: 'This was removed',
  goneText: 'It is no longer in the household’s list.',
  removeTitle: (name: string): string => `Remove ${name}?`,
  removeMessage:
    'They will be taken out of upcoming briefings. Finished events keep what they said.',
  checkFields: 'Check the marked fields, then save again.',

  person: {
    list: 'People and pets in your care',
    add: 'Add a person or pet',
    name: 'Name',
    person: 'Person',
    pet: 'Pet',
    birthDate: 'Birth date (optional)',
    allergies: 'Allergies',
    allergiesHint: 'If there are none, write “None known”. Left empty, it shows as not filled in.',
    allergyPlan: 'What to do in a reaction',
    conditions: 'Conditions and medicines',
    helps: 'What helps',
    helpsHint: 'Comforts, habits and favourite things.',
  },

  contact: {
    list: 'Contacts',
    add: 'Add a contact',
    name: 'Name',
    kind: 'Who is this?',
    relation: 'Relation (optional)',
    relationHint: 'Such as “Mum” or “Next door”.',
    phone: 'Phone',
    poisonHint: 'Look up the number for where you live.',
  },
  contactKinds: {
    parent: 'Parent',
    doctor: 'Doctor',
    backup: 'Backup adult',
    poison: 'Poison control',
    other: 'Someone else',
  },

  home: {
    title: 'Home',
    address: 'Home address',
    add: 'Add the home address',
    hint: 'As a caregiver would say it on an emergency call. It is the same in every briefing.',
    include: 'Include the home address',
  },

  editor: {
    startFrom: 'Start from an earlier briefing',
    chooseAnother: 'Choose another briefing',
    source: (title: string, day: string): string => `${title} · ${day}`,
    age: (span: string | null): string => (span ? `Written ${span} ago` : 'Written today'),
    startedFrom: (source: string): string => `Started from ${source}`,
    checkCopy: (age: string): string =>
      `${age}. Check that it is still right, and where you’ll be.`,
    replaceTitle: 'Replace what is here?',
    replaceMessage:
      'The texts, picks and steps in this form will give way to the earlier briefing’s.',
    replace: 'Replace',
    paste:
      'In a hurry? Paste your message into Emergency, Contacts or Routines. The rest is optional.',
    undated:
      'This event has no date, so it can’t carry people, contacts or the address: they stay up to date only until an event is over. The texts and steps work without one.',
    restored: 'Your unsaved changes from last time are back. Check them, then save.',
    addDate: 'Give it a date',
    pasteHere: 'Type or paste a message',
    over: 'This event is over, so it keeps the people, contacts and address as they were then.',
    repeats:
      'This briefing is for every upcoming date. A date that someone else covers has its own copy.',
    noEnd:
      'With no end time, changes to people and contacts stop reaching this event 12 hours after it starts.',

    caregiver: 'Caregiver',
    people: 'In their care',
    add: 'Add',
    prompts: {
      parent: 'Parent’s phone',
      doctor: 'Doctor',
      backup: 'Backup adult',
      poison: 'Poison control',
    },
    checkNumbers: 'Check or edit the numbers',
    suggested: (what: string): string => `Add to the briefing: ${what}`,
    allergiesFor: (name: string): string => `${name}’s allergies`,
    allergiesPrompt: 'Pick who they look after, and their allergies come along.',
    texts: {
      emergencyNote: 'What to do in an emergency',
      contactsNote: 'Notes on who to call',
      routinesNote: 'Notes on routines',
    },
    whereabouts: 'Where you’ll be',
    versions: 'Earlier versions',
    changedMeanwhile: 'This was changed while you were editing',
    nowEmpty: 'It is now empty.',
    useTheirs: 'Use that instead',

    canReply: (names: string): string => `${names} can read it and reply.`,
    canRead: (names: string): string => `${names} can read it, but not reply.`,
    you: 'You',
    invite: 'Invite a helper',
    newReaders: (names: string, notes: number): string =>
      notes === 0
        ? `${names} will now see this event and its briefing.`
        : `${names} will now see this event, its briefing and the ${counted('note')(notes)} already on it.`,
    newSeriesReaders: (names: string): string =>
      `${names} will see the briefing and pinned notes, but no other earlier notes.`,
    fromDay: (day: string): string => `This changes who is assigned from ${day} on.`,
    replacesLater: 'Changes made for later dates give way to this one’s details.',
    widenTitle: (name: string): string => `Share this event with ${name}?`,
    widenManagers:
      'Only the owner and copilots can see it now. Sharing it lets in the people assigned to it too.',
    widenPrivate:
      'Only you can see it now. Sharing it lets in the owner, copilots and the people assigned to it.',
    widen: 'Share it',
  },

  step: {
    add: 'Add a step',
    edit: 'Edit the step',
    text: 'What happens',
    time: 'Time (optional)',
    isMedicine: 'This is medicine',
    medicineHint: 'Say who gets it and how much. Everyone sees who gave it, and when.',
    options: (text: string): string => `Options for ${text}`,
    up: 'Move up',
    down: 'Move down',
  },
};
