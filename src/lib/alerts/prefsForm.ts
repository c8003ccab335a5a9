// The notification preferences as a form, where a switch that is off still remembers its times.
import type { Prefs } from '@porchnote/core/api';
import { clockTime } from '@porchnote/core/fields';
import { z } from 'zod';

import { t } from '../../i18n';

export const prefsForm = z
  .object({
    digest: z.boolean(),
    digestTime: z.string(),
    quiet: z.boolean(),
    quietStart: z.string(),
    quietEnd: z.string(),
    mentionEmails: z.boolean(),
    reminderEmails: z.boolean(),
  })
  .superRefine((form, context) => {
    const complain = (field: keyof Prefs, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    for (const field of ['digestTime', 'quietStart', 'quietEnd'] as const) {
      const isUsed = field === 'digestTime' ? form.digest : form.quiet;
      const isTime = clockTime.safeParse(form[field]).success;
      if (isUsed && !isTime) complain(field, t.alerts.settings.needsTime);
    }
    if (form.quiet && form.quietStart && form.quietStart === form.quietEnd) {
      complain('quietEnd', t.alerts.settings.sameTimes);
    }
  });

export type PrefsForm = z.infer<typeof prefsForm>;

export function formOf(prefs: Prefs): PrefsForm {
  return {
    ...prefs,
    digest: !!prefs.digestTime,
    digestTime: prefs.digestTime ?? '07:30',
    quiet: !!prefs.quietStart && !!prefs.quietEnd,
    quietStart: prefs.quietStart ?? '22:00',
    quietEnd: prefs.quietEnd ?? '07:00',
  };
}

export function prefsOf({ digest, quiet, ...form }: PrefsForm): Prefs {
  return {
    ...form,
    ...(!digest && { digestTime: null }),
    ...(!quiet && { quietStart: null, quietEnd: null }),
  };
}

/** Only what was changed here, so that a change made on another device meanwhile stands. */
export function changedPrefs(from: PrefsForm, to: PrefsForm): Partial<Prefs> {
  const before: Record<string, unknown> = prefsOf(from);
  return Object.fromEntries(
    Object.entries(prefsOf(to)).filter(([key, value]) => value !== before[key]),
  );
}
