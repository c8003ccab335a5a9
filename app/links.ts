// Every screen has a path, which serves as its URL and its porchnote:// link.
import { day, email } from '@porchnote/core/fields';
import { BRIEFING_TEXTS, CONTACT_KINDS, KINDS } from '@porchnote/core/model';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { z } from 'zod';

import type { StackParams } from './routes';

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** Anyone can type a link, so a parameter that makes no sense is left out. */
const checked =
  <V>(schema: z.ZodType<V>) =>
  (value: string): V | undefined =>
    schema.safeParse(value).data;

const onDay = { day: checked(day) };
const versionedField = z.enum(['description', ...BRIEFING_TEXTS]).catch('description');

const config: LinkingOptions<StackParams>['config'] = {
  // Puts the tabs under a linked screen, so that it has a way back.
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    SignInCode: {
      path: 'sign-in/code',
      parse: { email: checked(email), forgot: checked(z.stringbool()) },
    },
    Setup: 'setup',
    AcceptInvite: 'invite/:token',
    Tabs: {
      screens: { Today: 'today', Calendar: 'calendar', Lists: 'lists', Settings: 'settings' },
    },
    Folder: 'lists/:folderId',
    Categories: 'categories',
    Templates: { path: 'templates', parse: { date: checked(day) } },
    Item: { path: 'item/:itemId', parse: onDay },
    ItemEditor: {
      path: 'edit/:itemId?',
      parse: { ...onDay, date: checked(day), kind: checked(z.enum(KINDS)) },
    },
    Versions: {
      path: 'item/:itemId/versions',
      parse: { field: (value: string) => versionedField.parse(value) },
    },
    Briefing: { path: 'item/:itemId/briefing', parse: onDay },
    BriefingEditor: { path: 'item/:itemId/briefing/edit', parse: onDay },
    Care: 'care',
    PersonEditor: 'care/person/:personId?',
    ContactEditor: {
      path: 'care/contact/:contactId?',
      parse: { kind: checked(z.enum(CONTACT_KINDS)) },
    },
    Members: 'members',
    Profile: 'profile',
    Password: 'password',
    Notifications: 'notifications',
    Household: 'household',
    Unsent: 'unsent',
  },
};

function parse(path: string): LinkState | undefined {
  try {
    return getStateFromPath(path, config);
  } catch {
    // A link that was cut off in the middle of an escape.
    return undefined;
  }
}

/**
 * The screens that a path opens. Signed out, the path rides in Sign in's own URL, so it outlasts a
 * reload while the person fetches their code.
 */
export function screensFor(path: string, signedIn: boolean): LinkState {
  const state = parse(path);
  const target = state?.routes[state.routes.length - 1];
  if (!state || !target) return { routes: [{ name: signedIn ? 'Tabs' : 'SignIn' }] };
  if (target.name === 'SignIn') {
    const next = (target.params as StackParams['SignIn'])?.next;
    return signedIn ? screensFor(next ?? '', true) : { routes: [target] };
  }
  if (target.name === 'SignInCode') {
    const params: Partial<StackParams['SignInCode']> = target.params ?? {};
    if (signedIn) return screensFor(params.next ?? '', true);
    const addressStep = { name: 'SignIn', params: params.next ? { next: params.next } : undefined };
    return { routes: params.email ? [addressStep, target] : [addressStep] };
  }
  if (signedIn) return state;
  const signIn = { name: 'SignIn', params: { next: path } };
  return { routes: target.name === 'AcceptInvite' ? [signIn, target] : [signIn] };
}

export function linkingFor(signedIn: boolean): LinkingOptions<StackParams> {
  return {
    // The system hands over only those web links whose host the app was built for.
    prefixes: ['porchnote://', 'https://*'],
    config,
    getStateFromPath: (path) => screensFor(path, signedIn),
  };
}
