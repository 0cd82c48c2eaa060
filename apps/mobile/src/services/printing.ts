/** A document declares this margin in `@page`, which Android applies. iOS needs it as an option. */
export const PAGE_MARGIN_MM = 12;

export interface PrintDocument {
  /** Includes the `.pdf` extension. */
  fileName: string;
  /** A complete document, with its images and fonts inline. */
  html: string;
}

export interface Printing {
  /** Renders `document` as an A4 PDF and opens the share sheet, which also offers printing. */
  sharePdf(document: PrintDocument): Promise<void>;
}
