import { KINDS } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useMembers, useRows } from '../../hooks';
import { t } from '../../i18n';
import { nameOf } from '../../lib/format/people';
import { NONE, STATUSES, type Filters } from '../../lib/listing/filed';
import { sortedCategories } from '../../lib/views/filing';
import { Chip, ChipRow, choose, type ChoiceOption } from '../../ui';

const ANY = 'any';

interface FilterBarProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

interface FilterChipProps<Name extends keyof Filters> extends FilterBarProps {
  name: Name;
  options: readonly ChoiceOption<NonNullable<Filters[Name]>>[];
}

function FilterChip<Name extends keyof Filters>({
  name,
  options,
  filters,
  onChange,
}: FilterChipProps<Name>): ReactElement {
  const words = t.lists.filters;
  const current = options.find(({ key }) => key === filters[name]);
  const pick = async (): Promise<void> => {
    const all: ChoiceOption[] = [{ key: ANY, label: words.any[name] }, ...options];
    const key = await choose({
      title: words.names[name],
      options: all.map((option) => ({
        ...option,
        selected: option.key === (filters[name] ?? ANY),
      })),
    });
    if (key) onChange({ ...filters, [name]: key === ANY ? undefined : key });
  };
  return (
    <Chip
      menu
      label={current?.label ?? words.names[name]}
      spokenLabel={words.spoken(words.names[name], current?.label ?? words.any[name])}
      selected={filters[name] !== undefined}
      testID={`filter-${name}`}
      onPress={pick}
    />
  );
}

export function FilterBar(props: FilterBarProps): ReactElement {
  const words = t.lists.filters;
  const categories = useRows(sortedCategories).map(({ id, name }) => ({ key: id, label: name }));
  const people = useMembers().map((member) => ({ key: member.userId, label: nameOf(member) }));
  return (
    <ChipRow scroll label={words.label}>
      <FilterChip
        {...props}
        name="category"
        options={[...categories, { key: NONE, label: t.lists.noCategory }]}
      />
      <FilterChip
        {...props}
        name="kind"
        options={KINDS.map((key) => ({ key, label: t.items.kinds[key] }))}
      />
      <FilterChip
        {...props}
        name="assignee"
        options={[...people, { key: NONE, label: words.nobody }]}
      />
      <FilterChip
        {...props}
        name="status"
        options={STATUSES.map((key) => ({ key, label: words.statuses[key] }))}
      />
    </ChipRow>
  );
}
