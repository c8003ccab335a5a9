// Stands where a briefing or its editor can't be shown, and says why.
import { isManager } from '@porchnote/core/access';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMe, useSyncStatus } from '../../hooks';
import { t } from '../../i18n';
import { linkTo, type Job } from '../../lib/views/job';
import { EmptyState, Loading, Screen } from '../../ui';
import { SyncBanner } from '../sync/SyncBanner';

function Reason({ job }: { job: Job | null }): ReactElement {
  const words = t.briefing;
  const navigation = useNavigation();
  const manages = isManager(useMe());
  if (!useSyncStatus().firstSyncDone) return <Loading />;
  if (!job) {
    const onPress = (): void =>
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={words.gone}
        text={words.goneText}
        actions={[{ label: words.toToday, testID: 'briefing-today', onPress }]}
      />
    );
  }
  const isEvent = job.item.kind === 'event';
  const action =
    isEvent && manages
      ? {
          label: words.write,
          testID: 'briefing-write',
          onPress: () => navigation.navigate('BriefingEditor', linkTo(job)),
        }
      : {
          label: words.toEvent,
          testID: 'briefing-event',
          onPress: () => navigation.navigate('Item', linkTo(job), { pop: true }),
        };
  const text = manages ? words.invitation : words.noneForHelper;
  return (
    <EmptyState
      icon="shield-home-outline"
      title={words.none}
      text={isEvent ? text : words.notAnEvent}
      actions={[action]}
    />
  );
}

export function NoBriefing({ job }: { job: Job | null }): ReactElement {
  return (
    <Screen title={t.briefing.title} testID="no-briefing" banner={<SyncBanner />}>
      <Reason job={job} />
    </Screen>
  );
}
