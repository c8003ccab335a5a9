// Copies another event's briefing into the form: the likeliest in one tap, any other in two.
import { BRIEFING_DEFAULTS } from '@porchnote/core/ops/briefing';
import { anchorOf, repeatOf } from '@porchnote/core/schedule';
import { dayOf } from '@porchnote/core/time';
import { useMemo, useState, type ReactElement } from 'react';

import { useAll, useReplica } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { changedFields } from '../../lib/briefing/draft';
import { copyOf, earlierBriefings, type EarlierBriefing } from '../../lib/briefing/earlier';
import { describeSpan } from '../../lib/format/care';
import { describeDay, describeRepeat, type Here } from '../../lib/format/dates';
import type { Job } from '../../lib/views/job';
import { Card, choose, confirm, ListRow, Notice } from '../../ui';

const words = t.care.editor;

function nameOfSource({ item }: EarlierBriefing, { zone, today }: Here): string {
  const start = anchorOf(item);
  const repeat = repeatOf(item, zone);
  if (!start) return item.title;
  return words.source(
    item.title,
    repeat ? describeRepeat(repeat) : describeDay(dayOf(start, zone), today),
  );
}

function ageOf({ writtenAt }: EarlierBriefing, { zone, today }: Here): string {
  const day = dayOf(writtenAt, zone);
  return words.age(day < today ? describeSpan(day, today) : null);
}

export function StartFromEarlier({
  job,
  draft,
}: {
  job: Job;
  draft: BriefingDraft;
}): ReactElement | null {
  const here = useHere();
  const { rows } = useReplica();
  const all = useAll('caregiverInfo');
  const offered = useMemo(() => earlierBriefings(rows, all, job.item), [rows, all, job.item]);
  const [source, setSource] = useState<EarlierBriefing>();
  const [likeliest] = offered;
  const startingPoint = source ? copyOf(rows, source) : BRIEFING_DEFAULTS;
  const hasOwnWork = Object.keys(changedFields(startingPoint, draft.values)).length > 0;

  const start = async (earlier: EarlierBriefing): Promise<void> => {
    const question = {
      title: words.replaceTitle,
      message: words.replaceMessage,
      confirmLabel: words.replace,
    };
    if (hasOwnWork && !(await confirm(question))) return;
    draft.set(copyOf(rows, earlier));
    setSource(earlier);
  };
  const chooseSource = async (): Promise<void> => {
    const options = offered.map((earlier) => ({
      key: earlier.item.id,
      label: nameOfSource(earlier, here),
      hint: ageOf(earlier, here),
    }));
    const id = await choose({ title: words.startFrom, options });
    const chosen = offered.find(({ item }) => item.id === id);
    if (chosen) await start(chosen);
  };
  const another = { label: words.chooseAnother, testID: 'start-from-other', onPress: chooseSource };

  if (source) {
    return (
      <Notice
        icon="history"
        title={words.startedFrom(nameOfSource(source, here))}
        text={words.checkCopy(ageOf(source, here))}
        actions={offered.length > 1 ? [another] : []}
        testID="started-from"
      />
    );
  }
  if (!likeliest) return null;
  return (
    <Card rows tone={hasOwnWork ? 'plain' : 'tint'}>
      <ListRow
        icon="history"
        tone="primary"
        title={words.startFrom}
        meta={`${nameOfSource(likeliest, here)} · ${ageOf(likeliest, here)}`}
        testID="start-from"
        onPress={() => start(likeliest)}
      />
      {offered.length > 1 && (
        <ListRow
          icon="format-list-bulleted"
          title={another.label}
          testID={another.testID}
          onPress={chooseSource}
        />
      )}
    </Card>
  );
}
