import type { StartExtension } from '../src/auth/extension';
import { startPhotos } from '../src/lib/photos/photos';

/** What starts with every session, whichever screen is open. */
export const EXTENSIONS: readonly StartExtension[] = [startPhotos];
