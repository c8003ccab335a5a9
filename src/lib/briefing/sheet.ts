// The briefing as a page for the fridge. Only `tag` makes markup, so what people typed stays text.
import type {
  CaregiverInfo,
  ContactCard,
  Instant,
  PersonCard,
  RoutineStep,
} from '@porchnote/core/model';
import { timingOf } from '@porchnote/core/schedule';
import { dayOf } from '@porchnote/core/time';

import { t } from '../../i18n';
import { colours } from '../../theme/tokens';
import {
  allergyLine,
  describeAllergies,
  describeRemainingAllergies,
  nameAndAge,
  relationOf,
} from '../format/care';
import { describeMoment, describeTiming, formatClock } from '../format/dates';
import { hasAllergyWarning, orderContacts } from '../views/briefing';
import type { Job } from '../views/job';
import { orderSteps, routineStart } from '../views/routine';

interface Markup {
  markup: string;
}
type Content = Markup | string | false | null | readonly Content[];

function render(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, (c) => `&#${c.charCodeAt(0)};`);
  return 'markup' in content ? content.markup : content.map(render).join('');
}

/** `name` may end in a class, as in `p.soft`. Text among the children is escaped. */
function tag(name: string, ...children: Content[]): Markup {
  const [element, className] = name.split('.');
  const opening = className ? `${element} class="${className}"` : element;
  return { markup: `<${opening}>${render(children)}</${element}>` };
}

const ink = colours.light;
const STYLE = `
@page { margin: 13mm; }
* { margin: 0; box-sizing: border-box; }
body { font: 11pt/1.3 system-ui, sans-serif; color: ${ink.text}; overflow-wrap: anywhere; }
h1 { font-size: 20pt; color: ${ink.primary}; }
h2 { font-size: 12pt; color: ${ink.primary}; border-bottom: 1.5pt solid; padding-bottom: 2pt; break-after: avoid; }
p { white-space: pre-wrap; }
section { margin-top: 12pt; }
.entry { padding: 4pt 0; break-inside: avoid; }
.entry + .entry { border-top: 0.5pt solid ${ink.border}; }
.emergency { border: 2pt solid ${ink.alert}; border-radius: 8pt; padding: 8pt 12pt 4pt; font-size: 12.5pt; }
.emergency h2 { color: ${ink.alert}; border: 0; padding: 0; }
.columns { display: flex; gap: 20pt; }
.columns > * { flex: 1; min-width: 0; }
.pairs { display: grid; grid-template-columns: repeat(auto-fit, minmax(40%, 1fr)); column-gap: 20pt; }
.pairs > .entry { border: 0; }
.line { display: flex; gap: 7pt; align-items: baseline; }
.line p { flex: 1; }
.line > span { flex: none; }
.contact { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 7pt; }
.box { flex: none; width: 10pt; height: 10pt; border: 1pt solid; border-radius: 2pt; }
.soft { color: ${ink.secondary}; }
.alert { color: ${ink.alert}; }
footer { margin-top: 12pt; font-size: 9pt; }`;

/** Paper outlasts the day, so dates are written as seen from a day far from any event. */
const NO_TODAY = '1000-01-01';

/** With a longer contacts or routines text, the two sections take the full width in turn. */
const MAX_COLUMN_TEXT_LENGTH = 600;

const words = t.briefing;
const SECTION_TITLES = { ...words.sections, needToKnow: t.items.needToKnow };

function written(text: string, label?: string): Content {
  return text.trim() && tag('p', label ? tag('span.soft', `${label}: `) : null, text.trim());
}

function entry(...lines: Content[]): Content {
  return lines.some(Boolean) && tag('div.entry', lines);
}

function section(name: keyof typeof SECTION_TITLES, ...entries: Content[]): Content {
  return render(entries) && tag(`section.${name}`, tag('h2', SECTION_TITLES[name]), entries);
}

function contactEntry(contact: ContactCard): Content {
  const relation = relationOf(contact);
  const who = tag('p', tag('b', contact.name), relation && tag('span.soft', ` · ${relation}`));
  return entry(tag('div.contact', who, tag('b', contact.phone)));
}

function personEntry(person: PersonCard, today: string): Content {
  return entry(
    tag('b', nameAndAge(person, today)),
    tag(hasAllergyWarning(person) ? 'p.alert' : 'p.soft', allergyLine(person)),
    written(person.conditions, t.care.person.conditions),
    written(person.helps, t.care.person.helps),
  );
}

function stepEntry({ time, text, isMedicine }: RoutineStep): Content {
  const what = tag('p', isMedicine && tag('b.alert', `${words.medicine} · `), text);
  return entry(tag('div.line', tag('span.box'), time && tag('span.soft', formatClock(time)), what));
}

interface SheetContent {
  job: Job;
  info: CaregiverInfo;
  pinnedTexts: readonly string[];
}

export function briefingSheet(
  { job, info, pinnedTexts }: SheetContent,
  zone: string,
  now: Instant,
): string {
  const onPaper = { zone, today: NO_TODAY };
  const address = info.address.trim();
  const emergency = section(
    'emergency',
    info.people
      .filter(hasAllergyWarning)
      .map((person) => entry(tag('b', describeAllergies(person)), written(person.allergyPlan))),
    entry(...describeRemainingAllergies(info.people).map((line) => tag('p.soft', line))),
    entry(address && tag('p', tag('span.soft', `${words.address}: `), tag('b', address))),
    entry(written(info.emergencyNote)),
  );
  const contacts = section(
    'contacts',
    orderContacts(info.contacts).map(contactEntry),
    entry(written(info.whereabouts, words.whereabouts), written(info.contactsNote)),
  );
  const people = section(
    'people',
    info.people.length > 0 &&
      tag(
        'div.pairs',
        info.people.map((person) => personEntry(person, dayOf(now, zone))),
      ),
  );
  const routines = section(
    'routines',
    orderSteps(info.steps, routineStart(job, zone)).map(stepEntry),
    entry(written(info.routinesNote)),
  );
  const needToKnow = section(
    'needToKnow',
    [job.item.description, ...pinnedTexts].map((text) => entry(written(text))),
  );
  const fitsColumns = [info.contactsNote, info.routinesNote].every(
    (text) => text.length <= MAX_COLUMN_TEXT_LENGTH,
  );
  const body = tag(
    'body',
    tag('h1', job.item.title),
    tag('p.soft', describeTiming(timingOf(job.item, job.occurrence, zone), onPaper)),
    emergency,
    tag(fitsColumns ? 'div.columns' : 'div', contacts, routines),
    people,
    needToKnow,
    tag('footer.soft', words.sheet.printed(describeMoment(now, onPaper))),
  );
  const head = `<meta charset="utf-8">${render(tag('title', job.item.title))}<style>${STYLE}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head>${render(body)}</html>`;
}
