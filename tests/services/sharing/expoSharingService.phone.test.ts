import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  ANDROID_DELETION_DELAY_MS,
  createExpoSharingService,
} from '@/services/sharing/expoSharingService';
import type { TextFile } from '@/services/sharing/sharingService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE: TextFile = {
  fileName: 'export.json',
  content: '"Müller"',
  mimeType: 'application/json',
};

function getSharedFile(fileName: string): File {
  return new File(new Directory(Paths.cache, 'shared'), fileName);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => jest.clearAllTimers());

it('writes the content before the share sheet opens', async () => {
  let sharedContent = '';
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedContent = new File(uri).textSync();
  });

  await createExpoSharingService().shareTextFile(TEXT_FILE);

  expect(sharedContent).toBe(TEXT_FILE.content);
});

it('keeps the file after the share sheet closes only on Android', async () => {
  await createExpoSharingService().shareTextFile(TEXT_FILE);

  expect(getSharedFile(TEXT_FILE.fileName).exists).toBe(Platform.OS === 'android');
});

it('deletes the file within the deletion delay', async () => {
  await createExpoSharingService().shareTextFile(TEXT_FILE);

  jest.advanceTimersByTime(ANDROID_DELETION_DELAY_MS);

  expect(getSharedFile(TEXT_FILE.fileName).exists).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

  await expect(createExpoSharingService().shareTextFile(TEXT_FILE)).rejects.toThrow('No activity');
  jest.advanceTimersByTime(ANDROID_DELETION_DELAY_MS);

  expect(getSharedFile(TEXT_FILE.fileName).exists).toBe(false);
});

it('deletes at launch the file of an interrupted share', () => {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
  void createExpoSharingService().shareTextFile(TEXT_FILE);

  createExpoSharingService();

  expect(getSharedFile(TEXT_FILE.fileName).exists).toBe(false);
});

it("leaves no copy of a PDF in the print module's output directory", async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await createExpoSharingService().sharePdf({ fileName: 'case.pdf', html: '<p>Case</p>' });

  expect(printedFile.exists).toBe(false);
});
