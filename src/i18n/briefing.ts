// Words for reading a briefing, and for what happens during and after the event.
export const briefing = {
  title: 'Caregiver briefing',
  edit: 'Edit the briefing',
  write: 'Write a briefing',
  invitation: 'Contacts, routines and emergency notes for whoever looks after things.',
  none: 'No briefing yet',
  noneForHelper: 'When one is written for this event, it will be here.',
  gone: 'This event isn’t here',
  goneText: 'It was removed, or it isn’t shared with you.',
  notAnEvent: 'Only an event can have a caregiver briefing.',
  toToday: 'Go to Today',
  toEvent: 'Open the event and its notes',
  yours: (title: string): string => `Your briefing: ${title}`,

  sections: {
    emergency: 'Emergency',
    contacts: 'Contacts',
    people: 'In your care',
    routines: 'Routines',
  },
  changed: 'Changed',
  emptied: 'What was here has been taken out.',
  noEmergency: 'No emergency notes were written. Ask before the family leaves.',
  allergiesOf: (name: string, allergies: string): string => `${name}’s allergies: ${allergies}`,
  ifReaction: (name: string): string => `If ${name} has an allergic reaction`,
  allergies: (allergies: string): string => `Allergies: ${allergies}`,
  allergiesUnknown: 'Allergies not filled in',
  address: 'Home address',
  whereabouts: 'Where we’ll be',
  call: (name: string): string => `Call ${name}`,
  text: (name: string): string => `Text ${name}`,
  cannotDial: (phone: string): string => `This device can’t do that. The number is ${phone}.`,

  gotIt: 'Got it',
  pleaseRead: 'Read it, then tap “Got it”',
  changedSince: (sections: string): string => `${sections} changed since you read this`,
  youRead: (when: string): string => `You read it · ${when}`,
  reader: {
    read: (name: string, when: string): string => `${name} read it · ${when}`,
    stale: (name: string): string => `${name} hasn’t read the latest changes`,
    unread: (name: string): string => `${name} hasn’t read it yet`,
  },
  noCaregiver: 'No caregiver is assigned yet',
  onRow: {
    mine: { read: 'Briefing read', stale: 'Briefing changed', unread: 'Briefing to read' },
    written: 'Has a briefing',
    read: 'Briefing read',
    stale: 'Briefing changes not read',
    unread: 'Briefing not read',
    readBy: (read: number, all: number): string => `Briefing read by ${read} of ${all}`,
  },

  next: 'Next',
  medicine: 'Medicine',
  tick: (name: string, when: string): string => `${name}, ${when}`,
  given: (tick: string): string => `Given by ${tick}`,
  tickedAs: (tick: string, text: string): string => `${tick}, when it said “${text}”`,
  notAssigned:
    'You can read this briefing. Ticking steps and logging are for the people assigned to the event.',
  tickEarly: {
    title: 'This event isn’t today',
    message: 'On its day, this step will show as already done.',
    confirmLabel: 'Tick it anyway',
  },
  undoDose: {
    title: 'Undo this medicine?',
    message: (text: string, tick: string): string =>
      `“${text}” was ticked by ${tick}. Undo it only if it wasn’t given, or someone may give it again.`,
    confirm: 'It wasn’t given',
    keep: 'Keep it',
    which: 'Which record is wrong?',
    remove: (tick: string): string => `Remove the tick by ${tick}`,
  },
  double: {
    title: (count: number, text: string): string =>
      `Medicine ticked ${count === 2 ? 'twice' : `${count} times`}: ${text}`,
    text: (ticks: string): string =>
      `By ${ticks}. Check with each other whether it was given more than once.`,
    open: (title: string): string => `Open ${title}`,
  },

  log: {
    title: 'Quick log',
    add: (kind: string): string => `Log: ${kind}`,
    who: 'For whom',
    time: 'When',
    text: 'Anything to add? (optional)',
    incidentText: 'What happened? (optional)',
    addPhoto: 'Add a photo',
    save: 'Add to the log',
    saveIncident: 'Log it and alert the family',
    saved: (kind: string): string => `${kind} logged`,
    incidentSaved: 'Incident logged',
    alerted: (names: string): string =>
      `Porchnote is alerting ${names}, by e-mail too. If it’s urgent, call.`,
    notAlerted: 'This hasn’t been sent yet, so nobody has been alerted. If it’s urgent, call.',
    noNumbers: 'This briefing has no phone numbers.',
  },

  handBack: {
    title: 'Hand-back',
    soFar: 'So far',
    progress: (done: number, all: number): string =>
      `${done} of ${all} ${all === 1 ? 'step' : 'steps'} done`,
    entries: (count: number): string => (count === 1 ? '1 log entry' : `${count} log entries`),
    incidents: (count: number): string => (count === 1 ? '1 incident' : `${count} incidents`),
    medicine: 'Medicine',
    done: 'Done',
    notDone: 'Not done',
    notGiven: 'Not ticked as given',
    log: 'Log',
    photos: 'Photos',
  },

  sheet: {
    print: 'Print',
    printOrShare: 'Print or share',
    share: 'Share as a PDF',
    failed: 'The sheet couldn’t be made. Please try again.',
    printed: (when: string): string => `Printed ${when}. Porchnote has any later changes.`,
  },
};
