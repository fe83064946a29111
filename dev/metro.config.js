const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

// Expo's dev server calls Promise.withResolvers on every update, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.resolver.unstable_resolveExportsFromPackageRoot =
  productionConfig.resolver.unstable_resolveExportsFromPackageRoot;

module.exports = config;
