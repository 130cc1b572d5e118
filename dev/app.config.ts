import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

// The development build is made from the root config. This one only serves JavaScript, so it omits
// the native settings, whose paths are relative to the root.
const { name, slug, scheme, version, backgroundColor, userInterfaceStyle, experiments } =
  rootConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: rootConfig.ios?.bundleIdentifier },
  android: { package: rootConfig.android?.package },
};

export default config;
