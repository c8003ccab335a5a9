// Where one person's data lies on the device. The cache can always be fetched again; the rest
// exists nowhere else, so a new version of those shelves must carry the old one's contents over.
import type { Ports } from '../ports';
import { Shelf } from './shelf';

export type Shelves = Record<'all' | 'cache' | 'outbox' | 'drafts' | 'unsent' | 'settings', Shelf>;

export function shelvesOf(ports: Ports, userId: string): Shelves {
  const all = new Shelf(ports, `porchnote/${userId}/`);
  return {
    all,
    cache: all.within('cache/v1'),
    outbox: all.within('outbox/v1'),
    drafts: all.within('drafts/v1'),
    unsent: all.within('unsent/v1'),
    settings: all.within('settings/v1'),
  };
}
