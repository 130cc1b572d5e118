import { readFirebaseOptions } from '@/services/config/environmentConfig';

it('names the variable that is missing', () => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', EXPO_PUBLIC_FIREBASE_API_KEY: 'key' });

  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
});
