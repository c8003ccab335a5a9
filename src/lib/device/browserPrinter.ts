import type { Printer } from '../../ports/printer';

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
