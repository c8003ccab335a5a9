// Lets a closed app on a phone hear of new reminders. The system decides when, and whether, it runs.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Client } from '../../auth/client';
import { ignore } from '../errors';

const TASK = 'porchnote.sync';
/** The shortest that either system allows. */
const EVERY_MINUTES = 15;

/** Must run as the bundle loads: the system starts the task without mounting any screen. */
export function syncInBackground(client: Pick<Client, 'started' | 'session'>): void {
  defineTask(TASK, async () => {
    try {
      await client.started;
      await client.session?.syncNow();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // Where the system refuses, the server e-mails the reminders that this phone never heard of.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(ignore);
}
