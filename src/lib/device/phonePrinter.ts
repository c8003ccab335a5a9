import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { t } from '../../i18n';
import type { Printer } from '../../ports/printer';

/** In points. iOS ignores the page's own margins. */
const margins = { top: 36, right: 36, bottom: 36, left: 36 };

// expo-print generates a random file name, which the recipient would see. The fixed name also
// limits the cache to one PDF.
function getSharedPdfFile(): File {
  return new File(Paths.cache, t.briefing.sheet.fileName);
}

export const phonePrinter: Printer = {
  print: (html) =>
    printAsync({ html, margins }).catch((error: { code?: string }) => {
      // How iOS says that its dialog was closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),

  async sharePdf(html, dialogTitle) {
    const { uri } = await printToFileAsync({ html, margins });
    const pdf = new File(uri);
    await pdf.move(getSharedPdfFile(), { overwrite: true });
    await shareAsync(pdf.uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteSharedPdf() {
    const pdf = getSharedPdfFile();
    if (pdf.exists) pdf.delete();
  },
};
