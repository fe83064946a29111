const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Compiles ES modules with Babel, as React Native and Jest do by default. Expo's own transform adds
// a getter for most exports and interop helpers to each module: about 165 kB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Resolves a subpath through its package's `exports`, as Node does. Otherwise @hookform/resolvers
// resolves to CommonJS, and the bundle holds valibot and react-hook-form twice.
config.resolver.unstable_resolveExportsFromPackageRoot = true;

module.exports = config;
