const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults, in place of Expo's. Inline requires evaluate a module on first use,
// so start-up runs only what the first screen needs. Babel's CommonJS transform emits assignments
// where Expo's emits a getter per export, which is 200 kB less code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
