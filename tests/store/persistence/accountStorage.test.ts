import { createFakeStorageService } from '@/dev/fakes/fakeStorageService';
import { createAccountStorage, MAX_CHUNK_LENGTH } from '@/store/persistence/accountStorage';
import { TEST_UID } from '@/tests/support/testDefaults';

const KEY = 'records/diaryEntries/2027-03';
const twoChunkValue = JSON.stringify('a'.repeat(MAX_CHUNK_LENGTH));

async function writeInitialValue(value: string) {
  const storage = createFakeStorageService();
  const accountStorage = createAccountStorage(storage, TEST_UID);
  await accountStorage.writeValue(KEY, value);
  const readAfterRestart = async () =>
    (await createAccountStorage(storage, TEST_UID).readValues()).get(KEY);
  return { storage, accountStorage, readAfterRestart };
}

describe('a value longer than one chunk', () => {
  it('keeps an emoji that lies on a chunk boundary', async () => {
    const value = `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}😀`;

    const { readAfterRestart } = await writeInitialValue(value);

    expect(await readAfterRestart()).toBe(value);
  });

  it.each([1, 2])('survives termination after chunk %i of its replacement', async (writeCount) => {
    const { storage, accountStorage, readAfterRestart } = await writeInitialValue(twoChunkValue);
    storage.faults.remainingWriteCount = writeCount;

    await Promise.allSettled([accountStorage.writeValue(KEY, twoChunkValue.toUpperCase())]);

    expect(await readAfterRestart()).toBe(twoChunkValue);
  });

  it('leaves no chunk after it is replaced and removed', async () => {
    const { storage, accountStorage } = await writeInitialValue(twoChunkValue);

    await accountStorage.writeValue(KEY, twoChunkValue.toUpperCase());
    await accountStorage.removeValue(KEY);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('fails to parse when a middle chunk is missing', async () => {
    const { storage, readAfterRestart } = await writeInitialValue(
      JSON.stringify('a'.repeat(2 * MAX_CHUNK_LENGTH)),
    );
    const [, middleChunkKey] = await storage.getAllKeys();
    await storage.removeItem(middleChunkKey!);

    const value = await readAfterRestart();

    expect(() => JSON.parse(value!)).toThrow();
  });
});
