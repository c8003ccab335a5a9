// The buttons in the bar of an item's page. Helpers get only the mute switch.
import { isManager } from '@porchnote/core/access';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useFind, useMe, useTrySend } from '../../hooks';
import { useDeletion } from '../../hooks/useDeletion';
import { t } from '../../i18n';
import { linkTo, type Job } from '../../lib/views/job';
import { choose, IconButton, showToast } from '../../ui';
import { CoverSheet } from '../editor/CoverSheet';

const words = t.items.menu;

const OPTIONS = [
  { key: 'mute', label: words.mute, hint: words.muteHint, icon: 'bell-off-outline' },
  { key: 'unmute', label: words.unmute, icon: 'bell-outline' },
  { key: 'cover', label: words.cover, icon: 'account-switch-outline' },
  { key: 'versions', label: words.versions, icon: 'history' },
  { key: 'delete', label: t.common.delete, icon: 'trash-can-outline', danger: true },
] as const;

export function ItemActions({ job }: { job: Job }): ReactElement {
  const itemId = job.item.id;
  const navigation = useNavigation();
  const trySend = useTrySend();
  const remove = useDeletion(job);
  const manages = isManager(useMe());
  const muted = useFind('mutes', 'itemId', itemId).length > 0;
  const versions = useFind('textVersions', 'itemId', itemId);
  const [covering, setCovering] = useState(false);

  async function toggleMute(): Promise<void> {
    if (await trySend({ table: 'mutes', op: muted ? 'delete' : 'insert', payload: { itemId } })) {
      showToast({ text: muted ? words.unmuted : words.muted });
    }
  }

  async function openMenu(): Promise<void> {
    const offered = {
      mute: !muted && toggleMute,
      unmute: muted && toggleMute,
      cover: manages && job.occurrence.day !== null && (() => setCovering(true)),
      versions:
        versions.some(({ field }) => field === 'description') &&
        (() => navigation.navigate('Versions', { itemId, field: 'description' })),
      delete: manages && remove,
    };
    const options = OPTIONS.filter(({ key }) => offered[key]);
    const key = await choose({ title: job.item.title, options });
    const action = key && offered[key];
    if (action) await action();
  }

  return (
    <>
      {muted && (
        <IconButton
          icon="bell-off-outline"
          tone="secondary"
          label={words.unmute}
          testID="item-unmute"
          onPress={toggleMute}
        />
      )}
      {manages && (
        <IconButton
          icon="pencil-outline"
          label={t.common.edit}
          testID="item-edit"
          onPress={() => navigation.navigate('ItemEditor', linkTo(job))}
        />
      )}
      <IconButton
        icon="dots-vertical"
        label={t.common.more}
        testID="item-menu"
        onPress={openMenu}
      />
      {covering && <CoverSheet job={job} onClose={() => setCovering(false)} />}
    </>
  );
}
