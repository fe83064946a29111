const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Compiles ES modules with Babel, as React Native and Jest do by default. Expo's own transform adds
// a getter for most exports and interop helpers to each module: about 165 kB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
