const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./scripts/lib/chromium');
const { getPreviewUrl } = require('./scripts/lib/devServer');
const { CONTEXT_OPTIONS } = require('./test/browser/preview');

const { reducedMotion, ...pageOptions } = CONTEXT_OPTIONS;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  // The first tests wait for Metro to build the bundle.
  timeout: 600000,
  expect: { timeout: 20000 },
  use: {
    ...pageOptions,
    contextOptions: { reducedMotion },
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    url: getPreviewUrl(),
    reuseExistingServer: true,
    timeout: 180000,
  },
});
