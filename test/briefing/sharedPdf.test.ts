import { expect, test } from 'vitest';

import { startPdfCleanup } from '../../src/lib/briefing/pdfCleanup';
import { launch, parents } from '../sync/family';
import { realWorld } from '../sync/realWorld';

const world = realWorld();

async function launchWithSharedPdf(user) {
  user.client.stop();
  const app = await launch(user.device, [startPdfCleanup]);
  await app.client.ports.printer.sharePdf('<p>Peanuts</p>', 'Date night');
  expect(app.device.sharedPdf).toBe('<p>Peanuts</p>');
  return app;
}

test('signing out deletes the shared PDF', async () => {
  const { dan } = await parents(world);
  const app = await launchWithSharedPdf(dan);

  await app.client.signOut();

  expect(app.device.sharedPdf).toBeNull();
});

test('removal from the household deletes the shared PDF', async () => {
  const { maya, dan } = await parents(world);
  const app = await launchWithSharedPdf(dan);

  await maya.client.session.backend.removeMember(maya.home().id, dan.userId);
  await app.reconnect();

  await expect.poll(() => app.device.sharedPdf, { timeout: 15_000 }).toBeNull();
});
