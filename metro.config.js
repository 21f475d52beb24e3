const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Only the dev server calls this, so release builds work without dev/.
config.server.enhanceMiddleware = metroMiddleware =>
  require('./dev/server').addPreviewRoutes(metroMiddleware);

module.exports = config;
