import { zodResolver } from '@hookform/resolvers/zod';
import { displayName } from '@porchnote/core/api';
import { LIMITS } from '@porchnote/core/limits';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { INPUTS } from '../../src/components/entry/inputs';
import { PortraitField, type PortraitChoice } from '../../src/components/settings/PortraitField';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { errorMessage, useMe, useSession, useUser } from '../../src/hooks';
import { useSetProfilePhoto } from '../../src/hooks/usePhotos';
import { t } from '../../src/i18n';
import { Card, EditorFrame, FormField, Text, useLeaveGuard } from '../../src/ui';

const words = t.settings.profile;
const profile = z.object({ displayName });

export function ProfileScreen(): ReactElement {
  const session = useSession();
  const user = useUser();
  const { colour } = useMe();
  const setProfilePhoto = useSetProfilePhoto();
  const [portrait, setPortrait] = useState<PortraitChoice>();
  const form = useForm({
    resolver: zodResolver(profile),
    defaultValues: { displayName: user.displayName },
  });
  const renamed = form.formState.isDirty;
  const guard = useLeaveGuard(renamed || portrait !== undefined);
  const save = form.handleSubmit(async (request) => {
    if (portrait !== undefined) await setProfilePhoto(portrait);
    setPortrait(undefined);
    if (renamed) session.setUser(await session.backend.updateProfile(request));
    guard.leave();
  });

  return (
    <EditorFrame
      title={t.sync.pages.Profile}
      testID="profile"
      banner={<SyncBanner />}
      guard={guard}
      onSave={save}
      explain={errorMessage}
    >
      <Card>
        <PortraitField
          name={user.displayName}
          colourIndex={colour}
          value={portrait}
          onChange={setPortrait}
        />
        <FormField
          {...INPUTS.name}
          enterKeyHint="done"
          control={form.control}
          name="displayName"
          label={words.name}
          hint={words.nameHint}
          limit={LIMITS.name}
          testID="profile-name"
        />
      </Card>
      <Text variant="meta" centred>
        {t.entry.signedInAs(user.email)}
      </Text>
    </EditorFrame>
  );
}
