// Expo inlines an EXPO_PUBLIC_ variable only where it is written out as `process.env.NAME`.
import type { FirebaseOptions } from 'firebase/app';

import type { AppConfig } from './appConfig';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  };
}

export function readAppConfig(): AppConfig {
  return {
    aiProviderName: requireVariable(
      'EXPO_PUBLIC_AI_PROVIDER_NAME',
      process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
    ),
    termsUrl: requireVariable('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
    privacyUrl: requireVariable('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
  };
}
