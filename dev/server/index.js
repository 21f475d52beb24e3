const { servePreviewFiles } = require('./servePreviewFiles');
const { serveProviderFakes } = require('./serveProviderFakes');

/** Puts the preview's routes in front of Metro's. */
function addPreviewRoutes(metroMiddleware) {
  return (request, response, next) =>
    servePreviewFiles(request, response, () =>
      serveProviderFakes(request, response, () =>
        metroMiddleware(request, response, next),
      ),
    );
}

module.exports = { addPreviewRoutes };
