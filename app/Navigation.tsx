// Keeps the open screens in step with who is signed in and whether they have a household.
import { NavigationContainer, type DocumentTitleOptions } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { useOptionalSession, useOptionalUser } from '../src/hooks';
import { t } from '../src/i18n';
import { useNavigationTheme } from '../src/theme';
import { clearToasts, showToast } from '../src/ui';
import { linkingFor, screensFor } from './links';
import { RootStack } from './RootStack';
import { rootNavigation, type StackParams } from './routes';
import { useAlerts } from './useAlerts';
import { useDialogDismissal } from './useDialogDismissal';
import { usePhotoRecovery } from './usePhotoRecovery';

const LINKING = { signedIn: linkingFor(true), signedOut: linkingFor(false) };
const NEED_NO_HOUSEHOLD = ['AcceptInvite', 'Unsent'];
const PAGE_NAMES: Record<string, string> = t.sync.pages;

/** A screen can give a better title than its name with `navigation.setOptions({ title })`. */
const documentTitle: DocumentTitleOptions = {
  formatter: (options, route) =>
    [options?.title ?? PAGE_NAMES[route?.name ?? ''], t.common.appName].filter(Boolean).join(' · '),
};

function useSyncToasts(): void {
  const session = useOptionalSession();
  useEffect(() => {
    if (!session) return;
    const seeText = { label: t.sync.unsent.view, onPress: () => rootNavigation.navigate('Unsent') };
    const stop = session.notices.listen(({ text, keptText }) =>
      showToast({ text, key: text, actions: keptText ? [seeText] : undefined }),
    );
    return () => {
      stop();
      clearToasts();
    };
  }, [session]);
}

/** Someone with no household has Setup in place of the tabs. An open invitation stays on top. */
function fitToHouseholds(hasHousehold: boolean): void {
  const [first, ...rest] = rootNavigation.getRootState()?.routes ?? [];
  const home = hasHousehold ? 'Tabs' : 'Setup';
  const kept = rest.filter(({ name }) => !hasHousehold && NEED_NO_HOUSEHOLD.includes(name));
  if (first?.name === home && (hasHousehold || kept.length === rest.length)) return;
  const onTop = kept.map(({ key, name, params }) => ({ key, name, params }));
  rootNavigation.resetRoot({ routes: [{ name: home }, ...onTop] });
}

export function Navigation(): ReactElement {
  const user = useOptionalUser();
  // A new person stays on Sign in until they have given their name.
  const signedIn = !!user?.displayName;
  const hasHousehold = !!user?.households.length;
  const shown = useRef({ signedIn, next: '' });
  const [ready, setReady] = useState(false);
  useSyncToasts();

  const align = useCallback(() => {
    if (!rootNavigation.isReady()) return;
    if (shown.current.signedIn !== signedIn) {
      const { next } = shown.current;
      shown.current = { signedIn, next: '' };
      rootNavigation.resetRoot(screensFor(next, signedIn));
    } else if (signedIn) {
      fitToHouseholds(hasHousehold);
    } else {
      const signIn = rootNavigation.getRootState()?.routes.find(({ name }) => name === 'SignIn');
      shown.current.next = (signIn?.params as StackParams['SignIn'])?.next ?? '';
    }
  }, [signedIn, hasHousehold]);
  useEffect(align, [align]);
  useDialogDismissal(ready);
  useAlerts(ready && signedIn);
  usePhotoRecovery(ready && signedIn);

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={useNavigationTheme()}
      linking={signedIn ? LINKING.signedIn : LINKING.signedOut}
      documentTitle={documentTitle}
      onStateChange={align}
      onReady={() => {
        align();
        setReady(true);
        hideSplash();
      }}
    >
      <RootStack signedIn={signedIn} />
    </NavigationContainer>
  );
}
