// One passage under a search result. It opens where the passage stands.
import { BRIEFING_SECTIONS } from '@porchnote/core/model';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMember, useReplica, useRow } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { describeMoment } from '../../lib/format/dates';
import { nameOf } from '../../lib/format/people';
import { excerpt } from '../../lib/search/highlight';
import type { Passage } from '../../lib/search/passages';
import { jobsOf, linkTo, type Job } from '../../lib/views/job';
import { space } from '../../theme';
import { Text, Touchable } from '../../ui';
import { Marked } from '../items/Marked';

interface SearchQuoteProps {
  /** The job of the row above. */
  job: Job;
  passage: Passage;
  words: readonly string[];
}

export function SearchQuote({ job, passage, words }: SearchQuoteProps): ReactElement {
  const { source, itemId } = passage;
  const navigation = useNavigation();
  const { rows } = useReplica();
  const here = useHere();
  const note = useRow('notes', source === 'note' ? passage.rowId : null);
  const author = useMember(note?.authorId);
  const text = excerpt(passage.text, words);
  const origin = note
    ? t.lists.search.noteBy(nameOf(author), describeMoment(note.createdAt, here))
    : t.lists.search.sources[source];

  const open = (): void => {
    if (note) return navigation.navigate('Item', { ...linkTo(job), noteId: note.id });
    // After "all future", other dates of the series have texts of their own.
    const holder =
      itemId === job.item.id ? job : jobsOf(rows, job.item).find(({ item }) => item.id === itemId);
    const link = linkTo(holder ?? job);
    if (BRIEFING_SECTIONS.some((section) => section === source))
      navigation.navigate('Briefing', link);
    else navigation.navigate('Item', link);
  };

  return (
    <Touchable
      role="button"
      label={`${origin}: ${text}`}
      testID="search-quote"
      onPress={open}
      style={styles.quote}
    >
      <Text variant="meta">{origin}</Text>
      <Text>
        <Marked text={text} words={words} />
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // In line with the title of the row above.
  quote: { paddingLeft: 66, paddingRight: space.lg, paddingTop: space.xs, paddingBottom: 10 },
});
