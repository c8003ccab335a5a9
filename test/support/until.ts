import { setTimeout } from 'node:timers/promises';

/** Waits for `look` to find something, and gives it. */
export async function until<T>(what: string, look: () => T | Promise<T>, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${what}.`);
    await setTimeout(10);
  }
}
