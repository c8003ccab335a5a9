// The quiet facts at the foot of an item's page, and who completed it when.
import type { Item } from '@porchnote/core/model';
import { ascending } from '@porchnote/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember, useRow, useRows, useRowsShallow } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useReaders } from '../../hooks/useThread';
import { t } from '../../i18n';
import { describeDay, describeMoment } from '../../lib/format/dates';
import { nameOf, namesOf } from '../../lib/format/people';
import { folderTree } from '../../lib/views/filing';
import { completionsOf } from '../../lib/views/series';
import { space } from '../../theme';
import { Button, Column, Icon, iconNamed, Row, Text, type IconName } from '../../ui';
import { DoneBy } from './Summary';

const words = t.items.about;
const HISTORY = { atFirst: 3, step: 20 };

export function Details({ item }: { item: Item }): ReactElement {
  const here = useHere();
  const category = useRow('categories', item.categoryId);
  const folder = useRows(folderTree).find((node) => node.folder.id === item.folderId);
  const readers = useReaders([item.id]);
  const editor = nameOf(useMember(item.updatedBy));
  const rule = t.items.visibilities[item.visibility];
  const reminders = [...item.reminderOffsets].sort((a, b) => b - a).map(t.items.reminder);
  return (
    <Column gap="sm" testID="item-details" style={styles.details}>
      {category && (
        <Fact icon={iconNamed(category.icon)} name={words.category} value={category.name} />
      )}
      {folder && <Fact icon="folder-outline" name={words.folder} value={folder.path} />}
      <Fact
        icon={item.visibility === 'private' ? 'lock-outline' : 'eye-outline'}
        name={words.visibility}
        value={item.visibility === 'assignees' && readers.length > 1 ? namesOf(readers) : rule}
      />
      {reminders.length > 0 && (
        <Fact icon="bell-outline" name={words.reminders} value={reminders.join(' · ')} />
      )}
      <Fact
        icon="pencil-outline"
        name={words.edited}
        value={t.items.signed(editor, describeMoment(item.updatedAt, here))}
      />
      <History item={item} />
    </Column>
  );
}

function Fact({
  icon,
  name,
  value,
}: {
  icon: IconName;
  name: string;
  value: string;
}): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={17} tone="secondary" />
      <Text variant="meta">
        {`${name}: `}
        <Text variant="meta" tone="text">
          {value}
        </Text>
      </Text>
    </Row>
  );
}

function History({ item }: { item: Item }): ReactElement | null {
  const { today } = useHere();
  const [shown, setShown] = useState(HISTORY.atFirst);
  const completions = [...useRowsShallow((rows) => completionsOf(rows, item))].sort((a, b) =>
    ascending(b.day ?? '', a.day ?? ''),
  );
  if (completions.length === 0) return null;
  return (
    <Column gap="sm" align="flex-start" testID="item-history" style={styles.history}>
      <Text variant="meta" weight="bold" heading={2}>
        {words.history}
      </Text>
      {completions.slice(0, shown).map((occurrence) => (
        <View key={occurrence.id} style={styles.completion}>
          {occurrence.day !== null && (
            <Text variant="meta" tone="text">
              {describeDay(occurrence.day, today)}
            </Text>
          )}
          <DoneBy occurrence={occurrence} />
        </View>
      ))}
      {completions.length > shown && (
        <Button
          variant="text"
          label={words.moreHistory}
          testID="item-history-more"
          style={styles.more}
          onPress={() => setShown(shown + HISTORY.step)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: space.xl, paddingBottom: space.xxl, paddingHorizontal: space.xs },
  history: { paddingTop: space.sm },
  completion: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, maxWidth: '100%' },
  more: { marginLeft: -space.md },
});
