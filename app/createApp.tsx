import { RULES } from '@porchnote/core/ops/apply';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createClient, type Client } from '../src/auth/client';
import { ClientProvider } from '../src/hooks';
import type { Ports } from '../src/ports';
import { UiProvider } from '../src/ui';
import { EXTENSIONS } from './extensions';
import { ErrorBoundary } from './Failures';
import { Navigation } from './Navigation';

/** Long enough for the first screen to be drawn. */
const PRELOAD_DELAY_MS = 300;

/** Reading `RULES` evaluates the op modules and their schemas, which would delay the first tap. */
function scheduleRulePreload(): () => void {
  const timer = setTimeout(() => RULES, PRELOAD_DELAY_MS);
  return () => clearTimeout(timer);
}

/** The client starts here and not on mount, so the disk is read while React and the fonts load. */
export function createApp(ports: Ports, onClient?: (client: Client) => void): ComponentType {
  // The page's content security policy forbids the code that zod would otherwise generate.
  z.config({ jitless: true });
  void preventAutoHideAsync();
  const client = createClient(ports, EXTENSIONS);
  onClient?.(client);

  return function App() {
    const started = useStore(client.store, (state) => state.started);
    useEffect(() => (started ? scheduleRulePreload() : undefined), [started]);
    return (
      <ClientProvider client={client}>
        <UiProvider>
          <ErrorBoundary>{started && <Navigation />}</ErrorBoundary>
        </UiProvider>
      </ClientProvider>
    );
  };
}
