import { isManager } from '@porchnote/core/access';
import type { ReactElement } from 'react';

import { CareUnavailable } from '../../src/components/care/CareUnavailable';
import { ContactEditor } from '../../src/components/care/ContactForm';
import { useMe, useRow } from '../../src/hooks';
import { useLastKnown } from '../../src/hooks/useLastKnown';
import { t } from '../../src/i18n';
import type { ScreenProps } from '../routes';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const id = route.params?.contactId;
  const contact = useLastKnown(useRow('careContacts', id));
  if (!isManager(useMe()) || contact?.id !== id)
    return <CareUnavailable title={t.sync.pages.ContactEditor} />;
  return <ContactEditor key={id} contact={contact} kind={route.params?.kind} />;
}
