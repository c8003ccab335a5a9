// The Lists tab and a folder's screen: items under their categories, and what each folder holds.
import { seriesKey } from '@porchnote/core/ids';
import { LIMITS } from '@porchnote/core/limits';
import type { Instant, Item, Kind } from '@porchnote/core/model';
import type { RowStore } from '@porchnote/core/rowStore';
import { addDays, instantOf } from '@porchnote/core/time';

import type { Here } from '../format/dates';
import { grouped } from '../grouped';
import { foldersInside, type FolderNode } from '../views/filing';
import { listed, type ListedGroup } from './listed';
import { byStanding, standingOf, type Standing } from './standing';

/** In place of an id: no category, or nobody. */
export const NONE = 'none';
/** In place of a folder's id. */
export const UNFILED = 'unfiled';

export const STATUSES = ['open', 'done', 'all'] as const;

export interface Filters {
  category?: string;
  kind?: Kind;
  assignee?: string;
  /** Without one: what is open, and what was finished so lately that it can be reopened. */
  status?: (typeof STATUSES)[number];
}

export interface FiledListing {
  /** Keyed by category, in no order. */
  groups: ListedGroup[];
  /** How many rows each folder would show unfiltered. One with only older items has 0. */
  inFolder: ReadonlyMap<string, number>;
  /** How many were left out only for being finished long ago. */
  older: number;
}

function fits(item: Item, { category, kind, assignee }: Filters): boolean {
  if (category && (item.categoryId ?? NONE) !== category) return false;
  if (kind && item.kind !== kind) return false;
  if (assignee === NONE) return item.assigneeIds.length === 0;
  return !assignee || item.assigneeIds.includes(assignee);
}

function hasStatus({ finishedAt }: Standing, status: Filters['status'], lately: Instant): boolean {
  if (!status) return !finishedAt || finishedAt >= lately;
  return status === 'all' || (status === 'done') === (finishedAt !== null);
}

/** The items of one folder, or without `folderId` of the whole household. */
export function filedListing(
  rows: RowStore,
  { today, zone }: Here,
  filters: Filters,
  folderId?: string,
): FiledListing {
  const midnight = instantOf(today, '00:00', zone);
  const lately = instantOf(addDays(today, -LIMITS.reopenDays), '00:00', zone);
  const seen = new Set<string>();
  const inFolder = new Map<string, number>();
  const shown: Standing[] = [];
  let older = 0;
  for (const part of rows.all('items')) {
    if (seen.has(seriesKey(part))) continue;
    if (part.seriesId) seen.add(part.seriesId);
    const standing = standingOf(rows, part, zone, midnight);
    if (!standing) continue;
    const folder = standing.item.folderId ?? UNFILED;
    const isCurrent = hasStatus(standing, undefined, lately);
    inFolder.set(folder, (inFolder.get(folder) ?? 0) + Number(isCurrent));
    if ((folderId && folder !== folderId) || !fits(standing.item, filters)) continue;
    if (hasStatus(standing, filters.status, lately)) shown.push(standing);
    else if (!filters.status) older += 1;
  }
  const byCategory = grouped(shown.sort(byStanding), ({ item }) => item.categoryId ?? NONE);
  const groups = [...byCategory].map(([key, jobs]) => ({ key, jobs: jobs.map(listed) }));
  return { groups, inFolder, older };
}

export interface CountedFolder extends FolderNode {
  /** With the folders inside it. */
  count: number;
  /** False when this device has no item at all in it, or in a folder inside it. */
  inUse: boolean;
}

export function countedFolders(
  tree: readonly FolderNode[],
  inFolder: FiledListing['inFolder'],
): CountedFolder[] {
  return tree.map((node) => {
    const ids = [node, ...foldersInside(tree, node.folder.id)].map(({ folder }) => folder.id);
    const count = ids.reduce((sum, id) => sum + (inFolder.get(id) ?? 0), 0);
    return { ...node, count, inUse: ids.some((id) => inFolder.has(id)) };
  });
}
