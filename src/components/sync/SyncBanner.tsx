// For a frame's `banner`: says when the device is offline, and when typed text couldn't be sent.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import {
  useHousehold,
  useOnline,
  useReplica,
  useSession,
  useSyncedAt,
  useToday,
  useUnsent,
} from '../../hooks';
import { t } from '../../i18n';
import { describeMoment } from '../../lib/format/dates';
import { Banner } from '../../ui';
import { RefusedPhotosBanner } from '../photos/RefusedPhotosBanner';

function OfflineBanner(): ReactElement {
  const serverDown = useStore(useSession().reachability.store) === 'serverDown';
  const waiting = useStore(useReplica().store, (state) => state.pendingCount);
  const syncedAt = useSyncedAt();
  const { timeZone } = useHousehold();
  const today = useToday();
  const parts = [
    serverDown ? t.sync.serverDown : t.sync.offline,
    syncedAt && t.sync.upToDate(describeMoment(syncedAt, { zone: timeZone, today })),
    waiting > 0 && t.sync.waiting(waiting),
  ];
  return (
    <Banner
      icon="cloud-off-outline"
      text={parts.filter(Boolean).join(' ')}
      testID="offline-banner"
    />
  );
}

export function SyncBanner(): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const unsent = Object.keys(useUnsent()).length;
  return (
    <>
      {!online && <OfflineBanner />}
      <RefusedPhotosBanner />
      {unsent > 0 && (
        <Banner
          tone="note"
          icon="message-alert-outline"
          text={t.sync.unsent.banner(unsent)}
          testID="unsent-banner"
          action={{
            label: t.sync.unsent.view,
            testID: 'unsent-open',
            onPress: () => navigation.navigate('Unsent'),
          }}
        />
      )}
    </>
  );
}
