/** The operator's settings that screens show. */
export interface AppConfig {
  aiProviderName: string;
  termsUrl: string;
  privacyUrl: string;
}
