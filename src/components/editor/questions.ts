// What Save asks before it changes an item.
import type { RowReader } from '@porchnote/core/tables';

import { t } from '../../i18n';
import { isOffItsRepeat, type Edit, type Scope } from '../../lib/editor/changes';
import { exposedBy, readerChanges, scopesFor, scopeToApply } from '../../lib/editor/reach';
import { chosenRepeat, firstDaysOf } from '../../lib/editor/when';
import { describeRepeat, formatDay } from '../../lib/format/dates';
import { namesOf } from '../../lib/format/people';
import { briefingOf } from '../../lib/views/briefing';
import { choose, confirm, type ChoiceOption } from '../../ui';

/** How the series goes on, which a moved date or a changed repeat leaves in doubt. */
function describeFuture(edit: Edit): string {
  const words = t.editor.scope;
  const { when } = edit.to;
  const repeat = chosenRepeat(when);
  if (!repeat) return words.stops;
  const [first = when.day] = firstDaysOf(when, 1);
  return isOffItsRepeat(edit)
    ? words.afterThis(describeRepeat(repeat))
    : words.fromThen(describeRepeat(repeat), formatDay(first, 'date'));
}

/** Which dates the edit is for, or null if the person goes back to the form. */
export async function askScope(rows: RowReader, edit: Edit): Promise<Scope | null> {
  const scopes = scopesFor(rows, edit);
  if (scopes.includes('whole')) return 'whole';

  const words = t.editor.scope;
  const day = formatDay(edit.from.when.day, 'long');
  const { lost } = readerChanges(rows, edit);
  const staysSeen = lost.length > 0 && scopeToApply(rows, edit, 'future') === 'future';
  const coverHint = briefingOf(rows, edit.job.item)
    ? `${words.coverHint(day)} ${t.editor.cover.reconfirm}`
    : words.coverHint(day);
  const options: ChoiceOption<Scope>[] = [
    { key: 'once', icon: 'calendar-today', label: words.once, hint: words.onceHint(day) },
    { key: 'cover', icon: 'calendar-today', label: words.once, hint: coverHint },
    {
      key: 'future',
      icon: 'calendar-arrow-right',
      label: words.future,
      hint: [
        describeFuture(edit),
        staysSeen ? words.stillSeen(namesOf(lost)) : words.futureHint,
      ].join(' '),
    },
  ];
  const chosen = await choose({
    title: words.title,
    message: scopes.length === 1 ? words.onlyFuture : undefined,
    options: options.filter(({ key }) => scopes.includes(key)),
  });
  return chosen && scopeToApply(rows, edit, chosen);
}

/** Resolves to null if the user returns to the form. */
export function askCopyOrMove(): Promise<'copy' | 'move' | null> {
  const words = t.editor.reuse;
  return choose({
    title: words.title,
    options: [
      { key: 'copy', icon: 'plus', label: words.copy, hint: words.copyHint },
      { key: 'move', icon: 'calendar-arrow-right', label: words.move, hint: words.moveHint },
    ],
  });
}

/** Names those who will now read notes or a briefing that were written without them in mind. */
export async function confirmNewReaders(
  rows: RowReader,
  edit: Edit,
  scope: Scope,
): Promise<boolean> {
  const words = t.editor.sharing;
  const names = namesOf(readerChanges(rows, edit).gained);
  const { notes, briefing } = exposedBy(rows, edit, scope);
  const things = [
    ...(notes > 0 ? [scope === 'whole' ? words.notes(notes) : words.pinnedNotes(notes)] : []),
    ...(briefing ? [words.briefing] : []),
  ];
  if (!names || things.length === 0) return true;
  return confirm({
    title: words.newReadersTitle(names),
    message: words.newReaders(names, t.schedule.list(things)),
    confirmLabel: words.share,
    cancelLabel: t.common.keepEditing,
  });
}
