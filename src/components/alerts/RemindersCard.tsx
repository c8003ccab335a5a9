// On Today: offers reminders once there is something to be reminded of, or says that they are off.
import { useEffect, useState, type ReactElement } from 'react';

import { useRows, useSetting } from '../../hooks';
import { usePushPermission } from '../../hooks/usePushPermission';
import { PermissionCard } from './PermissionCard';

/** Stops looking once it has seen one: after each change, the list of all items is built anew. */
function useHasHadItems(): boolean {
  const [seen, setSeen] = useState(false);
  const has = useRows((rows) => seen || rows.all('items').length > 0);
  if (has && !seen) setSeen(true);
  return has;
}

export function RemindersCard(): ReactElement | null {
  const push = usePushPermission();
  const hasItems = useHasHadItems();
  const [dismissed, setDismissed] = useSetting<'ask' | 'off' | null>('remindersCardClosed', null);
  const isOn = push.permission === 'granted';
  // Should they be turned off again, that is worth saying again.
  useEffect(() => {
    if (isOn && dismissed) setDismissed(null);
  }, [isOn, dismissed, setDismissed]);

  const card = push.isOff ? 'off' : 'ask';
  if (!push.permission || isOn || dismissed === card || (card === 'ask' && !hasItems)) return null;
  return (
    <PermissionCard push={push} testID={`reminders-${card}`} onDismiss={() => setDismissed(card)} />
  );
}
