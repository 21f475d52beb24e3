const fs = require('node:fs');

const PREVIEW_FILES = {
  '/preview': ['text/html', '../index.html'],
  '/preview/styles.css': ['text/css', '../styles.css'],
  '/preview/sql-wasm.wasm': [
    'application/wasm',
    'sql.js/dist/sql-wasm-browser.wasm',
  ],
  '/preview/fonts/Figtree-Bold.ttf': [
    'font/ttf',
    '../../src/assets/fonts/Figtree-Bold.ttf',
  ],
  '/preview/fonts/Figtree-Regular.ttf': [
    'font/ttf',
    '../../src/assets/fonts/Figtree-Regular.ttf',
  ],
  '/preview/fonts/Fraunces-SemiBold.ttf': [
    'font/ttf',
    '../../src/assets/fonts/Fraunces-SemiBold.ttf',
  ],
  '/preview/fonts/MaterialDesignIcons.ttf': [
    'font/ttf',
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  ],
};

/** Dev server middleware for the preview page and its static files. */
function servePreviewFiles(request, response, next) {
  const previewFile = PREVIEW_FILES[request.url.split('?')[0]];
  if (!previewFile) {
    return next();
  }
  const [contentType, modulePath] = previewFile;
  response.setHeader('Content-Type', contentType);
  return fs.createReadStream(require.resolve(modulePath)).pipe(response);
}

module.exports = { servePreviewFiles };
