import { isManager } from '@porchnote/core/access';
import type { ReactElement } from 'react';

import { CareUnavailable } from '../../src/components/care/CareUnavailable';
import { PersonEditor } from '../../src/components/care/PersonForm';
import { useMe, useRow } from '../../src/hooks';
import { useLastKnown } from '../../src/hooks/useLastKnown';
import { t } from '../../src/i18n';
import type { ScreenProps } from '../routes';

export function PersonEditorScreen({ route }: ScreenProps<'PersonEditor'>): ReactElement {
  const id = route.params?.personId;
  const person = useLastKnown(useRow('carePeople', id));
  if (!isManager(useMe()) || person?.id !== id)
    return <CareUnavailable title={t.sync.pages.PersonEditor} />;
  return <PersonEditor key={id} person={person} />;
}
