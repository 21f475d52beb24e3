const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

/** Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `Chromium not found: set CHROMIUM_PATH or put one of ${EXECUTABLE_NAMES.join(', ')} on PATH`,
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

module.exports = { getLaunchOptions };
