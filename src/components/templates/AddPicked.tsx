import { derivedId } from '@porchnote/core/ids';
import { useState, type ReactElement } from 'react';

import { useNewId, useReplica, useTrySend } from '../../hooks';
import { useHere } from '../../hooks/useHere';
import { useTemplatePicks } from '../../hooks/useTemplatePicks';
import { t } from '../../i18n';
import { creationChanges } from '../../lib/editor/changes';
import { templateForm, TEMPLATES } from '../../lib/editor/templates';
import { Button, Column, Row, showToast } from '../../ui';

interface AddPickedProps {
  folderId?: string;
  onAdded: () => void;
}

/** Adds every ticked template as an item with no date. */
export function AddPicked({ folderId, onAdded }: AddPickedProps): ReactElement {
  const { rows } = useReplica();
  const { zone } = useHere();
  const trySend = useTrySend();
  const { picked, clear, markAdded } = useTemplatePicks();
  // A second tap arrives at the same ids, and so adds nothing more.
  const [batchId] = useState(useNewId());
  const [busy, setBusy] = useState(false);
  const items = TEMPLATES.filter(({ id }) => picked.includes(id)).map((template) => ({
    template,
    id: derivedId('template', batchId, template.id),
  }));

  const undo = () =>
    trySend(items.map(({ id }) => ({ table: 'items', op: 'delete', payload: { id } })));

  async function add(): Promise<void> {
    setBusy(true);
    const categories = rows.all('categories');
    const added = await trySend(
      items.flatMap(({ id, template }) =>
        creationChanges(
          id,
          { ...templateForm(template, categories), folderId: folderId ?? null },
          zone,
        ),
      ),
    );
    setBusy(false);
    if (!added) return;
    markAdded(Object.fromEntries(items.map(({ id, template }) => [template.id, id])));
    showToast({
      key: batchId,
      text: t.templates.addedPicked(items.length),
      actions: [{ label: t.common.undo, onPress: undo }],
    });
    onAdded();
  }

  return (
    <Row>
      <Button label={t.templates.clear} testID="templates-clear" variant="text" onPress={clear} />
      <Column fill>
        <Button
          label={t.templates.addPicked(items.length)}
          testID="templates-add"
          loading={busy}
          onPress={add}
        />
      </Column>
    </Row>
  );
}
