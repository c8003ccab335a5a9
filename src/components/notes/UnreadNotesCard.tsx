// Today's card of what people wrote that I haven't seen. A tap opens the thread at that note.
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMe, useMember } from '../../hooks';
import { useUnreadThreads } from '../../hooks/useUnreadThreads';
import { t } from '../../i18n';
import { previewOf } from '../../lib/format/notes';
import { nameOf } from '../../lib/format/people';
import type { UnreadThread } from '../../lib/views/unread';
import { space } from '../../theme';
import { Badge, Button, Caption, Card, Column, Icon, Row, Text, Touchable } from '../../ui';
import { MemberAvatar } from '../members/MemberAvatar';

const AT_FIRST = 3;
const STEP = 10;

export const UnreadNotesCard = memo(function UnreadNotesCard(): ReactElement | null {
  const threads = useUnreadThreads();
  const [shown, setShown] = useState(AT_FIRST);
  if (threads.length === 0) return null;
  return (
    <Card tone="note" testID="unread-notes" style={styles.card}>
      <View style={styles.inset}>
        <Caption icon="message-text-outline" tone="note" weight="bold" heading={2}>
          {t.notes.unread(threads.reduce((sum, { count }) => sum + count, 0))}
        </Caption>
      </View>
      {threads.slice(0, shown).map((thread) => (
        <ThreadRow key={thread.item.id} {...thread} />
      ))}
      {threads.length > shown && (
        <Button
          variant="text"
          tone="note"
          label={t.notes.moreItems(Math.min(STEP, threads.length - shown))}
          testID="unread-more"
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Card>
  );
});

function ThreadRow({ item, lead, count }: UnreadThread): ReactElement {
  const navigation = useNavigation();
  const author = nameOf(useMember(lead.authorId));
  const mentionsMe = lead.mentionIds.includes(useMe().userId);
  const where = mentionsMe ? t.notes.mentionedYouOn(item.title) : t.notes.on(item.title);
  const preview = previewOf(lead);
  return (
    <Touchable
      role="button"
      label={`${author} ${where}: ${preview}. ${t.notes.unread(count)}`}
      testID="unread-thread"
      style={[styles.inset, styles.row]}
      onPress={() =>
        navigation.navigate('Item', {
          itemId: item.id,
          day: lead.day ?? undefined,
          noteId: lead.id,
        })
      }
    >
      <Row align="flex-start">
        <MemberAvatar userId={lead.authorId} />
        <Column fill gap="none">
          <Text variant="meta" numberOfLines={4}>
            <Text variant="row">{author}</Text> {where}
          </Text>
          <Text numberOfLines={2} tone={lead.logKind === 'incident' ? 'alert' : 'text'}>
            {preview}
          </Text>
        </Column>
        {count > 1 && <Badge text={count} />}
        <Icon name="chevron-right" tone="secondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingBottom: 6, gap: 0, overflow: 'hidden' },
  inset: { paddingHorizontal: space.lg },
  row: { paddingVertical: space.sm },
});
