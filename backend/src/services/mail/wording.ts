// The words of every e-mail. None quotes a note or a briefing: those stay behind the sign-in.
import type { InvitePreview } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { Day, Instant, Note } from '@porchnote/core/model';
import type { Mail } from '../../ports';
import { layOut, type Content } from './layout';

/** The recipient of an e-mail, and the item that it links to. */
export interface About {
  to: string;
  title: string;
  itemId: string;
  publicUrl: string;
}

const ROLE_DESCRIPTIONS = {
  copilot:
    'You’ll run the household together: its tasks, chores and events, with the notes that go with them.',
  helper:
    'You’ll see the jobs and events shared with you, with the notes, contacts and routines that go with them.',
};

/** Omits null values. Without `day`, a link to a recurring item opens its current occurrence. */
function buildItemUrl(
  { publicUrl, itemId }: About,
  params: { day: Day | null; noteId?: string },
  subpath = '',
): string {
  const url = new URL(`${publicUrl}/item/${itemId}${subpath}`);
  for (const [name, value] of Object.entries(params)) {
    if (value) url.searchParams.set(name, value);
  }
  return url.href;
}

function buildOptOutLink({ publicUrl }: About): Content['footerLink'] {
  return { label: 'Turn these e-mails off', link: `${publicUrl}/notifications` };
}

const named = (name: string | undefined): string => name || 'Someone';

export function codeMail(to: string, code: string, minutes: number): Mail {
  return layOut(to, {
    subject: `${code} is your Porchnote code`,
    lead: `Enter this code in Porchnote. It works for ${minutes} minutes.`,
    main: { code },
    footer: 'If you did not ask for it, you can ignore this e-mail.',
  });
}

export function inviteMail(
  { email, role, householdName, invitedByName }: InvitePreview,
  link: string,
): Mail {
  return layOut(email, {
    subject: `${named(invitedByName)} invited you to ${householdName} on Porchnote`,
    lead: `${named(invitedByName)} invited you to join ${householdName} on Porchnote, as a ${role}. ${ROLE_DESCRIPTIONS[role]}`,
    main: { label: 'See the invitation', link },
    footer: `The link works for ${LIMITS.inviteDays} days. There is nothing to install.`,
  });
}

export function mentionMail(about: About, note: Note, author?: string): Mail {
  const { to, title } = about;
  return layOut(to, {
    subject: `${named(author)} mentioned you on “${title}”`,
    lead: `${named(author)} mentioned you in a note on “${title}”.`,
    main: { label: 'Read the note', link: buildItemUrl(about, { noteId: note.id, day: note.day }) },
    footer: 'You hadn’t seen it in Porchnote yet.',
    footerLink: buildOptOutLink(about),
  });
}

export function incidentMail(about: About, note: Note, author?: string): Mail {
  const { to, title } = about;
  return layOut(to, {
    subject: `${named(author)} logged an incident on “${title}”`,
    lead: `${named(author)} logged an incident on “${title}”. Please look at it now.`,
    main: {
      label: 'See what happened',
      link: buildItemUrl(about, { noteId: note.id, day: note.day }),
    },
    footer: 'Porchnote always e-mails incidents to the people who run the household.',
  });
}

export function briefingMail(about: About, day: Day | null): Mail {
  const { to, title } = about;
  return layOut(to, {
    subject: `The briefing for “${title}” has changed`,
    lead: `The briefing for “${title}” has changed since you read it.`,
    main: { label: 'See what changed', link: buildItemUrl(about, { day }, '/briefing') },
    footer: 'Tap “Got it” there, so the family knows you’ve seen it.',
    footerLink: buildOptOutLink(about),
  });
}

interface ReminderTiming {
  start: Instant;
  allDay: boolean;
  timeZone: string;
  /** The occurrence's `day`. Null for an item that does not recur. */
  day: Day | null;
}

export function reminderMail(about: About, { start, allDay, timeZone, day }: ReminderTiming): Mail {
  const { to, title } = about;
  const when = new Date(start).toLocaleString('en', {
    timeZone,
    dateStyle: 'full',
    timeStyle: allDay ? undefined : 'short',
  });
  return layOut(to, {
    subject: `Reminder: ${title}`,
    lead: `“${title}” is planned for ${when}.`,
    main: { label: 'Open in Porchnote', link: buildItemUrl(about, { day }) },
    footer: 'None of your devices had this reminder, so it comes by e-mail.',
    footerLink: buildOptOutLink(about),
  });
}
