import { isManager } from '@porchnote/core/access';
import { useEffect, type ReactElement } from 'react';

import { AddButton } from '../../src/components/items/AddButton';
import { FiledList } from '../../src/components/lists/FiledList';
import { FolderMenu } from '../../src/components/lists/FolderMenu';
import { RestWhileHidden } from '../../src/components/sync/RestWhileHidden';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe, useRows, useSyncStatus } from '../../src/hooks';
import { t } from '../../src/i18n';
import { UNFILED } from '../../src/lib/listing/filed';
import { folderTree, holdsItems } from '../../src/lib/views/filing';
import { Banner, EmptyState, Loading, Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

const words = t.lists.folders;

function MissingFolder({ onLeave }: { onLeave: () => void }): ReactElement {
  const leave = { label: words.toLists, testID: 'folder-leave', onPress: onLeave };
  return (
    <Screen title={t.sync.pages.Folder} testID="folder" banner={<SyncBanner />}>
      {useSyncStatus().firstSyncDone ? (
        <EmptyState
          icon="folder-off-outline"
          title={words.goneTitle}
          text={words.goneText}
          actions={[leave]}
          testID="folder-gone"
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>): ReactElement {
  const { folderId } = route.params;
  const manager = isManager(useMe());
  const folder = useRows((rows) =>
    manager || holdsItems(rows, folderId) ? rows.get('folders', folderId) : undefined,
  );
  const parent = useRows(folderTree).find((node) => node.folder.id === folder?.parentId);
  const name = folder?.name;
  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);
  if (!folder && folderId !== UNFILED) {
    return <MissingFolder onLeave={() => navigation.popTo('Tabs', { screen: 'Lists' })} />;
  }
  return (
    <Screen
      title={name ?? words.unfiled}
      testID="folder"
      scroll={false}
      banner={
        <>
          <SyncBanner />
          {parent && (
            <Banner
              tone="tint"
              icon="folder-outline"
              text={words.inside(parent.path)}
              testID="folder-path"
            />
          )}
        </>
      }
      actions={manager && folder && <FolderMenu folder={folder} />}
      fab={
        manager && (
          <AddButton {...(folder && { folderId, label: t.today.add.inFolder(folder.name) })} />
        )
      }
    >
      <RestWhileHidden>
        <FiledList
          key={folderId}
          folderId={folderId}
          empty={
            <EmptyState
              icon="folder-open-outline"
              title={folder ? words.emptyTitle : words.allFiled}
              text={manager && folder ? words.emptyText : undefined}
              testID="folder-empty"
            />
          }
        />
      </RestWhileHidden>
    </Screen>
  );
}
