// One household's news, kept from when it is heard until it is read. It is on disk because quiet
// hours may hold it past a restart, and because its notification goes when its cause does.
import { afterQuietHours } from '@porchnote/core/reminderTimes';
import { addMs, ascending, DAY_MS, HOUR_MS } from '@porchnote/core/time';

import type { Shelf } from '../../store/shelf';
import { ignore } from '../errors';
import type { Scene, Wanted } from './plan';
import type { News } from './spotNews';
import { isUrgent, tellNews, type Telling } from './tellNews';

export interface WantedNews extends Wanted {
  news: News;
}

const GRACE_MS = 12 * HOUR_MS;
const KEEP_MS = 7 * DAY_MS;
/** Android shows no more once an app has some 25 to 50 up, which would shut out a reminder. */
const MOST_PLAIN_NOTES = 15;

function wantedNews({ household, prefs }: Scene, news: News, telling: Telling): WantedNews {
  const { subjects, ...words } = telling;
  const { id, itemId, heardAt } = news;
  const kind = isUrgent(news) ? 'urgent' : 'news';
  const at = isUrgent(news) ? heardAt : afterQuietHours(heardAt, prefs, household.timeZone);
  return {
    news,
    at,
    graceMs: GRACE_MS,
    keys: subjects.map((subject) => `${id}/${subject}`),
    word: () => ({ id, kind, at, ...words, householdId: household.id, itemIds: [itemId] }),
  };
}

export class NewsDesk {
  readonly loaded: Promise<void>;
  /** Not followed across tabs: one that has yet to pull a note would take it for deleted. */
  private readonly open = new Map<string, News>();

  constructor(private readonly shelf: Shelf) {
    this.loaded = this.load().catch(ignore);
  }

  add(heard: readonly News[]): void {
    for (const news of heard) {
      const earlier = news.kind === 'notes' ? this.open.get(news.id) : undefined;
      const subjects = [...new Set([...(earlier?.subjects ?? []), ...news.subjects])];
      this.open.set(news.id, { ...news, subjects, mentions: news.mentions || earlier?.mentions });
    }
    this.save(heard.map(({ id }) => id));
  }

  /** What is still to be told, and the ids of the notifications that are no longer true. */
  review(scene: Scene): { wanted: WantedNews[]; outdated: string[] } {
    const wanted: WantedNews[] = [];
    const outdated: string[] = [];
    let room = MOST_PLAIN_NOTES;
    for (const news of [...this.open.values()].sort((a, b) => ascending(b.heardAt, a.heardAt))) {
      const { id } = news;
      const isPlain = news.kind === 'notes' && !news.mentions;
      const isDropped = (isPlain && room === 0) || addMs(news.heardAt, KEEP_MS) <= scene.now;
      const telling = isDropped ? null : tellNews(scene, news);
      if (telling && isPlain) room -= 1;
      if (telling?.subjects.length !== news.subjects.length) outdated.push(id);
      if (telling) {
        this.open.set(id, { ...news, subjects: telling.subjects });
        wanted.push(wantedNews(scene, news, telling));
      } else {
        this.open.delete(id);
      }
    }
    this.save(outdated);
    return { wanted, outdated };
  }

  private async load(): Promise<void> {
    const stored = (await this.shelf.read(await this.shelf.keys())) as (News | undefined)[];
    for (const news of stored) if (news && !this.open.has(news.id)) this.open.set(news.id, news);
  }

  /** On a full disk the news is still told, from memory. */
  private save(ids: string[]): void {
    this.shelf.write([...new Set(ids)].map((id) => [id, this.open.get(id)])).catch(ignore);
  }
}
