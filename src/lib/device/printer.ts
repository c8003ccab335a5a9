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

const FRAME_ID = 'printed-sheet';

/** In a browser expo-print prints the app itself, so the page goes into a frame of its own. */
export const browserPrinter: Printer = {
  async print(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
    // Mobile browsers still read the frame after print() returns, so it stays until the next touch.
    document.addEventListener('pointerdown', () => frame.remove(), { once: true });
  },
};
