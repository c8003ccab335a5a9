// After an incident is logged: whether the family has been told, and whom to call.
import { canSee, isManager } from '@porchnote/core/access';
import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';

import { useMe, useMembers, usePending } from '../../hooks';
import type { Briefed } from '../../hooks/useBriefing';
import { t } from '../../i18n';
import { findTextsWithNumbers } from '../../lib/briefing/dial';
import { namesOf } from '../../lib/format/people';
import { orderContacts } from '../../lib/views/briefing';
import { Notice, Text } from '../../ui';
import { ContactRow } from './ContactRow';
import { Written } from './parts';

export function IncidentSent({ job, info, noteId }: Briefed & { noteId: string }): ReactElement {
  const words = t.briefing.log;
  const me = useMe();
  const waiting = usePending(noteId);
  const told = useMembers().filter(
    (member) => isManager(member) && canSee(member, job.item) && member.userId !== me.userId,
  );
  const parents = info.contacts.filter(({ kind }) => kind === 'parent');
  const texts = parents.length > 0 ? [] : findTextsWithNumbers(info, getLocales()[0].regionCode);
  const contacts = parents.length > 0 ? parents : orderContacts(info.contacts);
  return (
    <>
      {told.length > 0 && (
        <Notice
          tone={waiting ? 'note' : 'tint'}
          icon={waiting ? 'clock-outline' : 'bell-ring-outline'}
          text={waiting ? words.notAlerted : words.alerted(namesOf(told))}
          testID="incident-status"
        />
      )}
      {contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
      <Written text={texts.join('\n\n')} />
      {contacts.length + texts.length === 0 && <Text tone="secondary">{words.noNumbers}</Text>}
    </>
  );
}
