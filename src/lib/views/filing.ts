// Folders and categories in the order that every screen lists them. Each result keeps its identity
// until its table changes, so both serve as selectors.
import { LIMITS } from '@porchnote/core/limits';
import type { Category, Folder } from '@porchnote/core/model';
import { DEFAULT_CATEGORIES } from '@porchnote/core/ops/household';
import type { RowStore } from '@porchnote/core/rowStore';

import { foldText } from '../search/fold';

export interface FolderNode {
  folder: Folder;
  /** 0 at the top. */
  depth: number;
  /** "House › Garden" */
  path: string;
}

const collator = new Intl.Collator(undefined, { numeric: true });
const categoryLists = new WeakMap<readonly Category[], readonly Category[]>();
const trees = new WeakMap<readonly Folder[], readonly FolderNode[]>();

function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}

function rank(category: Category): number {
  const index = DEFAULT_CATEGORIES.findIndex(({ key }) => key === category.key);
  return index < 0 ? DEFAULT_CATEGORIES.length : index;
}

/** The default categories in their usual order, then the household's own by name. */
export function sortedCategories(rows: RowStore): readonly Category[] {
  const all = rows.all('categories');
  const sorted =
    categoryLists.get(all) ?? [...all].sort((a, b) => rank(a) - rank(b) || byName(a, b));
  categoryLists.set(all, sorted);
  return sorted;
}

function branches(rows: RowStore, parent?: FolderNode): FolderNode[] {
  const parentOf = ({ parentId }: Folder) => (parentId ? rows.get('folders', parentId) : undefined);
  return rows
    .all('folders')
    .filter((folder) => parentOf(folder) === parent?.folder)
    .sort((a, b) => a.sortOrder - b.sortOrder || byName(a, b))
    .flatMap((folder) => {
      const node = parent
        ? { folder, depth: parent.depth + 1, path: `${parent.path} › ${folder.name}` }
        : { folder, depth: 0, path: folder.name };
      return [node, ...branches(rows, node)];
    });
}

/** Every folder, each followed by those inside it. */
export function folderTree(rows: RowStore): readonly FolderNode[] {
  const all = rows.all('folders');
  const tree = trees.get(all) ?? branches(rows);
  trees.set(all, tree);
  return tree;
}

/** The folders in a folder, at any depth. */
export function foldersInside(tree: readonly FolderNode[], folderId: string): FolderNode[] {
  const [node, ...after] = tree.slice(tree.findIndex(({ folder }) => folder.id === folderId));
  if (node?.folder.id !== folderId) return [];
  const end = after.findIndex(({ depth }) => depth <= node.depth);
  return end < 0 ? after : after.slice(0, end);
}

/** Where a folder, or a new one, may go: not into itself, and not past the deepest level. */
export function possibleParents(tree: readonly FolderNode[], folderId?: string): FolderNode[] {
  const node = tree.find(({ folder }) => folder.id === folderId);
  const moving = node ? [node, ...foldersInside(tree, node.folder.id)] : [];
  const levels = 1 + Math.max(0, ...moving.map(({ depth }) => depth - (node?.depth ?? 0)));
  return tree.filter((each) => !moving.includes(each) && each.depth + levels < LIMITS.folderDepth);
}

/** Whether another of these has the name already, whatever its case, accents or spacing. */
export function isNameTaken(
  others: readonly { id: string; name: string }[],
  id: string,
  name: string,
): boolean {
  const plain = (text: string): string => foldText(text).trim().replace(/\s+/g, ' ');
  return others.some((other) => other.id !== id && plain(other.name) === plain(name));
}

/** Whether this device has any item in a folder, or in those inside it. */
export function holdsItems(rows: RowStore, folderId: string): boolean {
  const inside = foldersInside(folderTree(rows), folderId).map(({ folder }) => folder.id);
  return [folderId, ...inside].some((id) => rows.find('items', 'folderId', id).length > 0);
}
