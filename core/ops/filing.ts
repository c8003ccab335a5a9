// Folders and categories. Deleting either reaches every item in it, private ones too.
import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import type { Folder } from '../model';
import { managedTable } from './managedTable';
import { forbidden, invalid, type Transaction } from './transaction';

export const folderFields = z.object({
  id: field.id,
  name: field.label(LIMITS.name),
  parentId: field.id.nullable().optional(),
  sortOrder: z.int32().optional(),
});

export const categoryFields = z.object({
  id: field.id,
  name: field.label(LIMITS.categoryName),
  colour: z
    .string()
    .overwrite((colour) => colour.replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'))
    .regex(/^#[0-9a-f]{6}$/i, 'Choose a colour.')
    .optional(),
  /** The app draws a default icon for a name that it doesn't know. */
  icon: field.text(LIMITS.name).optional(),
});

function levelsFrom(folders: readonly Folder[], id: string): number {
  const children = folders.filter(({ parentId }) => parentId === id);
  return 1 + Math.max(0, ...children.map((child) => levelsFrom(folders, child.id)));
}

function settleFolder(tx: Transaction, folder: Folder): Folder {
  let depth = levelsFrom(tx.all('folders'), folder.id);
  for (let id = folder.parentId; id; id = tx.get('folders', id)?.parentId ?? null) {
    if (id === folder.id) throw invalid('A folder can’t go inside itself.');
    depth += 1;
  }
  if (depth > LIMITS.folderDepth) throw invalid(`Folders nest up to ${LIMITS.folderDepth} deep.`);
  return {
    ...folder,
    parentId: folder.parentId && (tx.get('folders', folder.parentId)?.id ?? null),
  };
}

export const folderRules = managedTable({
  table: 'folders',
  insert: folderFields,
  update: folderFields.partial({ name: true }),
  defaults: { parentId: null, sortOrder: 0 },
  settle: settleFolder,
  afterDelete(tx, { id, parentId }) {
    for (const item of tx.find('items', 'folderId', id)) {
      tx.derive('items', { ...item, folderId: null });
    }
    for (const child of tx.all('folders')) {
      if (child.parentId === id) tx.derive('folders', { ...child, parentId });
    }
  },
});

export const categoryRules = managedTable({
  table: 'categories',
  insert: categoryFields,
  update: categoryFields.partial({ name: true }),
  defaults: { colour: '#64748B', icon: 'tag-outline', isDefault: false, key: null },
  afterDelete(tx, { id, isDefault }) {
    if (isDefault) throw forbidden('A default category can be renamed, but not deleted.');
    for (const item of tx.find('items', 'categoryId', id)) {
      tx.derive('items', { ...item, categoryId: null });
    }
  },
});
