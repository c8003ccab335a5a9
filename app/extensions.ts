import type { StartExtension } from '../src/auth/extension';
import { startAlerts } from '../src/lib/alerts/alerts';
import { startPdfCleanup } from '../src/lib/briefing/pdfCleanup';
import { startPhotos } from '../src/lib/photos/photos';

/** What starts with every session, whichever screen is open. */
export const EXTENSIONS: readonly StartExtension[] = [startAlerts, startPhotos, startPdfCleanup];
