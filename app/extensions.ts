import type { StartExtension } from '../src/auth/extension';

/** What starts with every session, whichever screen is open. */
export const EXTENSIONS: readonly StartExtension[] = [];
