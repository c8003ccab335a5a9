// State that is kept on this device for this person, through restarts.
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { t } from '../i18n';
import type { UnsentText } from '../lib/sync/context';
import { showToast } from '../ui';
import { showFailure } from './useSend';
import { useSession } from './useSession';

/** Text that is still being written. Setting it to '' removes it. */
export function useDraft(key: string): [string, (text: string) => void] {
  const { drafts } = useSession();
  const write = useCallback(
    (text: string) => {
      drafts.set(key, text || undefined).catch(() => showToast({ text: t.sync.errors.draft }));
    },
    [drafts, key],
  );
  return [useStore(drafts.store, (all) => all[key] ?? ''), write];
}

/** A small JSON value, such as a chosen filter or a dismissed card. */
export function useSetting<V>(key: string, initial: V): [V, (value: V) => void] {
  const { settings } = useSession();
  const write = useCallback(
    (value: V) => void settings.set(key, value).catch(showFailure),
    [settings, key],
  );
  const stored = useStore(settings.store, (all) => all[key]);
  return [stored === undefined ? initial : (stored as V), write];
}

/** The texts that couldn't be sent, by the id of their op. */
export function useUnsent(): Record<string, UnsentText> {
  return useStore(useSession().unsent.store);
}
