import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMe, useSyncStatus } from '../../hooks';
import { t } from '../../i18n';
import { EmptyState, Loading, Screen } from '../../ui';
import { SyncBanner } from '../sync/SyncBanner';

function Reason(): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const { online, firstSyncDone } = useSyncStatus();
  const { title, text, offlineTitle, offlineText } = t.items.removed;
  const shared = {
    testID: 'item-editor-unavailable',
    actions: [
      { label: t.editor.goBack, testID: 'item-editor-leave', onPress: () => navigation.goBack() },
    ],
  };
  if (!isManager(me))
    return <EmptyState {...shared} {...t.editor.managersOnly} icon="pencil-off-outline" />;
  if (!online)
    return (
      <EmptyState {...shared} icon="cloud-off-outline" title={offlineTitle} text={offlineText} />
    );
  return firstSyncDone ? (
    <EmptyState {...shared} icon="trash-can-outline" title={title} text={text} />
  ) : (
    <Loading />
  );
}

/** For a helper who follows a link to the editor, and for a link to an item that isn't here. */
export function NothingToEdit({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title} testID="item-editor" banner={<SyncBanner />}>
      <Reason />
    </Screen>
  );
}
