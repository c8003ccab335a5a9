// The words of every e-mail. None quotes a note or a briefing: those stay behind the sign-in.
import type { InvitePreview } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import type { Instant } from '@porchnote/core/model';
import type { Mail } from '../../ports';
import { layOut } from './layout';

/** Who a letter goes to, and the title and address of its item. */
export interface About {
  to: string;
  title: string;
  link: string;
}

const OFF_SWITCH = 'You can turn these e-mails off in Porchnote, under Settings.';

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
    lead: `${named(invitedByName)} invited you to join ${householdName} as a ${role}.`,
    main: { label: 'See the invitation', link },
    footer: `The link works for ${LIMITS.inviteDays} days. There is nothing to install.`,
  });
}

export function mentionMail({ to, title, link }: About, noteId: string, author?: string): Mail {
  return layOut(to, {
    subject: `${named(author)} mentioned you on “${title}”`,
    lead: `${named(author)} mentioned you in a note on “${title}”.`,
    main: { label: 'Read the note', link: `${link}?noteId=${noteId}` },
    footer: OFF_SWITCH,
  });
}

export function incidentMail({ to, title, link }: About, noteId: string, author?: string): Mail {
  return layOut(to, {
    subject: `${named(author)} logged an incident on “${title}”`,
    lead: `${named(author)} logged an incident on “${title}”. Please look at it now.`,
    main: { label: 'See what happened', link: `${link}?noteId=${noteId}` },
    footer: 'Porchnote always e-mails incidents to the people who run the household.',
  });
}

export function briefingMail({ to, title, link }: About): Mail {
  return layOut(to, {
    subject: `The briefing for “${title}” has changed`,
    lead: `The briefing for “${title}” has changed since you read it.`,
    main: { label: 'See what changed', link: `${link}/briefing` },
    footer: OFF_SWITCH,
  });
}

export function reminderMail(
  { to, title, link }: About,
  start: Instant,
  allDay: boolean,
  timeZone: string,
): Mail {
  const when = new Date(start).toLocaleString('en', {
    timeZone,
    dateStyle: 'full',
    timeStyle: allDay ? undefined : 'short',
  });
  return layOut(to, {
    subject: `Reminder: ${title}`,
    lead: `“${title}” is planned for ${when}.`,
    main: { label: 'Open in Porchnote', link },
    footer: `None of your devices had this reminder, so it comes by e-mail. ${OFF_SWITCH}`,
  });
}
