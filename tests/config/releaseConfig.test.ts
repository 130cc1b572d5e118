import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { FUNCTIONS_REGION } from '@/domain/region';
import firebaseConfig from '@/firebase.json';
import firestoreIndexes from '@/firestore.indexes.json';
import packageJson from '@/package.json';

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: {
        gradleProperties: unknown[];
        strings: { resources: { string: unknown[] } };
        manifest: { manifest: Record<'uses-permission' | 'application', ManifestElement[]> };
      };
    };
  };
}

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the config plugins without a platform SDK. Libraries' own manifests are not merged in. */
function introspectConfig(): IntrospectedConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

function listDeclaredReasonCodes(packageName: string): string[] {
  const packageDirectory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return readdirSync(packageDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('PrivacyInfo.xcprivacy'))
    .map((filePath) => readFileSync(path.join(packageDirectory, filePath), 'utf8'))
    .flatMap((manifest) => manifest.match(/\b[0-9A-F]{4}\.\d\b/g) ?? []);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

describe('Android release', () => {
  it('keeps the layout left to right', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  it('requests only the permissions that a feature needs', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'INTERNET',
      'READ_CALENDAR',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it('excludes app data from backups', () => {
    expect(android.manifest.manifest.application[0]?.$['android:allowBackup']).toBe('false');
  });

  it('raises the AsyncStorage size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS release', () => {
  it.each([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSRemindersUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])('has its own text for %s', (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Steadway /);
  });

  it('forbids unencrypted connections to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('declares no tracking', () => {
    expect(config.ios?.privacyManifests?.NSPrivacyTracking).toBe(false);
  });

  it("repeats every reason code of the dependencies' privacy manifests", () => {
    const expectedCodes = Object.keys(packageJson.dependencies).flatMap(listDeclaredReasonCodes);

    const declaredCodes = config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes?.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(new Set(declaredCodes)).toEqual(new Set(expectedCodes));
  });
});

describe('both releases', () => {
  it('share one application id', () => {
    expect([config.ios?.bundleIdentifier, config.android?.package]).toEqual([
      'app.steadway',
      'app.steadway',
    ]);
  });

  it('are built with the React Compiler', () => {
    expect(config.experiments?.reactCompiler).toBe(true);
  });

  it('refer only to images and fonts that exist', () => {
    const assetPaths = JSON.stringify(config).match(/[^"]+\/[^"]+\.(png|ttf)(?=")/g) ?? [];

    const missingPaths = assetPaths.filter(
      (assetPath) => !existsSync(path.resolve(PROJECT_ROOT, assetPath)),
    );

    expect(missingPaths).toEqual([]);
  });
});

describe('back end', () => {
  it('runs the functions in the EU', () => {
    expect(FUNCTIONS_REGION).toBe('europe-west1');
  });

  it('creates the database in the EU', () => {
    expect(['eur3', 'europe-west1']).toContain(firebaseConfig.firestore.location);
  });

  it('exempts diary transcripts from indexing', () => {
    expect(firestoreIndexes.fieldOverrides).toContainEqual({
      collectionGroup: 'diaryEntries',
      fieldPath: 'transcript',
      indexes: [],
    });
  });
});
