import { seriesIdOf } from '@porchnote/core/ids';
import type { Item } from '@porchnote/core/model';
import type { ReactElement } from 'react';

import { useDraft } from '../../hooks';
import { draftKeys } from '../../hooks/useNoteEditing';
import { t } from '../../i18n';
import { MAX_FONT_SCALE } from '../../theme';
import { Button, Caption } from '../../ui';
import { copyText } from './copyText';

/** Replaces the composer for a viewer. A draft from before they were unassigned can be copied. */
export function ReadOnlyNotice({ item }: { item: Item }): ReactElement {
  const [draft] = useDraft(draftKeys.note(seriesIdOf(item)));
  return (
    <>
      <Caption icon="eye-outline" maxFontSizeMultiplier={MAX_FONT_SCALE} testID="note-read-only">
        {t.notes.composer.readOnly}
      </Caption>
      {draft.trim() !== '' && (
        <Button
          variant="tonal"
          icon="content-copy"
          label={t.notes.composer.copyDraft}
          testID="note-copy-draft"
          onPress={() => copyText(draft)}
        />
      )}
    </>
  );
}
