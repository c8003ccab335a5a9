import { isEventOver } from '@porchnote/core/briefing';
import { LIMITS } from '@porchnote/core/limits';
import { anchorOf } from '@porchnote/core/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { errorMessage, useHousehold, useNow, useRows } from '../../hooks';
import { useBriefing } from '../../hooks/useBriefing';
import { useBriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { linkTo, type Job } from '../../lib/views/job';
import {
  Caption,
  Card,
  EditorFrame,
  Notice,
  Section,
  Text,
  TextField,
  useLeaveGuard,
} from '../../ui';
import { SyncBanner } from '../sync/SyncBanner';
import { AddressPicker } from './AddressPicker';
import { BriefingTextField } from './BriefingTextField';
import { CaregiverPicker } from './CaregiverPicker';
import { ContactPicker } from './ContactPicker';
import { PeoplePicker } from './PeoplePicker';
import { StartFromEarlier } from './StartFromEarlier';
import { StepsEditor } from './StepsEditor';

const words = t.care.editor;

/** What the event's dates mean for its briefing. */
function DatesNotice({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  const { timeZone } = useHousehold();
  const now = useNow();
  const over = useRows((rows) => isEventOver(rows, job.item, timeZone, now));
  if (!anchorOf(job.item)) {
    const onPress = (): void => navigation.navigate('ItemEditor', linkTo(job));
    return (
      <Notice
        icon="calendar-question"
        text={words.undated}
        actions={[{ label: words.addDate, testID: 'briefing-add-date', onPress }]}
        testID="briefing-undated"
      />
    );
  }
  if (over) return <Notice text={words.over} testID="briefing-over" />;
  if (job.item.recurrence) return <Caption icon="repeat">{words.repeats}</Caption>;
  const hasEnd = job.item.allDay || job.item.endAt !== null;
  return hasEnd ? null : <Caption icon="clock-outline">{words.noEnd}</Caption>;
}

export function BriefingEditor({ job }: { job: Job }): ReactElement {
  const { sections } = t.briefing;
  const draft = useBriefingDraft(job);
  const guard = useLeaveGuard(draft.dirty);
  const [isNew] = useState(useBriefing(job.item) === undefined);
  const dated = anchorOf(job.item) !== null;
  const form = { job, draft };
  return (
    <EditorFrame
      title={t.briefing.title}
      testID="briefing-editor"
      guard={guard}
      banner={<SyncBanner />}
      explain={errorMessage}
      problem={Object.keys(draft.errors).length > 0 ? t.care.checkFields : undefined}
      onSave={async () => (await draft.save()) && guard.leave()}
    >
      {draft.isRestored && (
        <Notice icon="history" text={words.restored} testID="briefing-restored" />
      )}
      {isNew && <StartFromEarlier {...form} />}
      <DatesNotice job={job} />
      <CaregiverPicker {...form} />
      <Section title={sections.emergency}>
        {isNew && <Text variant="meta">{words.paste}</Text>}
        <Card>
          <BriefingTextField {...form} field="emergencyNote" />
          {dated && <AddressPicker draft={draft} />}
        </Card>
      </Section>
      {dated && <PeoplePicker draft={draft} />}
      <Section title={sections.contacts}>
        <Card>
          {dated && <ContactPicker draft={draft} />}
          <TextField
            label={words.whereabouts}
            value={draft.values.whereabouts}
            onChangeText={(whereabouts) => draft.set({ whereabouts })}
            error={draft.errors.whereabouts}
            limit={LIMITS.address}
            testID="briefing-whereabouts"
          />
          <BriefingTextField {...form} field="contactsNote" />
        </Card>
      </Section>
      <Section title={sections.routines}>
        <Card>
          <BriefingTextField {...form} field="routinesNote" />
        </Card>
        <StepsEditor {...form} />
      </Section>
      {!isNew && <StartFromEarlier {...form} />}
    </EditorFrame>
  );
}
