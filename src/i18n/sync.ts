// Connection, unsent work, failures, and the names of the app's pages.
export const sync = {
  offline: 'You’re offline.',
  serverDown: 'Porchnote isn’t answering.',
  upToDate: (when: string): string => `Last up to date: ${when}.`,
  waiting: (count: number): string =>
    count === 1 ? '1 change is waiting to send.' : `${count} changes are waiting to send.`,
  pending: 'Waiting to send',

  superseded: 'Someone changed this after you did, so their change was kept.',
  lostHousehold: (name: string): string => `You’re no longer in ${name}.`,
  notAMember: 'You’re no longer in this household.',
  sessionEnded: 'Please sign in again. Anything you hadn’t sent is still here.',

  errors: {
    noAnswer: 'Couldn’t reach Porchnote. Check your connection and try again.',
    server: 'Porchnote is having trouble. Try again in a moment.',
    storage: 'This device couldn’t save that. Free up some space and try again.',
    draft: 'This device couldn’t save your draft. Send it before you close Porchnote.',
    cache: 'This device couldn’t save the latest for offline use. It may be out of space.',
    unknown: 'That didn’t work. Please try again.',
  },

  opening: {
    loading: (name: string): string => `Opening ${name}…`,
    title: (name: string): string => `${name} isn’t on this device yet`,
    text: 'Connect once to fetch it. After that it works offline too.',
    switchTo: (name: string): string => `Open ${name}`,
  },

  unsent: {
    banner: (count: number): string =>
      count === 1
        ? 'Something you wrote couldn’t be sent.'
        : `${count} things you wrote couldn’t be sent.`,
    view: 'See text',
    intro: 'Your words are kept on this device until you dismiss them.',
    copy: 'Copy text',
    copied: 'Copied',
    notCopied: 'Couldn’t copy. Select the text and copy it yourself.',
    openItem: 'Open item',
    dismissTitle: 'Dismiss this text?',
    dismissMessage: 'It will be removed from this device. Copy it first if you still need it.',
    emptyTitle: 'Nothing left behind',
    emptyText: 'If something you write can’t be sent, it is kept here for you to copy.',
  },

  release: { ready: 'A new version of Porchnote is ready.', reload: 'Reload' },

  crash: {
    title: 'Something went wrong',
    text: 'Your notes and unsent changes are safe on this device.',
    restart: 'Try again',
  },

  noServer: {
    title: 'This build has no server',
    text: 'Set EXPO_PUBLIC_SERVER_URL to the address of your Porchnote server, such as https://porchnote.example.com, and build the app again.',
  },

  pages: {
    SignIn: 'Sign in',
    SignInCode: 'Check your e-mail',
    Setup: 'Set up your household',
    AcceptInvite: 'Your invitation',
    Today: 'Today',
    Calendar: 'Calendar',
    Lists: 'Lists',
    Settings: 'Settings',
    Folder: 'Folder',
    Categories: 'Categories',
    Templates: 'Templates',
    Item: 'Item',
    ItemEditor: 'Edit item',
    Versions: 'Earlier versions',
    Briefing: 'Caregiver briefing',
    BriefingEditor: 'Edit briefing',
    Care: 'People and contacts',
    PersonEditor: 'Person or pet',
    ContactEditor: 'Contact',
    Members: 'Members',
    Profile: 'Profile',
    Password: 'Password',
    Notifications: 'Notifications',
    Household: 'Household settings',
    Unsent: 'Couldn’t be sent',
  },
};
