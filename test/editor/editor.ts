// The editor without its screen: open a form, change its values, and apply the ops by core's rules.
import { randomUUID } from 'node:crypto';
import { creationChanges, editChanges, heldNow } from '../../src/lib/editor/changes';
import { BLANK_FORM, formOf, itemFormSchema } from '../../src/lib/editor/form';
import { linkAfter, scopesFor, scopeToApply } from '../../src/lib/editor/reach';
import { findJob } from '../../src/lib/views/job';
import { household } from '../core/household';

export const ZONE = 'America/New_York';

const filled = (form, values) => ({
  ...form,
  ...values,
  when: { ...form.when, ...values.when },
  care: { ...form.care, ...values.care },
});

export function problemsOf(values) {
  const { error } = itemFormSchema(ZONE).safeParse(filled(BLANK_FORM, { title: 'Any', ...values }));
  return Object.fromEntries(
    error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [],
  );
}

/** Maya is the one who uses the editor. */
export function editor() {
  const home = household(ZONE);
  const { rows, maya, clock } = home;
  const parse = (form, values) => itemFormSchema(ZONE).parse(filled(form, values));
  const apply = (changes) =>
    changes.forEach(({ table, op, payload }) => maya.does(table, op, payload));
  const jobAt = (link) => findJob(rows, link, ZONE, clock.now);

  function create(values, form = BLANK_FORM) {
    const id = randomUUID();
    apply(creationChanges(id, parse(form, values), ZONE));
    return rows.get('items', id);
  }

  function open(itemId, day?) {
    const job = jobAt({ itemId, day });
    const from = formOf(rows, job, ZONE);
    const newId = randomUUID();
    const edit = (values) => ({
      job: heldNow(rows, job),
      from,
      to: parse(from, values),
      zone: ZONE,
      newId,
    });
    function save(values, chosen = 'whole') {
      const made = edit(values);
      const scope = scopeToApply(rows, made, chosen);
      const changes = editChanges(rows, made, scope);
      apply(changes);
      return { changes, ...jobAt(linkAfter(rows, made, scope)) };
    }
    return { form: from, edit, save, scopes: (values) => scopesFor(rows, edit(values)) };
  }

  return { ...home, create, open };
}
