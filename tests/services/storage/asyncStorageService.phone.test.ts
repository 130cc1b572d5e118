import { createAsyncStorageService } from '@/services/storage/asyncStorageService';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('createAsyncStorageService', () => {
  it('omits a key without a value from getItems', async () => {
    const storage = createAsyncStorageService();
    await storage.setItem('present', 'value');

    expect(await storage.getItems(['present', 'absent'])).toEqual(new Map([['present', 'value']]));
  });
});
