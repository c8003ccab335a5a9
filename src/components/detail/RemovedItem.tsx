// Stands where an item was, and hands back whatever was being written on it.
import { seriesIdOf } from '@porchnote/core/ids';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useDraft, useSession, useSyncStatus } from '../../hooks';
import { draftKeys } from '../../hooks/useNoteEditing';
import { t } from '../../i18n';
import { ignore } from '../../lib/errors';
import { Button, Caption, Card, EmptyState, Loading, Text } from '../../ui';
import { copyText } from '../notes/copyText';

interface RemovedItemProps {
  itemId: string;
  /** The item's series, if it was on this page a moment ago. */
  lastSeries: string | null;
}

const words = t.items.removed;

export function RemovedItem({ itemId, lastSeries }: RemovedItemProps): ReactElement {
  const wasHere = lastSeries !== null;
  const series = lastSeries ?? seriesIdOf({ id: itemId, seriesId: null });
  const navigation = useNavigation();
  const session = useSession();
  const { online } = useSyncStatus();
  const [editedId] = useDraft(draftKeys.editing(series));
  const [asked, setAsked] = useState(wasHere);
  // A link from an e-mail can get here before the item does.
  useEffect(() => {
    if (asked) return;
    void session
      .syncNow()
      .catch(ignore)
      .then(() => setAsked(true));
  }, [asked, session]);
  if (!asked && online) return <Loading />;

  const sure = wasHere || online;
  const leave = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
  return (
    <>
      <EmptyState
        icon={sure ? 'text-box-remove-outline' : 'cloud-off-outline'}
        title={sure ? words.title : words.offlineTitle}
        text={sure ? words.text : words.offlineText}
        actions={[{ label: words.leave, testID: 'item-leave', onPress: leave }]}
        testID="item-removed"
      />
      <LeftDraft draftKey={draftKeys.note(series)} />
      <LeftDraft draftKey={draftKeys.edit(editedId)} />
    </>
  );
}

function LeftDraft({ draftKey }: { draftKey: string }): ReactElement | null {
  const [text] = useDraft(draftKey);
  if (!text.trim()) return null;
  return (
    <Card testID="left-draft">
      <Caption icon="pencil-outline">{words.draft}</Caption>
      <Text selectable>{text}</Text>
      <Button
        variant="tonal"
        icon="content-copy"
        label={t.sync.unsent.copy}
        testID="left-draft-copy"
        onPress={() => copyText(text)}
      />
    </Card>
  );
}
