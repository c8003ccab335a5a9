import { once } from 'node:events';
import { createServer } from 'node:net';

/** `localhost` resolves to either loopback address, and macOS binds the wildcard separately. */
const PROBED_HOSTS = ['127.0.0.1', '::1', '0.0.0.0'];

async function isPortInUse(port: number): Promise<boolean> {
  for (const host of PROBED_HOSTS) {
    const probe = createServer().listen(port, host);
    try {
      await once(probe, 'listening');
      await once(probe.close(), 'close');
    } catch (error) {
      // Any other error means that `host` is unavailable, as on a machine without IPv6.
      if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    }
  }
  return false;
}

/** Returns the first free port at or above `firstPort`. */
export async function findFreePort(firstPort: number): Promise<number> {
  let port = firstPort;
  while (await isPortInUse(port)) port += 1;
  return port;
}
