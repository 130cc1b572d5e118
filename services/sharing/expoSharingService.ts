import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharingService } from './sharingService';

const UTI_BY_MIME_TYPE = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/plain': 'public.plain-text',
} as const;

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
/** iOS ignores the margins in the document's `@page` rule. Android ignores this option. */
const IOS_MARGINS_IN_POINTS = { top: 50, right: 50, bottom: 50, left: 50 };
/** Android closes the share sheet before the receiving app has read the file. */
export const ANDROID_DELETION_DELAY_MS = 120_000;

export function createExpoSharingService(): SharingService {
  const outputDirectory = new Directory(Paths.cache, 'shared');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteSharedFiles(): void {
    clearTimeout(deletionTimer);
    try {
      if (outputDirectory.exists) outputDirectory.delete();
    } catch {
      // The deletion runs again at the next launch and before the next share.
    }
  }

  async function shareFile(
    fileName: string,
    mimeType: keyof typeof UTI_BY_MIME_TYPE,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    deleteSharedFiles();
    outputDirectory.create({ idempotent: true });
    const file = new File(outputDirectory, fileName);
    try {
      await writeFile(file);
      await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
    } finally {
      if (Platform.OS === 'android') {
        deletionTimer = setTimeout(deleteSharedFiles, ANDROID_DELETION_DELAY_MS);
      } else {
        deleteSharedFiles();
      }
    }
  }

  // The process may have ended during an earlier share.
  deleteSharedFiles();

  return {
    deleteSharedFiles,
    shareTextFile: ({ fileName, content, mimeType }) =>
      shareFile(fileName, mimeType, (file) => file.write(content)),
    sharePdf: ({ fileName, html }) =>
      shareFile(fileName, 'application/pdf', async (file) => {
        const { uri } = await printToFileAsync({
          html,
          ...A4_SIZE_IN_POINTS,
          margins: IOS_MARGINS_IN_POINTS,
        });
        await new File(uri).move(file);
      }),
  };
}
