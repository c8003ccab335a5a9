// One of the briefing's three texts, with its earlier versions and any edit made meanwhile.
import { LIMITS } from '@porchnote/core/limits';
import type { BriefingText } from '@porchnote/core/model';
import { partsOf } from '@porchnote/core/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRows } from '../../hooks';
import type { BriefingDraft } from '../../hooks/useBriefingDraft';
import { t } from '../../i18n';
import type { Job } from '../../lib/views/job';
import { Button, Column, Notice, Row, TextField } from '../../ui';

interface BriefingTextFieldProps {
  job: Job;
  draft: BriefingDraft;
  field: BriefingText;
}

export function BriefingTextField({
  job: { item },
  draft,
  field,
}: BriefingTextFieldProps): ReactElement {
  const words = t.care.editor;
  const navigation = useNavigation();
  const hasVersions = useRows((rows) =>
    partsOf(rows, item).some(({ id }) =>
      rows.find('textVersions', 'itemId', id).some((version) => version.field === field),
    ),
  );
  const theirs = draft.stored[field];
  const overtaken = theirs !== draft.values[field] && theirs !== draft.before[field];
  return (
    <Column gap="xs">
      <TextField
        label={words.texts[field]}
        value={draft.values[field]}
        onChangeText={(text) => draft.set({ [field]: text })}
        error={draft.errors[field]}
        limit={LIMITS.briefingText}
        placeholder={words.pasteHere}
        multiline
        testID={`briefing-${field}`}
      />
      {overtaken && (
        <Notice
          title={words.changedMeanwhile}
          text={theirs || words.nowEmpty}
          actions={[
            {
              label: words.useTheirs,
              testID: `use-theirs-${field}`,
              onPress: () => draft.revert(field),
            },
          ]}
          testID={`overtaken-${field}`}
        />
      )}
      {hasVersions && (
        <Row justify="flex-end">
          <Button
            variant="text"
            icon="history"
            label={words.versions}
            testID={`versions-${field}`}
            onPress={() => navigation.navigate('Versions', { itemId: item.id, field })}
          />
        </Row>
      )}
    </Column>
  );
}
