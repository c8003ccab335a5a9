// Who may see and do what. The database's row security states the same rules a second time, on
// purpose, and one table-driven test holds the two together.
import type { AnyRow, Item, Membership, TableName, Visibility } from './model';
import { TABLES, type RowReader } from './tables';

export type Member = Pick<Membership, 'userId' | 'role' | 'status'>;
export type Sharing = Pick<Item, 'visibility' | 'createdBy' | 'assigneeIds' | 'sharedWithIds'>;

export function isManager(member: Member): boolean {
  return member.status === 'active' && member.role !== 'helper';
}

export function canSee(member: Member, item: Sharing): boolean {
  if (member.status !== 'active') return false;
  switch (item.visibility) {
    case 'household':
      return true;
    case 'managers':
      return isManager(member);
    case 'private':
      return item.createdBy === member.userId;
    case 'assignees':
      return (
        isManager(member) ||
        item.assigneeIds.includes(member.userId) ||
        item.sharedWithIds.includes(member.userId)
      );
  }
}

/** Notes, reactions, ticks and completion. */
export function canWorkOn(member: Member, item: Sharing): boolean {
  return canSee(member, item) && (isManager(member) || item.assigneeIds.includes(member.userId));
}

/** Only someone who would then see the item can be given it. */
export function canBeAssigned(member: Member, item: Sharing): boolean {
  return canSee(member, { ...item, assigneeIds: [member.userId] });
}

/** The item's visibility, widened just enough for it to be given to these people. */
export function visibilityToAssign(members: readonly Member[], item: Sharing): Visibility {
  return members.every((member) => canBeAssigned(member, item)) ? item.visibility : 'assignees';
}

/** What is written on a private or managers-only part of a series reaches no part that more people see. */
export function maySpread(from: Sharing, to: Sharing): boolean {
  if (from.visibility === 'private') return to.visibility === 'private';
  return (
    from.visibility !== 'managers' || to.visibility === 'managers' || to.visibility === 'private'
  );
}

/** Whether a note that `author` wrote on one part of a series is stored on `holder` instead. */
export function canMoveNote(author: Member, from: Item, holder: Item): boolean {
  return !holder.deletedAt && canWorkOn(author, holder) && maySpread(from, holder);
}

export function canInvite(member: Member, role: 'copilot' | 'helper'): boolean {
  return isManager(member) && (role === 'helper' || member.role === 'owner');
}

/** Whether a sync gives this row to this member of its household. */
export function canRead(
  rows: Pick<RowReader, 'get'>,
  member: Member,
  table: TableName,
  row: AnyRow,
): boolean {
  const { readers } = TABLES[table];
  if (member.status !== 'active' || ('deletedAt' in row && row.deletedAt)) return false;
  if (readers === 'managers' && !isManager(member)) return false;
  if (readers === 'own' && 'userId' in row && row.userId !== member.userId) return false;
  if ('noteId' in row && row.noteId && rows.get('notes', row.noteId)?.deletedAt) return false;
  if ('visibility' in row) return canSee(member, row);
  if (!('itemId' in row)) return true;
  const item = rows.get('items', row.itemId);
  return item !== undefined && canRead(rows, member, 'items', item);
}
