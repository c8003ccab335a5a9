// Two taps: what it was, then "Add to the log". Entries are tagged notes in the event's thread.
import { canWorkOn } from '@porchnote/core/access';
import { LOG_KINDS, type LogKind } from '@porchnote/core/model';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMe } from '../../hooks';
import type { Briefed } from '../../hooks/useBriefing';
import { useHere } from '../../hooks/useHere';
import { t } from '../../i18n';
import { dayHasCome } from '../../lib/views/briefing';
import { LOG_ICONS } from '../../lib/views/logKinds';
import { space } from '../../theme';
import { CardButton, Icon, Row, Section, Text } from '../../ui';
import { LogSheet } from './LogSheet';

function LogKindButton({ kind, onPress }: { kind: LogKind; onPress: () => void }): ReactElement {
  const label = t.notes.logKinds[kind];
  const isIncident = kind === 'incident';
  return (
    <CardButton
      tone={isIncident ? 'alert' : 'plain'}
      label={t.briefing.log.add(label)}
      testID={`log-${kind}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={LOG_ICONS[kind]} size={22} tone={isIncident ? 'alert' : 'primary'} />
      <Text variant="row" tone={isIncident ? 'alert' : 'text'} centred style={styles.label}>
        {label}
      </Text>
    </CardButton>
  );
}

export function QuickLog({ job, info }: Briefed): ReactElement | null {
  const [openKind, setOpenKind] = useState<LogKind>();
  const me = useMe();
  const here = useHere();
  if (!canWorkOn(me, job.item) || !dayHasCome(job, here)) return null;
  return (
    <Section title={t.briefing.log.title} testID="quick-log">
      <Row wrap align="stretch">
        {LOG_KINDS.map((kind) => (
          <LogKindButton key={kind} kind={kind} onPress={() => setOpenKind(kind)} />
        ))}
      </Row>
      {openKind && (
        <LogSheet job={job} info={info} kind={openKind} onClose={() => setOpenKind(undefined)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The width of the longest label, so that the buttons grow equally.
  label: { minWidth: 68 },
  // Three columns, or fewer when a scaled label is wider than `minWidth`.
  button: {
    flexGrow: 1,
    minWidth: '31%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
  },
});
