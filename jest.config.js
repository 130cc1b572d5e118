const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gluestack-',
  '@legendapp',
  'immer',
  'react-redux',
  '@reduxjs',
];

const EMULATOR_ENVIRONMENT = '<rootDir>/tests/support/jest/emulatorEnvironment.js';

const sharedOptions = {
  roots: ['<rootDir>/tests'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

function defineNodeProject(displayName, options) {
  return {
    ...sharedOptions,
    displayName,
    transform: { '\\.[jt]sx?$': '<rootDir>/tests/support/jest/esbuildTransformer.js' },
    setupFiles: ['<rootDir>/tests/support/jest/mockLocalization.ts'],
    ...options,
  };
}

function definePhoneProject(displayName, platform, options) {
  return {
    ...sharedOptions,
    displayName,
    preset: `jest-expo/${platform}`,
    // The preset's own transform, with the React Compiler enabled as it is in the app.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: ['<rootDir>/tests/support/jest/mockLocalization.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpPhone.ts'],
    ...options,
  };
}

const phoneUnitOptions = {
  testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
  testPathIgnorePatterns: ['/tests/acceptance/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    defineNodeProject('node', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        '\\.(phone|emulator)\\.test\\.ts$',
        '/tests/(rules|simulation|acceptance)/',
      ],
    }),
    definePhoneProject('ios', 'ios', phoneUnitOptions),
    definePhoneProject('android', 'android', phoneUnitOptions),
    defineNodeProject('emulator', {
      testEnvironment: EMULATOR_ENVIRONMENT,
      testMatch: ['**/*.emulator.test.ts', '**/tests/rules/**/*.test.ts'],
    }),
    defineNodeProject('simulation', { testMatch: ['**/tests/simulation/**/*.test.ts'] }),
    definePhoneProject('acceptance', 'ios', {
      testMatch: ['**/tests/acceptance/**/*.test.tsx'],
      testEnvironment: EMULATOR_ENVIRONMENT,
      // Selects Firebase's Node build.
      testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    }),
  ],
};
