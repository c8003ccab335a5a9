import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PermissionCard } from '../../src/components/alerts/PermissionCard';
import { PrefsFields } from '../../src/components/alerts/PrefsFields';
import { SyncBanner } from '../../src/components/sync/SyncBanner';
import { errorMessage, useSession } from '../../src/hooks';
import { usePushPermission } from '../../src/hooks/usePushPermission';
import { t } from '../../src/i18n';
import { changedPrefs, formOf, prefsForm } from '../../src/lib/alerts/prefsForm';
import { EditorFrame, useLeaveGuard } from '../../src/ui';

export function NotificationsScreen(): ReactElement {
  const session = useSession();
  const push = usePushPermission();
  const [defaultValues] = useState(() => formOf(session.user.prefs));
  const form = useForm({ defaultValues, resolver: zodResolver(prefsForm) });
  const guard = useLeaveGuard(form.formState.isDirty);

  const save = form.handleSubmit(async (values) => {
    const prefs = changedPrefs(defaultValues, values);
    if (Object.keys(prefs).length > 0) {
      session.setUser(await session.backend.updateProfile({ prefs }));
    }
    guard.leave();
  });

  return (
    <EditorFrame
      title={t.sync.pages.Notifications}
      testID="notifications"
      banner={<SyncBanner />}
      guard={guard}
      onSave={save}
      explain={errorMessage}
    >
      {push.permission && <PermissionCard push={push} testID="this-device" />}
      <PrefsFields control={form.control} />
    </EditorFrame>
  );
}
