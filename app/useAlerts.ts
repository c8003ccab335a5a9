// Joins the alerts to the screens: a tapped notification opens its page, and the alerts learn
// which page is open.
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Session } from '../src/auth/session';
import { useOptionalSession } from '../src/hooks';
import { t } from '../src/i18n';
import { startAlerts } from '../src/lib/alerts/alerts';
import type { Destination, LocalNotification } from '../src/ports/push';
import { showToast } from '../src/ui';
import { rootNavigation, type StackParams } from './routes';

function showing(): Destination | undefined {
  const { name, params } = rootNavigation.getCurrentRoute() ?? {};
  if (name !== 'Item' && name !== 'Briefing') return undefined;
  return { screen: name, params: params as StackParams['Item'] };
}

function open(session: Session, { opens, householdId }: LocalNotification): void {
  if (!session.replica(householdId)) return;
  if (opens.screen === 'Today') {
    rootNavigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    // An editor with unsaved changes blocks the pop, and its household must stay current.
    if (rootNavigation.getRootState()?.routes.length === 1) session.switchHousehold(householdId);
    return;
  }
  const page = showing();
  if (page?.screen === opens.screen && shallow(page.params, opens.params)) return;
  rootNavigation.dispatch(StackActions.push(opens.screen, opens.params));
}

/** `ready` once the signed-in screens can be navigated to. */
export function useAlerts(ready: boolean): void {
  const session = useOptionalSession();
  useEffect(() => {
    if (!session || !ready) return;
    const toast = (notification: LocalNotification): void =>
      showToast({
        text: notification.title,
        key: notification.id,
        sticky: notification.kind === 'urgent',
        actions: [{ label: t.alerts.open, onPress: () => open(session, notification) }],
      });
    const isVisible = (): boolean => AppState.currentState !== 'background';
    const stops = [
      session.extension(startAlerts).attach({ isVisible, showing, toast }),
      session.ports.push.onOpen((tapped) => open(session, tapped)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session, ready]);
}
