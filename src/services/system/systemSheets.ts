export interface TextFile {
  fileName: string;
  mediaType: string;
  content: string;
}

/** Native screens that the app opens over itself. */
export interface SystemSheets {
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the print dialog, which can also save a PDF, for a self-contained HTML document. */
  printHtml(jobName: string, html: string): Promise<void>;
  showLicences(): void;
}
