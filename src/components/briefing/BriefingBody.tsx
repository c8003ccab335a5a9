import type { BriefingSection } from '@porchnote/core/model';
import type { ReactElement, ReactNode } from 'react';

import { useMyReading, type Briefed } from '../../hooks/useBriefing';
import { ContactsSection } from './ContactsSection';
import { EmergencyCard } from './EmergencyCard';
import type { SectionProps } from './parts';
import { PeopleSection } from './PeopleSection';
import { RoutineSection } from './RoutineSection';

/** All that "Got it" confirms. Notices go under the emergency card, which nothing may push down. */
export function BriefingBody({
  notices,
  ...briefed
}: Briefed & { notices?: ReactNode }): ReactElement {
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
      <RoutineSection {...of('routines')} />
    </>
  );
}
