// A long text as it stands and as it stood. Restoring is an edit, so it loses nothing either.
import type { Item, TextVersion } from '@porchnote/core/model';
import type { Change } from '@porchnote/core/ops/apply';
import type { ReactElement } from 'react';

import { useMember, useRow, useRowsShallow, useSyncStatus, useTrySend } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeMoment } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import { versionsOf } from '../../lib/views/versions';
import { Badge, Button, Card, EmptyState, Loading, Row, Section, showToast, Text } from '../../ui';
import { LinkedText } from '../notes/LinkedText';

type Field = TextVersion['field'];

const words = t.items.versions;

function rewrite(itemId: string, field: Field, text: string, before: string): Change {
  const patch = { [field]: text, before: { [field]: before } };
  return field === 'description'
    ? { table: 'items', op: 'update', payload: { id: itemId, ...patch } }
    : { table: 'caregiverInfo', op: 'update', payload: { itemId, ...patch } };
}

export function Versions({ item, field }: { item: Item; field: Field }): ReactElement {
  const trySend = useTrySend();
  const { lateLoaded } = useSyncStatus();
  const info = useRow('caregiverInfo', item.id);
  const versions = useRowsShallow((rows) => versionsOf(rows, item, field));
  const current = field === 'description' ? item.description : (info?.[field] ?? '');
  const lastEdit = (field === 'description' ? item : info)?.edits[field];

  async function restore(text: string): Promise<void> {
    if (!(await trySend(rewrite(item.id, field, text, current)))) return;
    const undo = (): void => void trySend(rewrite(item.id, field, current, text));
    const actions = [{ label: t.common.undo, onPress: undo }];
    showToast({ key: 'restored', text: words.restored, actions });
  }

  return (
    <>
      <Text tone="secondary">{`${item.title} · ${words.fields[field]}`}</Text>
      <Section title={words.now}>
        <Card tone="note" testID="version-current">
          {lastEdit && <Signature userId={lastEdit.by} at={lastEdit.at} />}
          {current ? <LinkedText text={current} /> : <Text tone="secondary">{words.blank}</Text>}
        </Card>
      </Section>
      {versions.length > 0 && (
        <Section title={words.earlier}>
          {versions.map(({ id, text, authorId, writtenAt, conflict }) => (
            <Card key={id} testID="version">
              <Row wrap justify="space-between">
                <Signature userId={authorId} at={writtenAt} />
                {conflict && <Badge text={words.clashed} />}
              </Row>
              <LinkedText text={text} />
              {text !== current && (
                <Button
                  variant="tonal"
                  icon="restore"
                  label={words.restore}
                  testID="version-restore"
                  onPress={() => restore(text)}
                />
              )}
            </Card>
          ))}
        </Section>
      )}
      {!lateLoaded && <Loading />}
      {lateLoaded && versions.length === 0 && (
        <EmptyState icon="history" title={words.emptyTitle} text={words.emptyText} />
      )}
    </>
  );
}

function Signature({ userId, at }: { userId: string; at: string }): ReactElement {
  const name = nameOf(useMember(userId));
  return <Text variant="meta">{t.items.signed(name, describeMoment(at, useHere()))}</Text>;
}
