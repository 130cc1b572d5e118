const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Tints Android's own controls, such as the date and time dialogs, which default to teal.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ color: string }>}
 */
const withAndroidAccentColor = (config, { color }) =>
  withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: color,
    }),
  }));

module.exports = withAndroidAccentColor;
