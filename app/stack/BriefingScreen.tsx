import { isManager } from '@porchnote/core/access';
import { timingOf } from '@porchnote/core/schedule';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { BriefingBody } from '../../src/components/briefing/BriefingBody';
import { DoubleDoses } from '../../src/components/briefing/DoubleDoses';
import { GotIt } from '../../src/components/briefing/GotIt';
import { HandBack } from '../../src/components/briefing/HandBack';
import { NoBriefing } from '../../src/components/briefing/NoBriefing';
import { PrintButton } from '../../src/components/briefing/PrintButton';
import { QuickLog } from '../../src/components/briefing/QuickLog';
import { ConflictNotice } from '../../src/components/notes/ConflictNotice';
import { NoteCount } from '../../src/components/notes/NoteCount';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { useMe } from '../../src/hooks';
import { useBriefing } from '../../src/hooks/useBriefing';
import { useHere } from '../../src/hooks/useHere';
import { useJob } from '../../src/hooks/useJob';
import { t } from '../../src/i18n';
import { describeTiming } from '../../src/lib/format/dates';
import { linkTo } from '../../src/lib/views/job';
import { Button, Card, IconButton, ListRow, Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

export function BriefingScreen({ route, navigation }: ScreenProps<'Briefing'>): ReactElement {
  const job = useJob(route.params);
  const info = useBriefing(job?.item);
  const manages = isManager(useMe());
  const here = useHere();
  const scroller = useRef<ScrollView>(null);
  if (!job || !info) return <NoBriefing job={job} />;

  const actions = (
    <>
      <PrintButton job={job} info={info} />
      {manages && (
        <IconButton
          icon="pencil-outline"
          label={t.briefing.edit}
          testID="briefing-edit"
          onPress={() => navigation.navigate('BriefingEditor', linkTo(job))}
        />
      )}
    </>
  );
  const toEmergency = (
    <Button
      variant="danger"
      icon="alert-circle"
      label={t.briefing.sections.emergency}
      testID="to-emergency"
      onPress={() => scroller.current?.scrollTo({ y: 0, animated: false })}
    />
  );
  const notices = (
    <>
      <DoubleDoses job={job} />
      <ConflictNotice item={job.item} />
    </>
  );
  return (
    <Screen
      title={job.item.title}
      testID="briefing"
      banner={<SyncBanner />}
      actions={actions}
      scrollRef={scroller}
      footer={<GotIt job={job} info={info} beside={toEmergency} />}
    >
      <BriefingBody job={job} info={info} notices={notices} />
      <QuickLog job={job} info={info} />
      <HandBack job={job} />
      <Card rows>
        <ListRow
          icon="calendar-outline"
          title={t.briefing.toEvent}
          meta={describeTiming(timingOf(job.item, job.occurrence, here.zone), here)}
          trailing={<NoteCount item={job.item} />}
          chevron
          testID="briefing-event"
          onPress={() => navigation.navigate('Item', linkTo(job), { pop: true })}
        />
      </Card>
    </Screen>
  );
}
