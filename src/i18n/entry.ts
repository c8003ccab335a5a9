// Signing in, setting up a household, and answering an invitation.
import { LIMITS } from '@porchnote/core/limits';

export const entry = {
  promise: 'Hand over the job, with all they need to know.',
  sampleNote: 'The side gate sticks. Lift it, then push.',

  address: {
    title: 'Sign in or create an account',
    toJoin: (household: string): string => `Sign in to join ${household}`,
    email: 'E-mail address',
    howItWorks: 'We’ll e-mail you a code. If you’re new, that creates your account.',
    sendCode: 'E-mail me a code',
    usePassword: 'Use a password instead',
    useCode: 'Use a code instead',
    password: 'Password',
    noPassword: 'Enter your password.',
    shortPassword: `Your password has at least ${LIMITS.passwordMin} characters.`,
    signIn: 'Sign in',
    forgot: 'Forgot password?',
  },

  code: {
    title: 'Check your e-mail',
    resetTitle: 'Reset your password',
    sentTo: 'We sent a 6-digit code to',
    label: 'Code',
    hint: 'It works for 10 minutes. Not there? Look in your spam folder.',
    submit: 'Continue',
    resetSubmit: 'Save password and sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Only the newest one works.',
    changeAddress: 'Change address',
  },

  welcome: {
    title: 'Welcome to Porchnote',
    text: 'What does your family call you?',
    password: 'Password (optional)',
    passwordHint: `At least ${LIMITS.passwordMin} characters. Without one, you sign in with a code.`,
    submit: 'Continue',
    otherAddress: 'Use another address',
  },

  signedInAs: (email: string): string => `Signed in as ${email}`,

  setup: {
    title: (name: string): string => `Hello, ${name}`,
    text: 'Start a household for your family, or join one that you were invited to.',
    addTitle: 'Add a household',
    start: 'Start a household',
    nameHint: 'Such as “The Parkers”. People you invite will see it.',
    create: 'Create household',
    join: 'Were you invited?',
    link: 'Invitation link',
    linkHint: 'Open the link in your invitation e-mail, or paste it here.',
    notALink: 'Paste the whole link from the e-mail. It has “/invite/” in it.',
    openInvite: 'Open invitation',
  },

  invite: {
    loading: 'Opening your invitation…',
    from: (name: string): string => (name ? `${name} invited you to` : 'You’re invited to'),
    as: { copilot: 'You’ll be a copilot', helper: 'You’ll be a helper' },
    means: {
      copilot: [
        'See everything but other people’s private items',
        'Add, change and assign tasks, chores and events',
        'Brief sitters and invite helpers',
      ],
      helper: [
        'See only what is shared with you',
        'Tick off your jobs and leave notes on them',
        'Have contacts and routines at hand, even offline',
      ],
    },
    accept: 'Accept invitation',
    signIn: 'Sign in to accept',
    newHere: 'New to Porchnote? All you need is an e-mail address.',
    otherAddress: (invited: string, own: string): string =>
      `This was sent to ${invited}. You’ll join as ${own}.`,
    joined: (household: string): string => `You’ve joined ${household}.`,
    decline: 'Decline',
    declineTitle: 'Decline this invitation?',
    declineMessage: 'The link will stop working. To join later, you’ll need a new invitation.',
    closed: {
      expired: 'This invitation has expired',
      revoked: 'This invitation was withdrawn',
      accepted: 'This invitation has been used',
      declined: 'This invitation was declined',
    },
    askAgain: (name: string, household: string): string =>
      `To join ${household}, ask ${name || 'someone there'} for a new one.`,
    maybeReplaced: 'A newer one may be in your inbox.',
    usedByYou: 'If that was you, sign in with the address that you used.',
    unknownTitle: 'This link doesn’t open an invitation',
    unknownText:
      'It may be cut short, or replaced by a newer one. Use the link in your latest invitation e-mail, or ask for a new one.',
    memberTitle: (household: string): string => `You’re already in ${household}`,
    memberText: 'There is nothing more to do here.',
    stillOpenFor: (email: string): string => `The invitation stays open for ${email}.`,
    failedTitle: 'Couldn’t open your invitation',
    toSignIn: 'Go to sign in',
    toApp: 'Continue to Porchnote',
  },
};
