import { LIMITS } from '@porchnote/core/limits';
import type { ReactElement } from 'react';

import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import { Chip, Row, TextField } from '../../ui';

export function AddressPicker({ draft }: { draft: BriefingDraft }): ReactElement {
  const words = t.care.home;
  const { withAddress, address } = draft.values;
  return (
    <>
      <Row>
        <Chip
          add={!withAddress}
          selected={withAddress}
          label={words.include}
          testID="pick-address"
          onPress={() => draft.set({ withAddress: !withAddress })}
        />
      </Row>
      {(withAddress || address !== draft.stored.address) && (
        <TextField
          label={words.address}
          hint={words.hint}
          value={address}
          onChangeText={(text) => draft.set({ address: text })}
          error={draft.errors.address}
          limit={LIMITS.address}
          autoComplete="street-address"
          multiline
          testID="briefing-address"
        />
      )}
    </>
  );
}
