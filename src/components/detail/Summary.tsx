// What, when and who: the first card of an item's page.
import type { Occurrence } from '@porchnote/core/model';
import { isOverdue, repeatOf, timingOf } from '@porchnote/core/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember, useNow } from '../../hooks';
import { useCompletion } from '../../hooks/useCompletion';
import { useHere } from '../../hooks/useHere';
import { usePeople } from '../../hooks/useThread';
import { t } from '../../i18n';
import { describeCompletionTime } from '../../lib/format/activity';
import { describeRepeat, describeTiming } from '../../lib/format/dates';
import { nameOf, namesOf } from '../../lib/format/people';
import type { Job } from '../../lib/views/job';
import { MAX_FONT_SCALE, space } from '../../theme';
import { Caption, Card, Chip, Column, RoundCheck, Row, Text } from '../../ui';
import { MemberAvatar } from '../members/MemberAvatar';
import { PendingIcon } from '../sync/PendingIcon';
import { DateSteps } from './DateSteps';

export function Summary({ job }: { job: Job }): ReactElement {
  const { item, occurrence } = job;
  const here = useHere();
  const now = useNow();
  const { done, toggle } = useCompletion(job);
  const assignees = usePeople(item.assigneeIds);
  const timing = timingOf(item, occurrence, here.zone);
  const usual = timingOf(item, { ...occurrence, overrideStartAt: null }, here.zone);
  const repeat = repeatOf(item, here.zone);
  const overdue = isOverdue(item, occurrence, here.zone, now);

  return (
    <Card rows>
      <Row align="flex-start" gap="none" style={styles.main}>
        <RoundCheck
          checked={done}
          onChange={toggle}
          label={t.items.complete(item.title)}
          testID="item-check"
        />
        <View style={[styles.flow, styles.content]}>
          <Column style={styles.words}>
            <Text
              variant="header"
              heading={2}
              selectable
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              testID="item-title"
              style={styles.title}
            >
              {item.title}
            </Text>
            <Row gap="xs">
              <Text variant="meta" tone={overdue ? 'alert' : 'secondary'} testID="item-when">
                {describeTiming(timing, here)}
                {overdue && ` · ${t.items.overdue}`}
                {assignees.length === 0 && ` · ${t.items.unassigned}`}
              </Text>
              <PendingIcon id={item.id} />
            </Row>
            {usual.start !== timing.start && (
              <Caption icon="calendar-arrow-right">
                {t.items.moved(describeTiming(usual, here))}
              </Caption>
            )}
            {repeat && (
              <Caption icon="repeat" testID="item-recurrence">
                {describeRepeat(repeat)}
              </Caption>
            )}
            {done && <DoneBy occurrence={occurrence} testID="item-status" />}
          </Column>
          {assignees.length > 0 && (
            <View
              role="group"
              aria-label={t.items.assignedTo(namesOf(assignees))}
              style={[styles.flow, styles.people]}
            >
              {assignees.map((member) => (
                <Chip
                  key={member.userId}
                  label={nameOf(member)}
                  leading={<MemberAvatar userId={member.userId} size={24} />}
                  testID="item-assignee"
                />
              ))}
            </View>
          )}
        </View>
      </Row>
      {occurrence.day !== null && <DateSteps job={job} />}
    </Card>
  );
}

export function DoneBy(props: { occurrence: Occurrence; testID?: string }): ReactElement {
  const { occurrence } = props;
  const here = useHere();
  const name = nameOf(useMember(occurrence.completedBy));
  return (
    <Caption icon="check" tone="done" testID={props.testID}>
      {t.items.doneBy(name, describeCompletionTime(occurrence, here))}
    </Caption>
  );
}

const styles = StyleSheet.create({
  main: { paddingLeft: 7, paddingRight: space.lg, paddingVertical: space.md },
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  content: { flex: 1, rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  people: { flexShrink: 1 },
  title: { fontSize: 20, lineHeight: 26 },
});
