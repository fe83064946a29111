import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

/** Sets the accent of Android's own controls: date and time pickers, text selection handles. */
const withAndroidAccentColor: ConfigPlugin<string> = (config, accentColor) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: accentColor,
    });
    return modConfig;
  });

export default withAndroidAccentColor;
