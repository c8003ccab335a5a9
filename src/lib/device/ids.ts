import { derivedId } from '@porchnote/core/ids';
import { getRandomValues } from 'expo-crypto';

/** A random UUID. Browsers offer `randomUUID` itself only to pages served over HTTPS. */
export function newId(): string {
  return derivedId(...getRandomValues(new Uint8Array(16)));
}
