// One job's page: what is needed to do it, and the thread about it.
import { canWorkOn } from '@porchnote/core/access';
import { seriesIdOf } from '@porchnote/core/ids';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Details } from '../../src/components/detail/Details';
import { ItemActions } from '../../src/components/detail/ItemActions';
import { JobHead } from '../../src/components/detail/JobHead';
import { RemovedItem } from '../../src/components/detail/RemovedItem';
import { Composer } from '../../src/components/notes/Composer';
import { NoteMenu } from '../../src/components/notes/NoteMenu';
import { ReadOnlyNotice } from '../../src/components/notes/ReadOnlyNotice';
import { Thread, type ThreadHandle } from '../../src/components/notes/Thread';
import { JUMP_BAR_HEIGHT } from '../../src/components/notes/ThreadJumps';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe } from '../../src/hooks';
import { useJob } from '../../src/hooks/useJob';
import { t } from '../../src/i18n';
import type { Job } from '../../src/lib/views/job';
import { Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

/** A sheet that is closing, or a screen sliding in, would take the focus back. */
const FOCUS_AFTER_MS = 80;

export function ItemScreen(screen: ScreenProps<'Item'>): ReactElement {
  const { params } = screen.route;
  const job = useJob(params);
  const [series, setSeries] = useState(() => job && seriesIdOf(job.item));
  if (job && !series) setSeries(seriesIdOf(job.item));
  if (job) return <JobPage job={job} {...screen} />;
  return (
    <Screen title={t.sync.pages.Item} testID="item" banner={<SyncBanner />}>
      <RemovedItem itemId={params.itemId} lastSeries={series} />
    </Screen>
  );
}

function JobPage({ job, route, navigation }: ScreenProps<'Item'> & { job: Job }): ReactElement {
  const { item } = job;
  const { day, noteId, write } = route.params;
  const writes = canWorkOn(useMe(), item);
  const thread = useRef<ThreadHandle>(null);
  const [isTitleHidden, setTitleHidden] = useState(false);
  const input = useRef<TextInput>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);

  useEffect(() => navigation.setOptions({ title: item.title }), [navigation, item.title]);
  useEffect(() => {
    if (!write) return;
    const timer = setTimeout(() => {
      input.current?.focus();
      navigation.setParams({ write: undefined });
    }, FOCUS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, write]);

  return (
    <Screen
      title={isTitleHidden ? item.title : t.items.kinds[item.kind]}
      testID="item"
      scroll={false}
      toastOffset={JUMP_BAR_HEIGHT}
      banner={<SyncBanner />}
      actions={<ItemActions job={job} />}
      footer={
        writes ? (
          <Composer
            job={job}
            inputRef={input}
            onSending={(id) => thread.current?.show(id, 'bottom')}
          />
        ) : (
          <ReadOnlyNotice item={item} />
        )
      }
    >
      <Thread
        item={item}
        ref={thread}
        onTitleHidden={setTitleHidden}
        noteId={noteId}
        onMenu={setMenuFor}
        head={
          <JobHead
            job={job}
            askedDay={day}
            onNoteMenu={setMenuFor}
            onShowNote={(id) => thread.current?.show(id, 'top')}
          />
        }
        foot={<Details item={item} />}
      />
      {menuFor !== null && (
        <NoteMenu
          noteId={menuFor}
          onClose={() => setMenuFor(null)}
          onEdit={writes ? () => navigation.setParams({ write: true }) : undefined}
        />
      )}
    </Screen>
  );
}
