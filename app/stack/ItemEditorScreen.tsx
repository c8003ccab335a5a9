import { useEffect, type ReactElement } from 'react';

import { ItemEditor } from '../../src/components/editor/ItemEditor';
import { NothingToEdit } from '../../src/components/editor/NothingToEdit';
import { useOpened } from '../../src/components/editor/useOpened';
import { useTemplatePicks } from '../../src/hooks/useTemplatePicks';
import { t } from '../../src/i18n';
import type { JobLink } from '../../src/lib/views/job';
import type { ScreenProps } from '../routes';

export function ItemEditorScreen({ route, navigation }: ScreenProps<'ItemEditor'>): ReactElement {
  const { itemId, templateId } = route.params ?? {};
  const opened = useOpened(route.params ?? {});
  const { markAdded } = useTemplatePicks();

  useEffect(() => {
    if (!itemId) navigation.setOptions({ title: t.editor.newTitle(t.sync.pages.Item) });
  }, [navigation, itemId]);

  function showItem(link: JobLink): void {
    if (templateId) markAdded({ [templateId]: link.itemId });
    const { routes, index } = navigation.getState();
    const below = routes[index - 1]?.name;
    if (below === 'Item' && itemId) navigation.popTo('Item', link);
    // A half-written briefing sent the person here to give its event a date.
    else if (below === 'BriefingEditor' && itemId === link.itemId) navigation.goBack();
    else navigation.replace('Item', link);
  }

  return opened ? (
    <ItemEditor opened={opened} onSaved={showItem} />
  ) : (
    <NothingToEdit title={t.sync.pages.ItemEditor} />
  );
}
