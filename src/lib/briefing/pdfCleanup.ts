// Deletes the cached PDF of a shared briefing when the user's access ends. It cannot be deleted
// right after sharing, because the receiving app may read it later.
import type { StartExtension } from '../../auth/extension';

export const startPdfCleanup: StartExtension = ({ ports }) => {
  const deleteSharedPdf = async (): Promise<void> => ports.printer.deleteSharedPdf?.();
  return { wipe: deleteSharedPdf, forgetHousehold: deleteSharedPdf };
};
