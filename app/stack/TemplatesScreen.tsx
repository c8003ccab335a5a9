import { isManager } from '@porchnote/core/access';
import { useState, type ReactElement } from 'react';

import { NothingToEdit } from '../../src/components/editor/NothingToEdit';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { AddPicked } from '../../src/components/templates/AddPicked';
import { StageFilter } from '../../src/components/templates/StageFilter';
import { TemplateList } from '../../src/components/templates/TemplateList';
import { useMe, useRows } from '../../src/hooks';
import { useTemplatePicks } from '../../src/hooks/useTemplatePicks';
import { t } from '../../src/i18n';
import type { Stage } from '../../src/lib/editor/templates';
import { Button, Screen } from '../../src/ui';
import type { ScreenProps } from '../routes';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const title = t.sync.pages.Templates;
  const me = useMe();
  const { picked, clear } = useTemplatePicks();
  const [stage, setStage] = useState<Stage | null>(null);
  const isEmpty = useRows((rows) => rows.all('items').length === 0);
  const [isSettingUp] = useState(isEmpty);

  function moveOn(): void {
    clear();
    navigation.goBack();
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
      footer={
        picked.length > 0 && (
          <AddPicked onAdded={() => navigation.popTo('Tabs', { screen: 'Lists' })} />
        )
      }
    >
      <StageFilter value={stage} onChange={setStage} />
      <TemplateList stage={stage} />
    </Screen>
  );
}
