export interface TextFile {
  /** Includes the extension. The recipient sees it, so it holds no user text. */
  fileName: string;
  content: string;
  mimeType: 'application/json' | 'text/plain';
}

export interface PdfDocument {
  fileName: string;
  html: string;
}

/** Opens the system share sheet. Sharing resolves when it closes, also if the user cancelled. */
export interface SharingService {
  shareTextFile(file: TextFile): Promise<void>;
  /** Prints `html` to A4 pages on the device, without the network. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Removes the temporary copies of shared files from the cache. */
  deleteSharedFiles(): void;
}
