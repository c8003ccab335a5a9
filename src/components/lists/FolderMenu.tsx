import type { Folder } from '@porchnote/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRows, useTrySend } from '../../hooks';
import { t } from '../../i18n';
import { foldersInside, folderTree, possibleParents } from '../../lib/views/filing';
import { choose, confirm, IconButton, type ChoiceOption } from '../../ui';
import { FolderSheet } from './FolderSheet';

const TOP = 'top';
const words = t.lists.folders;

const ACTIONS = [
  { key: 'rename', label: words.rename, icon: 'pencil-outline' },
  { key: 'inside', label: words.newInside, icon: 'folder-plus-outline' },
  { key: 'move', label: words.move, icon: 'folder-move-outline' },
  { key: 'delete', label: words.delete, icon: 'trash-can-outline', danger: true },
] as const satisfies ChoiceOption[];

export function FolderMenu({ folder }: { folder: Folder }): ReactElement {
  const { id, name, parentId } = folder;
  const navigation = useNavigation();
  const trySend = useTrySend();
  const tree = useRows(folderTree);
  const [sheet, setSheet] = useState<'rename' | 'inside' | null>(null);
  const parents = possibleParents(tree, id);

  const move = async (): Promise<void> => {
    const current = parentId ?? TOP;
    const places = [
      { key: TOP, label: words.top },
      ...parents.map((node) => ({ key: node.folder.id, label: node.path })),
    ];
    const options = places.map((place) => ({ ...place, selected: place.key === current }));
    const key = await choose({ title: words.moveTitle(name), options });
    if (!key || key === current) return;
    await trySend({
      table: 'folders',
      op: 'update',
      payload: { id, parentId: key === TOP ? null : key },
    });
  };

  const remove = async (): Promise<void> => {
    const hasFolders = foldersInside(tree, id).length > 0;
    const agreed = await confirm({
      title: words.deleteTitle(name),
      message: hasFolders ? `${words.deleteText} ${words.deleteSubfolders}` : words.deleteText,
      confirmLabel: words.delete,
      danger: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await trySend({ table: 'folders', op: 'delete', payload: { id } });
  };

  const open = async (): Promise<void> => {
    const possible = {
      rename: true,
      inside: possibleParents(tree).some((node) => node.folder.id === id),
      move: parents.length > 0,
      delete: true,
    };
    const action = await choose({
      title: name,
      options: ACTIONS.filter(({ key }) => possible[key]),
    });
    if (action === 'move') await move();
    else if (action === 'delete') await remove();
    else setSheet(action);
  };

  const close = (): void => setSheet(null);
  return (
    <>
      <IconButton icon="dots-vertical" label={t.common.more} testID="folder-menu" onPress={open} />
      {sheet === 'rename' && <FolderSheet folder={folder} parentId={parentId} onClose={close} />}
      {sheet === 'inside' && <FolderSheet parentId={id} onClose={close} />}
    </>
  );
}
