/** Takes a whole HTML page. Closing the system's dialog without printing is no failure. */
export interface Printer {
  print(html: string): Promise<void>;
  /** Left out where the print dialog itself saves a PDF. */
  sharePdf?(html: string, title: string): Promise<void>;
  /** Deletes the file that `sharePdf` left in the cache, if any. */
  deleteSharedPdf?(): void;
}
