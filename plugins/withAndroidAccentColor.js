const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value }),
  });
}

function assignThemeAttribute(config) {
  const parent = AndroidConfig.Styles.getAppThemeGroup();
  const attribute = { add: true, parent, name: COLOR_NAME, value: `@color/${COLOR_NAME}` };
  return { ...config, modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, attribute) };
}

/** Colors Android's date and time dialogs and its text selection, which are teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, assignColor(light));
  config = withAndroidColorsNight(config, assignColor(dark));
  return withAndroidStyles(config, assignThemeAttribute);
};
