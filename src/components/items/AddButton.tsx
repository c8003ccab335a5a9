import type { ReactElement } from 'react';

import { useAddMenu, type NewItemPlace } from '../../hooks/useAddMenu';
import { t } from '../../i18n';
import { Fab } from '../../ui';

export function AddButton({
  label = t.today.add.title,
  ...place
}: NewItemPlace & { label?: string }): ReactElement {
  return <Fab label={label} testID="add-item" onPress={useAddMenu(label, place)} />;
}
