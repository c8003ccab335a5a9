// The Settings tab, and the screens for one's profile, password and household.
import { LIMITS } from '@porchnote/core/limits';

export const settings = {
  editProfile: (name: string, email: string): string => `${name}, ${email}. Edit your profile`,
  care: 'People and contacts',
  careHint: 'Allergies, numbers and your address, for briefings',
  householdHint: 'Name, time zone, leaving',
  households: 'Your households',
  householdWithOwner: (household: string, owner: string): string => `${household} (${owner})`,
  addHint: 'Start another, or join by invitation',
  switched: (name: string): string => `Now showing ${name}.`,
  account: 'Account',
  version: (version: string): string => `Porchnote ${version}`,

  profile: {
    name: 'Your name',
    nameHint: 'Shown beside your jobs and notes.',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
  },

  password: {
    notSet: 'Not set',
    setTitle: 'Set a password',
    changeTitle: 'Change password',
    intro: 'With or without a password, you can always sign in with an e-mailed code.',
    current: 'Current password',
    noCurrent: 'Enter your current password.',
    next: 'New password',
    hint: `At least ${LIMITS.passwordMin} characters. Your other devices will be signed out.`,
    save: 'Save password',
    saved: 'Your password is saved.',
  },

  zone: {
    label: 'Time zone',
    hint: 'Everyone sees times on this clock, wherever they are.',
    search: 'Search by city or country',
    now: (city: string, time: string): string => `${city}, where it’s ${time}`,
    noMatchTitle: 'No time zone found',
    noMatchText: 'Try your country, or the nearest big city.',
    changeTitle: (city: string): string => `Switch to ${city} time?`,
    changeMessage:
      'This changes the clock for everyone. All-day items keep their date, and repeating items keep their time of day. Other items stay at the same moment, so the time they show may change.',
    change: 'Change time zone',
  },

  household: {
    name: 'Household name',
    rename: 'Rename household',
    managersOnly: 'The owner and copilots can change these.',
    leave: 'Leave household',
    leaveTitle: (name: string): string => `Leave ${name}?`,
    leaveMessage:
      'You’ll be taken off your jobs, and your private items will be deleted. Your notes on shared items stay. To come back, you’ll need a new invitation.',
    ownerTitle: 'Hand over before you leave',
    ownerMessage:
      'A household needs an owner. In Members, make a copilot the owner, and then you can leave. If nobody needs it any more, delete it instead.',
    openMembers: 'Open Members',
    delete: 'Delete household',
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteMessage:
      'Every item, note, briefing and photo will be deleted for all members. This can’t be undone.',
    typeName: 'Type the household’s name to confirm',
    wrongName: (name: string): string => `Type “${name}” to delete it.`,
  },

  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your households, drafts and reminders will be cleared from this device. All that you’ve sent stays in your account.',
    unsentTitle: (count: number): string =>
      count === 1 ? '1 change hasn’t been sent' : `${count} changes haven’t been sent`,
    unsentMessage:
      'Signing out clears this device, and what hasn’t been sent is lost for good. To keep it, stay signed in until you’re back online.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },

  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your name, photo, e-mail address and private items will be deleted, and you’ll leave every household. Your notes on shared items stay, under “Former member”. This can’t be undone.',
    ownerTitle: (household: string): string => `You still own ${household}`,
    ownerMessage:
      'First make a copilot the owner, or delete the household. Then you can delete your account.',
    handOver: 'Hand over to a copilot',
  },
};
