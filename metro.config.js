const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's standard options. Expo's default makes a getter for every export, and evaluates
// every module at startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

// Babel plugins read BABEL_ENV, which Metro's cache key leaves out.
config.cacheVersion = `${config.cacheVersion}-${process.env.BABEL_ENV}`;

// Without 'module', @hookform/resolvers adds CommonJS copies of react-hook-form and valibot.
config.resolver.resolverMainFields = [
  'react-native',
  'browser',
  'module',
  'main',
];

// Only the dev server calls this, so release builds work without dev/.
config.server.enhanceMiddleware = metroMiddleware =>
  require('./dev/server').addPreviewRoutes(metroMiddleware);

module.exports = config;
