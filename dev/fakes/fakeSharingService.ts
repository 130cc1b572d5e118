import type { PdfDocument, SharingService, TextFile } from '@/services/sharing/sharingService';

export interface FakeSharingService extends SharingService {
  readonly sharedTextFiles: TextFile[];
  readonly sharedPdfs: PdfDocument[];
  setFailing(isFailing: boolean): void;
}

/** `onShare` lets the preview offer the file as a download. A PDF arrives as its HTML source. */
export function createFakeSharingService(
  onShare?: (fileName: string, content: string) => void,
): FakeSharingService {
  const sharedTextFiles: TextFile[] = [];
  const sharedPdfs: PdfDocument[] = [];
  let shouldFail = false;

  function shareFile(fileName: string, content: string): void {
    if (shouldFail) throw new Error(`Simulated failure to write ${fileName}`);
    onShare?.(fileName, content);
  }

  return {
    sharedTextFiles,
    sharedPdfs,
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    async shareTextFile(file) {
      shareFile(file.fileName, file.content);
      sharedTextFiles.push(file);
    },
    async sharePdf(document) {
      shareFile(`${document.fileName}.html`, document.html);
      sharedPdfs.push(document);
    },
    deleteSharedFiles() {
      sharedTextFiles.length = 0;
      sharedPdfs.length = 0;
    },
  };
}
