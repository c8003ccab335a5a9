// A time zone as a row, which opens the searchable list of them all.
import { isTimeZone } from '@porchnote/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useNow } from '../../hooks';
import { t } from '../../i18n';
import { formatTime } from '../../lib/format/dates';
import { findZones, zoneOf, type Zone } from '../../lib/timeZones';
import { space } from '../../theme';
import { EmptyState, ListRow, SearchField, Sheet } from '../../ui';

const words = t.settings.zone;

interface ZoneSheetProps {
  current: Zone;
  onPick: (zone: Zone) => void;
  onClose: () => void;
}

function ZoneSheet({ current, onPick, onClose }: ZoneSheetProps): ReactElement {
  const now = useNow();
  const [query, setQuery] = useState('');
  const zones = useMemo(() => {
    const found = findZones(query);
    return query.trim() ? found : [current, ...found.filter(({ city }) => city !== current.city)];
  }, [query, current]);

  return (
    <Sheet title={words.label} onClose={onClose} testID="zones" rows scroll={false}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField
          autoFocus
          label={words.search}
          value={query}
          onChangeText={setQuery}
          testID="zones-search"
        />
      </View>
      <FlatList
        // New results start at their top.
        key={query}
        role="radiogroup"
        aria-label={words.label}
        data={zones}
        windowSize={5}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="earth" title={words.noMatchTitle} text={words.noMatchText} />
        }
        renderItem={({ item: zone }) => (
          <ListRow
            role="radio"
            selected={zone.city === current.city}
            // An older phone may not know the newest zones.
            disabled={!isTimeZone(zone.id)}
            title={zone.city}
            meta={zone.about.join(' • ')}
            value={isTimeZone(zone.id) ? formatTime(now, zone.id) : undefined}
            testID={`zone-${zone.id}`}
            onPress={() => onPick(zone)}
          />
        )}
      />
    </Sheet>
  );
}

interface ZoneRowProps {
  value: string;
  /** Without it the row only shows the zone. The list stays open until it has resolved. */
  onChange?: (zone: Zone) => Promise<void> | void;
  testID: string;
}

export function ZoneRow({ value, onChange, testID }: ZoneRowProps): ReactElement {
  const now = useNow();
  const [open, setOpen] = useState(false);
  const current = useMemo(() => zoneOf(value), [value]);
  const pick = async (zone: Zone): Promise<void> => {
    if (zone.city !== current.city) await onChange?.(zone);
    setOpen(false);
  };
  return (
    <>
      <ListRow
        icon="earth"
        title={words.label}
        meta={words.now(current.city, formatTime(now, value))}
        chevron={!!onChange}
        testID={testID}
        onPress={onChange && (() => setOpen(true))}
      />
      {open && <ZoneSheet current={current} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
