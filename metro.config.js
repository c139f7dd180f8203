// Both settings keep the Hermes bundles under their size limit. See docs/releasing.md.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's module transform emits a getter for most exports. Babel's, which bare React Native and
// Jest use, assigns them.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without "module", @hookform/resolvers resolves to CommonJS and requires a second copy of
// react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
