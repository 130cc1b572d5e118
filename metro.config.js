const { getDefaultConfig } = require('expo/metro-config');

// Tree shaking, which Expo applies to production bundles only. Setting it here covers
// `expo export` and the release builds of Xcode and Gradle alike. See docs/performance.md.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= '1';

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module at its first use. react-native-worklets depends on them.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
