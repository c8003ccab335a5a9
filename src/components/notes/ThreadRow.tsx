// One slice of the thread's card: a note or a quiet line, under any day break or "New" line.
import type { Activity, Instant } from '@porchnote/core/model';
import { dayOf } from '@porchnote/core/time';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAll } from '../../hooks';
import { t } from '../../i18n';
import { describeActivity } from '../../lib/format/activity';
import { describeDay, formatTime, type Here } from '../../lib/format/dates';
import { isNote, type Entry } from '../../lib/views/thread';
import { space } from '../../theme';
import { CardSlice, Divider, Text } from '../../ui';
import { NoteRow, type NoteRowProps } from './NoteRow';

interface ThreadRowProps extends Omit<NoteRowProps, 'note' | 'zone'> {
  entry: Entry;
  here: Here;
  /** When the entry above was written. The first has none. */
  previousAt: Instant | undefined;
  last: boolean;
  startsNews: boolean;
}

export const ThreadRow = memo(function ThreadRow(props: ThreadRowProps): ReactElement {
  const { entry, here, previousAt, last, startsNews, ...note } = props;
  const day = dayOf(entry.createdAt, here.zone);
  const startsDay = day !== (previousAt ? dayOf(previousAt, here.zone) : here.today);
  const heading = [startsNews && t.notes.newLine, startsDay && describeDay(day, here.today)];
  return (
    <CardSlice
      first={!previousAt}
      last={last}
      divider={false}
      style={[!previousAt && styles.first, last && styles.last]}
    >
      {(startsDay || startsNews) && (
        <View style={styles.line}>
          <Divider
            inset
            tone={startsNews ? 'note' : 'plain'}
            label={heading.filter(Boolean).join(' · ')}
            testID={startsNews ? 'new-line' : 'day-break'}
          />
        </View>
      )}
      {isNote(entry) ? (
        <NoteRow note={entry} zone={here.zone} {...note} />
      ) : (
        <ActivityLine activity={entry} here={here} />
      )}
    </CardSlice>
  );
});

function ActivityLine({ activity, here }: { activity: Activity; here: Here }): ReactElement {
  const sentence = describeActivity(activity, useAll('memberships'), here);
  return (
    <Text variant="meta" testID="activity" style={styles.activity}>
      {sentence}
      {/* A third time after "from 7:00 to 6:30" would only confuse. */}
      {!activity.moved && ` · ${formatTime(activity.createdAt, here.zone)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  first: { paddingTop: 7 },
  last: { paddingBottom: 7 },
  line: { paddingVertical: space.xs },
  // In line with the notes' words, past their avatars.
  activity: { paddingLeft: 58, paddingRight: space.lg, paddingVertical: 6 },
});
