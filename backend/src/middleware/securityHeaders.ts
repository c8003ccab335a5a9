import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";

export function securityHeaders(publicUrl: string): MiddlewareHandler {
  const { origin, protocol } = new URL(publicUrl);
  return secureHeaders({
    // An invite's address is its secret.
    referrerPolicy: 'no-referrer',
    strictTransportSecurity: protocol === 'https:' && 'max-age=31536000',
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      scriptSrc: [SELF],
      // react-native-web writes its styles into the page, and so does the printed briefing.
      styleSrc: [SELF, "'unsafe-inline'"],
      // Photos are picked, resized and shown as blob: and data: addresses.
      imgSrc: [SELF, 'blob:', 'data:'],
      fontSrc: [SELF, 'data:'],
      // Older Safari doesn't count a WebSocket as 'self'.
      connectSrc: [SELF, 'blob:', 'data:', origin.replace(/^http/, 'ws')],
      frameSrc: [SELF, 'blob:'],
      frameAncestors: [SELF],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
    },
  });
}
