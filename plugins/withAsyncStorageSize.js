const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Raises AsyncStorage's limit on Android. A daily diary fills the default 6 MB in 30 months.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
const withAsyncStorageSize = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ],
  }));

module.exports = withAsyncStorageSize;
