import type { AppConfig } from '@/services/config/appConfig';

export const DEV_APP_CONFIG: AppConfig = {
  aiProviderName: 'Example AI',
  termsUrl: 'https://steadway.example/terms',
  privacyUrl: 'https://steadway.example/privacy',
};
