// Cards of item rows in one virtualised list. FlatList keeps a browser's rows in reading order for
// the keyboard and screen readers, which a list that recycles its rows does not.
import type { Day } from '@porchnote/core/model';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps, type ListRenderItemInfo } from 'react-native';

import type { Listed, ListedGroup } from '../../lib/listing/listed';
import { CardSlice, listPadding } from '../../ui';
import { ItemRow } from './ItemRow';

export interface JobSection extends ListedGroup {
  heading: ReactElement;
  /** The day that the heading names. */
  under?: Day;
  /** The heading is a category's, and is itself the top of the card. */
  underCategory?: boolean;
}

interface Line {
  section: JobSection;
  /** Without one, the line is the section's heading. */
  entry?: Listed;
}

/** What every long list of items has in common: about a screen drawn at first, and five kept. */
export const LONG_LIST = {
  initialNumToRender: 12,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [listPadding, { paddingTop: 0 }],
} satisfies Partial<FlatListProps<unknown>>;

function keyOf({ section, entry }: Line): string {
  return entry ? `${section.key}/${entry.item.id}/${entry.day}` : section.key;
}

function renderLine({ item: { section, entry } }: ListRenderItemInfo<Line>): ReactElement {
  if (!entry) return section.heading;
  const { key, jobs, under, underCategory } = section;
  return (
    <CardSlice
      first={!underCategory && entry === jobs[0]}
      last={entry === jobs[jobs.length - 1]}
      testID={`in-${key}`}
    >
      <ItemRow entry={entry} under={under} underCategory={underCategory} />
    </CardSlice>
  );
}

interface JobListProps {
  sections: readonly JobSection[];
  header?: ReactElement;
  footer?: ReactElement;
  testID: string;
}

export function JobList({ sections, header, footer, testID }: JobListProps): ReactElement {
  const list = useRef<FlatList<Line>>(null);
  useScrollToTop(list);
  const lines = useMemo(
    () =>
      sections.flatMap((section) => [
        { section },
        ...section.jobs.map((entry) => ({ section, entry })),
      ]),
    [sections],
  );
  return (
    <FlatList
      {...LONG_LIST}
      ref={list}
      testID={testID}
      data={lines}
      keyExtractor={keyOf}
      renderItem={renderLine}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
