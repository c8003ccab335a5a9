import type { BriefingSection } from '@porchnote/core/model';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMyReading, type Briefed } from '../../hooks/useBriefing';
import { space } from '../../theme';
import { ContactsSection } from './ContactsSection';
import { EmergencyCard } from './EmergencyCard';
import type { SectionProps } from './parts';
import { PeopleSection } from './PeopleSection';
import { RoutineSection } from './RoutineSection';

interface BriefingBodyProps extends Briefed {
  /** They go under the emergency card, which nothing may push down. */
  notices?: ReactNode;
  beforeRoutine?: ReactNode;
  /** Marks where the routine begins. */
  routineRef?: Ref<View>;
}

/** All that "Got it" confirms. */
export function BriefingBody({
  notices,
  beforeRoutine,
  routineRef,
  ...briefed
}: BriefingBodyProps): ReactElement {
  const { changed } = useMyReading(briefed);
  const of = (section: BriefingSection): SectionProps => ({
    ...briefed,
    changed: changed.includes(section),
  });
  return (
    <>
      <EmergencyCard {...of('emergency')} />
      {notices}
      <ContactsSection {...of('contacts')} />
      <PeopleSection {...of('people')} />
      {beforeRoutine}
      <View ref={routineRef} collapsable={false} style={styles.mark} />
      <RoutineSection {...of('routines')} />
    </>
  );
}

const styles = StyleSheet.create({ mark: { marginBottom: -space.md } });
