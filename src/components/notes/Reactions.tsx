import { REACTIONS } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useFind, useMe, useTrySend } from '../../hooks';
import { usePeople } from '../../hooks/useThread';
import { t } from '../../i18n';
import { namesOf } from '../../lib/format/people';
import { makeStyles, MAX_FONT_SCALE } from '../../theme';
import { Badge, Row, Text, Touchable } from '../../ui';

interface Tally {
  noteId: string;
  emoji: (typeof REACTIONS)[number];
  userIds: string[];
}

function useTallies(noteId: string): Tally[] {
  const reactions = useFind('reactions', 'noteId', noteId);
  return REACTIONS.map((emoji) => ({
    noteId,
    emoji,
    userIds: reactions.filter((each) => each.emoji === emoji).map(({ userId }) => userId),
  }));
}

function useMyReaction({ noteId, emoji, userIds }: Tally): [mine: boolean, toggle: () => void] {
  const trySend = useTrySend();
  const mine = userIds.includes(useMe().userId);
  const op = mine ? 'delete' : 'insert';
  return [mine, () => void trySend({ table: 'reactions', op, payload: { noteId, emoji } })];
}

const isUsed = ({ userIds }: Tally): boolean => userIds.length > 0;

/** The reactions under a note. A tap joins in, or takes mine back. */
export function Reactions(props: { noteId: string; allowed: boolean }): ReactElement | null {
  const styles = useStyles();
  const used = useTallies(props.noteId).filter(isUsed);
  if (used.length === 0) return null;
  return (
    <Row wrap gap="xs" style={props.allowed && styles.tight}>
      {used.map((tally) => (
        <Count key={tally.emoji} tally={tally} allowed={props.allowed} />
      ))}
    </Row>
  );
}

function Count({ tally, allowed }: { tally: Tally; allowed: boolean }): ReactElement {
  const styles = useStyles();
  const [mine, toggle] = useMyReaction(tally);
  const label = t.notes.reacted(t.notes.reactions[tally.emoji], namesOf(usePeople(tally.userIds)));
  const text = `${tally.emoji} ${tally.userIds.length}`;
  if (!allowed) return <Badge text={text} tone="neutral" label={label} testID="reaction" />;
  return (
    <Touchable
      role="button"
      label={label}
      testID="reaction"
      selected={mine}
      feedback="fade"
      style={styles.centred}
      onPress={toggle}
    >
      <Badge text={text} tone={mine ? 'primary' : 'neutral'} />
    </Touchable>
  );
}

export function ReactionPicker(props: { noteId: string; onPicked: () => void }): ReactElement {
  return (
    <Row wrap gap="xs" justify="space-between">
      {useTallies(props.noteId).map((tally) => (
        <Choice key={tally.emoji} tally={tally} onPicked={props.onPicked} />
      ))}
    </Row>
  );
}

function Choice({ tally, onPicked }: { tally: Tally; onPicked: () => void }): ReactElement {
  const styles = useStyles();
  const [mine, toggle] = useMyReaction(tally);
  return (
    <Touchable
      role="button"
      label={t.notes.reactions[tally.emoji]}
      testID="react"
      selected={mine}
      feedback="fade"
      style={[styles.centred, styles.choice, mine && styles.chosen]}
      onPress={() => {
        toggle();
        onPicked();
      }}
    >
      <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {tally.emoji}
      </Text>
    </Touchable>
  );
}

export function WhoReacted({ noteId }: { noteId: string }): ReactElement[] {
  return useTallies(noteId)
    .filter(isUsed)
    .map((tally) => <Names key={tally.emoji} {...tally} />);
}

function Names({ emoji, userIds }: Tally): ReactElement {
  return <Text variant="meta">{`${emoji} ${namesOf(usePeople(userIds))}`}</Text>;
}

const useStyles = makeStyles(({ colours, radius }) => ({
  // The targets are taller than the pills that show.
  tight: { marginVertical: -8 },
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  choice: { minWidth: 52, minHeight: 52, backgroundColor: colours.well },
  chosen: { backgroundColor: colours.primaryTint, borderWidth: 1, borderColor: colours.primary },
}));
