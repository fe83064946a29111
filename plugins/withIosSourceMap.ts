import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * Makes an iOS release build write a source map, as an Android one does by default. Hermes then
 * moves the debug information, about a fifth of the bytecode, from the app into the map.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const sourceMapPath = '"$(PROJECT_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return modConfig;
  });

export default withIosSourceMap;
