import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.steadway';
// Expo evaluates this file without the app's module aliases, so these repeat theme/colors.ts.
const PAGE_COLOR = '#080808';
const ACCENT_COLOR = '#D4FF44';

// iOS registers a font under its PostScript name. Android is given the same name.
export const FONTS = [
  { fontFamily: 'Manrope-Regular', weight: 400, file: '400Regular/Manrope_400Regular.ttf' },
  { fontFamily: 'Manrope-SemiBold', weight: 600, file: '600SemiBold/Manrope_600SemiBold.ttf' },
  { fontFamily: 'Manrope-ExtraBold', weight: 800, file: '800ExtraBold/Manrope_800ExtraBold.ttf' },
].map((font) => ({ ...font, path: `node_modules/@expo-google-fonts/manrope/${font.file}` }));

/** The union of the dependencies' own manifests, which Apple can miss inside static pods. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeUserID',
  'NSPrivacyCollectedDataTypeHealth',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypePurchaseHistory',
];

const config: ExpoConfig = {
  name: 'Steadway',
  slug: 'steadway',
  scheme: 'steadway',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach Metro and the emulators.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: type,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The default would copy diaries and sign-in tokens to the user's Google backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAGE_COLOR },
    // WRITE_CALENDAR is unused too, but expo-calendar requests it together with READ_CALENDAR.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ['./plugins/withAndroidAccentColor', { color: ACCENT_COLOR }],
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 256 }],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: {
          fonts: FONTS.map(({ fontFamily, path, weight }) => ({
            fontFamily,
            fontDefinitions: [{ path, weight }],
          })),
        },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Steadway reads your calendar to show meetings beside your tasks. It never changes your calendar, and event details stay on this phone.',
        // The library links the Reminders API, so the upload to Apple needs this string.
        remindersPermission: 'Steadway does not read or change your reminders.',
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Steadway uses the microphone while you dictate your diary. Audio is never stored and never leaves this phone.',
        speechRecognitionPermission: 'Steadway turns your dictated diary into text on this phone.',
      },
    ],
    [
      'expo-local-authentication',
      {
        faceIDPermission: 'Steadway uses Face ID to unlock the app when you turn on the app lock.',
      },
    ],
    // The interface is English only, and Android would mirror it under a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
