import { isManager } from '@porchnote/core/access';
import { useState, type ReactElement } from 'react';

import { NothingToEdit } from '../../src/components/editor/NothingToEdit';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { AddPicked } from '../../src/components/templates/AddPicked';
import { StageFilter } from '../../src/components/templates/StageFilter';
import { TemplateList } from '../../src/components/templates/TemplateList';
import { useMe, useRow, useRows } from '../../src/hooks';
import { useTemplatePicks } from '../../src/hooks/useTemplatePicks';
import { t } from '../../src/i18n';
import type { Stage } from '../../src/lib/editor/templates';
import { Button, Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

export function TemplatesScreen({ route, navigation }: ScreenProps<'Templates'>): ReactElement {
  const title = t.sync.pages.Templates;
  const me = useMe();
  const folderId = useRow('folders', route.params?.folderId)?.id;
  const { picked, clear } = useTemplatePicks();
  const [stage, setStage] = useState<Stage | null>(null);
  const isEmpty = useRows((rows) => rows.all('items').length === 0);
  const [isSettingUp] = useState(isEmpty);

  function moveOn(): void {
    clear();
    navigation.goBack();
  }

  function showAddedItems(): void {
    if (folderId) navigation.popTo('Folder', { folderId });
    else navigation.popTo('Tabs', { screen: 'Lists' });
  }

  if (!isManager(me)) return <NothingToEdit title={title} />;
  return (
    <Screen
      title={title}
      testID="templates"
      scroll={false}
      banner={<SyncBanner />}
      actions={
        isSettingUp && (
          <Button
            label={isEmpty || picked.length > 0 ? t.templates.skip : t.common.done}
            testID="templates-skip"
            variant="text"
            onPress={moveOn}
          />
        )
      }
      footer={picked.length > 0 && <AddPicked folderId={folderId} onAdded={showAddedItems} />}
    >
      <StageFilter value={stage} onChange={setStage} />
      <TemplateList stage={stage} presets={route.params} />
    </Screen>
  );
}
