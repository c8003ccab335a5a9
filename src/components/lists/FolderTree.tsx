import { isManager } from '@porchnote/core/access';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMe, useRows } from '../../hooks';
import { t } from '../../i18n';
import { countedFolders, UNFILED, type FiledListing } from '../../lib/listing/filed';
import { foldersInside, folderTree } from '../../lib/views/filing';
import { space } from '../../theme';
import { Card, Icon, ListRow, SectionHeading, type IconName } from '../../ui';
import { FolderSheet } from './FolderSheet';

/** A longer tree starts with its top level only, to keep the items within reach. */
const MOST_UNFOLDED = 6;

interface FolderRowProps {
  folderId: string;
  name: string;
  path: string;
  count: number;
  icon: IconName;
  indent: number;
}

function FolderRow({ folderId, name, path, count, icon, indent }: FolderRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <View style={{ marginLeft: indent * space.lg }}>
          <Icon name={icon} size={24} tone="secondary" />
        </View>
      }
      title={name}
      titleLines={2}
      value={count > 0 ? count.toLocaleString() : undefined}
      label={`${path}, ${t.lists.count(count)}`}
      chevron
      testID="folder-row"
      onPress={() =>
        navigation.isFocused() && navigation.dispatch(StackActions.push('Folder', { folderId }))
      }
    />
  );
}

interface FolderTreeProps extends Pick<FiledListing, 'inFolder'> {
  /** Without one, the whole tree. */
  parentId: string | undefined;
}

/** A helper sees only the folders that hold something of theirs. */
export function FolderTree({ parentId, inFolder }: FolderTreeProps): ReactElement | null {
  const manager = isManager(useMe());
  const tree = useRows(folderTree);
  const [adding, setAdding] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const folders = useMemo(
    () =>
      countedFolders(parentId ? foldersInside(tree, parentId) : tree, inFolder).filter(
        ({ inUse }) => manager || inUse,
      ),
    [tree, parentId, inFolder, manager],
  );
  const organises = manager && !parentId;
  if (folders.length === 0 && !organises) return null;

  const words = t.lists.folders;
  const add = { label: words.new, testID: 'add-folder', onPress: () => setAdding(true) };
  const top = folders[0]?.depth ?? 0;
  const foldable = folders.length > MOST_UNFOLDED && folders.some(({ depth }) => depth > top);
  return (
    <>
      <SectionHeading
        title={words.title}
        action={organises && folders.length > 0 ? add : undefined}
      />
      <Card rows>
        {folders
          .filter(({ depth }) => !foldable || unfolded || depth === top)
          .map(({ folder, path, count, depth }) => (
            <FolderRow
              key={folder.id}
              folderId={folder.id}
              name={folder.name}
              path={path}
              count={count}
              icon="folder-outline"
              indent={depth - top}
            />
          ))}
        {organises && folders.length > 0 && inFolder.has(UNFILED) && (
          <FolderRow
            folderId={UNFILED}
            name={words.unfiled}
            path={words.unfiled}
            count={inFolder.get(UNFILED) ?? 0}
            icon="inbox-outline"
            indent={0}
          />
        )}
        {foldable && (
          <ListRow
            title={words[unfolded ? 'fold' : 'unfold']}
            tone="primary"
            expanded={unfolded}
            testID="folders-unfold"
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {folders.length === 0 && (
          <ListRow
            icon="folder-plus-outline"
            tone="primary"
            title={add.label}
            meta={words.newHint}
            testID={add.testID}
            onPress={add.onPress}
          />
        )}
      </Card>
      {adding && <FolderSheet parentId={null} onClose={() => setAdding(false)} />}
    </>
  );
}
