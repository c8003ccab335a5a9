// The briefing on a screen of its own. Its footer keeps the emergency part one tap away.
import { isManager } from '@porchnote/core/access';
import type { Day } from '@porchnote/core/model';
import { timingOf } from '@porchnote/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useMe } from '../../hooks';
import type { Briefed } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeTiming } from '../../lib/format/dates';
import { linkTo } from '../../lib/views/job';
import { space } from '../../theme';
import { Button, Card, IconButton, ListRow, Screen } from '../../ui';
import { NeedToKnow } from '../detail/NeedToKnow';
import { ConflictNotice } from '../notes/ConflictNotice';
import { NoteCount } from '../notes/NoteCount';
import { NoteMenu } from '../notes/NoteMenu';
import { SyncBanner } from '../sync/SyncBanner';
import { BriefingBody } from './BriefingBody';
import { DateBanner } from './DateBanner';
import { DoubleDoses } from './DoubleDoses';
import { GotIt } from './GotIt';
import { HandBack } from './HandBack';
import { PrintButton } from './PrintButton';
import { QuickLog } from './QuickLog';

interface FullBriefingProps extends Briefed {
  requestedDay: Day | undefined;
}

export function FullBriefing({ job, info, requestedDay }: FullBriefingProps): ReactElement {
  const navigation = useNavigation();
  const manages = isManager(useMe());
  const here = useHere();
  const scroller = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const routine = useRef<View>(null);
  const [menuNoteId, setMenuNoteId] = useState<string>();
  const jumpTo = (y: number): void => scroller.current?.scrollTo({ y, animated: false });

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
      onPress={() => jumpTo(0)}
      style={styles.jump}
    />
  );
  const toRoutine = (info.steps.length > 0 || info.routinesNote.trim() !== '') && (
    <Button
      variant="tonal"
      label={t.briefing.sections.routines}
      testID="to-routine"
      onPress={() =>
        body.current && routine.current?.measureLayout(body.current, (_, y) => jumpTo(y))
      }
      style={styles.jump}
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
      banner={
        <>
          <SyncBanner />
          <DateBanner job={job} requestedDay={requestedDay} />
        </>
      }
      actions={actions}
      scrollRef={scroller}
      footer={<GotIt job={job} info={info} beside={toEmergency} instead={toRoutine} />}
    >
      <View ref={body} collapsable={false} style={styles.body}>
        <BriefingBody
          job={job}
          info={info}
          notices={notices}
          beforeRoutine={<NeedToKnow item={job.item} onMenu={setMenuNoteId} />}
          routineRef={routine}
        />
      </View>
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
      {!!menuNoteId && <NoteMenu noteId={menuNoteId} onClose={() => setMenuNoteId(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md }, jump: { flexGrow: 1 } });
